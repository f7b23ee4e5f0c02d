import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const system = jest.mocked(Notifications);

test('a reminder comes back from the system whole, when listed and when tapped', async () => {
  const service = createNotifications();
  const reminder = {
    taskId: 'a',
    fireAt: 1_900_000_000_000,
    content: { title: 'Call', body: 'Today' },
  };
  await service.schedule(reminder.taskId, reminder.fireAt, reminder.content);
  const [[request]] = system.scheduleNotificationAsync.mock.calls;
  expect(request).toMatchObject({
    identifier: 'a',
    trigger: { type: 'date', date: reminder.fireAt, channelId: 'reminders' },
  });
  expect(system.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0
  );

  system.getAllScheduledNotificationsAsync.mockResolvedValue([request]);
  expect(await service.pending()).toEqual([reminder]);

  const listener = jest.fn();
  system.getLastNotificationResponse.mockReturnValue({ notification: { request } });
  service.onOpen(listener);
  expect(listener).toHaveBeenCalledWith(reminder);
  expect(system.clearLastNotificationResponse).toHaveBeenCalled();
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true, status: 'denied' }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the system’s %j means %s', async (answer, permission) => {
  system.getPermissionsAsync.mockResolvedValue(answer);
  expect(await createNotifications().permission()).toBe(permission);
});
