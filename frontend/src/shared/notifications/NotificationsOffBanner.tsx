import type { ReactNode } from 'react';
import { useServices } from '../services';
import { Banner } from '../ui/Banner';
import { useConfirm, type Question } from '../ui/useConfirm';
import { useNotificationPermission } from './permission';

const BROWSER_STEPS: Question = {
  title: 'Allow notifications',
  message:
    'Select the icon at the start of your browser’s address bar, open the site’s settings and set Notifications to Allow.',
  confirmLabel: 'Check again',
  cancelLabel: 'Not now',
};

/** Shows nothing while reminders may ring. */
export function NotificationsOffBanner(): ReactNode {
  const { openSettings } = useServices().notifications;
  const { status, request } = useNotificationPermission();
  const confirm = useConfirm();
  if (status === null || status === 'granted') return null;

  async function showBrowserSteps(): Promise<void> {
    if (await confirm(BROWSER_STEPS)) request();
  }

  return (
    <Banner
      tint="warn"
      icon="bell-off-outline"
      message="Notifications are off, so reminders won’t ring."
      action={
        status === 'denied'
          ? { label: 'Open settings', onPress: openSettings ?? showBrowserSteps }
          : { label: 'Turn on', onPress: request }
      }
      testID="reminders-permission-banner"
    />
  );
}
