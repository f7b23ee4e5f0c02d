import type { ReactNode } from 'react';
import { useNotificationPermission } from '@/shared/notifications/permission';
import { ReminderNotice } from '@/shared/notifications/ReminderNotice';
import { useServices } from '@/shared/services';
import { Banner } from '@/shared/ui/Banner';
import { Field } from '@/shared/ui/Field';

export function ReminderSettings(): ReactNode {
  const { openSettings } = useServices().notifications;
  const { status } = useNotificationPermission();
  return (
    <Field label="Reminders">
      {status === 'granted' && (
        <Banner
          icon="bell-check-outline"
          message="Notifications are on for this device."
          action={openSettings ? { label: 'Open settings', onPress: openSettings } : undefined}
        />
      )}
      <ReminderNotice />
    </Field>
  );
}
