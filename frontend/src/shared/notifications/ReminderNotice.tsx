import type { ReactNode } from 'react';
import { useServices } from '../services';
import { Text } from '../ui/Text';
import { useNotificationPermission } from './permission';
import { NotificationsOffBanner } from './NotificationsOffBanner';

/** Says what could keep a reminder that has just been set from ringing. */
export function ReminderNotice(): ReactNode {
  const { ringsWhileClosed } = useServices().notifications;
  const { status } = useNotificationPermission();
  if (status !== 'granted') return <NotificationsOffBanner />;
  if (ringsWhileClosed) return null;
  return (
    <Text variant="secondary">
      In a browser, reminders ring only while Dayfarer is open on a computer.
    </Text>
  );
}
