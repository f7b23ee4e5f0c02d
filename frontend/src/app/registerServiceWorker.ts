/** No-op on phones: the binary contains the whole app, and the app store updates it. */
export function registerServiceWorker(): void {}
