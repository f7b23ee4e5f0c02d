import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import {
  parseStoredJson,
  reminderSchema,
  type NotificationService,
  type Reminder,
} from '../src/shared/services';

const CHANNEL_ID = 'reminders';

export function createNotifications(): NotificationService {
  // Without a handler, nothing shows while the app is in front.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    ringsWhileClosed: true,
    schedule,
    cancel: (taskId) => Notifications.cancelScheduledNotificationAsync(taskId),
    async pending() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.flatMap((request) => parseReminder(request) ?? []);
    },
    async clear() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    async permission() {
      // Android reports the status "denied" before it has ever asked.
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },
    async requestPermission() {
      await createChannel();
      const { granted } = await Notifications.requestPermissionsAsync();
      return granted ? 'granted' : 'denied';
    },
    openSettings: () => Linking.openSettings(),
    onOpen,
  };
}

/** Android asks for permission only once the app has a channel. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function schedule(
  taskId: string,
  fireAt: number,
  content: Reminder['content']
): Promise<void> {
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: taskId,
    content: {
      title: content.title,
      body: content.body,
      sound: true,
      // iOS turns a date into an interval, so the time could not be read back from the trigger.
      data: { reminder: JSON.stringify({ taskId, fireAt, content }) },
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: fireAt,
      channelId: CHANNEL_ID,
    },
  });
}

function onOpen(listener: (reminder: Reminder) => void): () => void {
  function report(response: Notifications.NotificationResponse | null): void {
    const reminder = response && parseReminder(response.notification.request);
    if (!reminder) return;
    Notifications.clearLastNotificationResponse();
    listener(reminder);
  }

  report(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(report);
  return () => subscription.remove();
}

function parseReminder({ content }: Notifications.NotificationRequest): Reminder | null {
  const stored = content.data?.reminder;
  return typeof stored === 'string' ? parseStoredJson(stored, reminderSchema) : null;
}
