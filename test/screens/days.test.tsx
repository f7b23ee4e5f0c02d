import { localDate } from '@dayfarer/core/dates';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as listRow from '@/shared/ui/ListRow';
import { createMemoryNotifications } from '../support/memoryNotifications';
import { renderApp } from './support/renderApp';

const TODAY = localDate(new Date());
const DAILY = { title: 'Run', weekdays: [1, 2, 3, 4, 5, 6, 7], time: '07:00' };
const TRIP = {
  name: 'Kyoto',
  startDate: TODAY,
  endDate: TODAY,
  currency: 'EUR',
  homeCurrency: 'EUR',
};
const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

test('a tick gives a haptic and its XP, and redraws no other row', async () => {
  const haptics = { light: jest.fn() };
  const drawRow = jest.spyOn(listRow, 'ListRow');
  await renderApp({
    services: { haptics },
    arrange: ({ write }) =>
      ['Call', 'Write', 'Shop'].map((title) => write.create('task', { title, dueDate: TODAY })),
  });
  await screen.findByText('Call');
  drawRow.mockClear();
  await press('Call', 'checkbox');

  expect(screen.getByText('+10 XP')).toBeOnTheScreen();
  expect(screen.getByLabelText('Streak of 1 day, 10 XP')).toBeOnTheScreen();
  expect(haptics.light).toHaveBeenCalledTimes(1);
  expect(drawRow.mock.calls.map(([{ title }]) => title)).toEqual(['Call']);
});

test('the first reminder asks for permission, and a refusal leads to the settings', async () => {
  const notifications = createMemoryNotifications({ answer: 'denied' });
  const openSettings = jest.spyOn(notifications, 'openSettings');
  await renderApp({ services: { notifications } });
  await press('New task');
  fireEvent.changeText(screen.getByLabelText('Title'), 'Dentist 14:30');
  expect(notifications.status).toBe('undetermined');

  await press('Reminder');
  await press('30 min before', 'radio');
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();
  await press('Add task');
  expect(await screen.findByRole('checkbox', { name: 'Dentist' })).toBeOnTheScreen();
});

test('an over-long title gets a message and stays as typed', async () => {
  await renderApp();
  await press('New task');
  fireEvent.changeText(screen.getByLabelText('Title'), 'x'.repeat(201));
  await press('Add task');
  expect(await screen.findByText('Use at most 200 characters.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('x'.repeat(201));
});

test('a routine’s reminder opens a task that had not been made yet', async () => {
  const notifications = createMemoryNotifications({ status: 'granted' });
  await renderApp({
    services: { notifications },
    arrange: ({ write }) => write.create('routine', { ...DAILY, reminderOffsetMin: 0 }),
  });
  await waitFor(async () => expect(await notifications.pending()).toHaveLength(64));
  const [, onLaterDay] = await notifications.pending();
  await act(async () => notifications.tap(onLaterDay));
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Run');
});

test('the reminder that started the app opens its task, with its subtasks', async () => {
  let taskId;
  const onOpen = (listener) => {
    listener({ taskId, content: {} });
    return () => undefined;
  };
  await renderApp({
    services: { notifications: { ...createMemoryNotifications(), onOpen } },
    arrange({ write }) {
      taskId = write.create('task', { title: 'Report' });
      write.create('subtask', { taskId, title: 'Draft' });
    },
  });
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Report');
  await press('Draft', 'checkbox');
  expect(screen.getByRole('checkbox', { name: 'Draft' })).toBeChecked();
});

test('the calendar shows a day’s tasks beside its itinerary', async () => {
  await renderApp({
    path: 'calendar',
    arrange({ write }) {
      const tripId = write.create('trip', TRIP);
      write.create('itineraryItem', { tripId, title: 'Temple', dayDate: TODAY });
      write.create('task', { title: 'Post cards', dueDate: TODAY });
    },
  });
  expect(await screen.findByText('Post cards')).toBeOnTheScreen();
  expect(screen.getByText('Temple')).toBeOnTheScreen();
  await press('Next month');
  expect(await screen.findByText('No tasks')).toBeOnTheScreen();
});

test('a routine is paused and renamed', async () => {
  await renderApp({ path: 'routines', arrange: ({ write }) => write.create('routine', DAILY) });
  fireEvent(await screen.findByRole('switch', { name: 'Run is active' }), 'valueChange', false);
  await press(/Paused/);
  fireEvent.changeText(screen.getByLabelText('Title'), 'Swim');
  await press('Save');
  expect(await screen.findByRole('switch', { name: 'Swim is active' })).not.toBeChecked();
});

test('a task due during a trip moves after it', async () => {
  await renderApp({
    arrange({ write }) {
      write.create('task', { title: 'Dentist', dueDate: TODAY });
      return { path: `trips/${write.create('trip', TRIP)}/to-dos` };
    },
  });
  await press('Move after the trip');
  expect(screen.queryByText('Dentist')).toBeNull();
});

test('one of several tasks due during a trip moves alone', async () => {
  await renderApp({
    arrange({ write }) {
      for (const title of ['Dentist', 'Pay rent']) write.create('task', { title, dueDate: TODAY });
      return { path: `trips/${write.create('trip', TRIP)}/to-dos` };
    },
  });
  await press('Move Dentist after the trip');
  expect(screen.queryByText('Dentist')).toBeNull();
  expect(screen.getByText('Pay rent')).toBeOnTheScreen();
});

test('Profile leads to Settings, where the theme is chosen', async () => {
  await renderApp({ path: 'profile' });
  await press('Settings');
  await press('Dark', 'radio');
  expect(await screen.findByRole('radio', { name: 'Dark' })).toBeChecked();
});
