import { openToast } from '@/shared/ui/toastStore';

/** Registers the worker that precaches the app for offline starts, and checks it for updates. */
export function registerServiceWorker(): void {
  // The API exists only in a secure context: HTTPS or loopback.
  if (!('serviceWorker' in navigator)) return;
  const { serviceWorker } = navigator;

  window.addEventListener('load', () => {
    serviceWorker.register('/app/service-worker.js').catch(ignoreError);
  });
  document.addEventListener('visibilitychange', () => {
    if (document.hidden) return;
    serviceWorker.ready.then((registration) => registration.update()).catch(ignoreError);
  });

  let hasController = serviceWorker.controller !== null;
  serviceWorker.addEventListener('controllerchange', () => {
    // The first controller is the installation; each later one is an update.
    if (hasController) offerReload();
    hasController = true;
  });
}

/** An automatic reload would discard unsaved form input. */
function offerReload(): void {
  openToast('A new version of Dayfarer is ready.', {
    action: { label: 'Reload', onPress: () => window.location.reload() },
  });
}

/** A network or quota error does not affect the running app, and the next start retries. */
function ignoreError(): void {}
