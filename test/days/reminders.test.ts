/** @jest-environment <rootDir>/test/support/zoneEnvironment.js */
import { addDays } from '@dayfarer/core/dates';
import { routineInstanceId } from '@dayfarer/core/records';
import { planReminders } from '@/features/reminders/model/planReminders';
import { clearReminders, replan } from '@/features/reminders/model/replan';
import { makeTodaysInstances } from '@/features/routines/model/instances';
import { setDone } from '@/features/tasks/model/taskEdits';
import { createMemoryNotifications } from '../support/memoryNotifications';
import { syncAll } from '../sync/support/engine';
import { addRoutine, addTrip, withDevices } from './devices';

const NOW = new Date('2027-03-08T06:00Z');
const signIn = withDevices();
let phone, tablet;

beforeEach(async () => {
  setTimeZone('UTC');
  ({ phone, tablet } = await signIn());
});

const remind = (dueDate, dueTime, reminderOffsetMin = 0) =>
  phone.write.create('task', { title: 'Call', dueDate, dueTime, reminderOffsetMin });
const instantOf = ({ fireAt }) => new Date(fireAt).toISOString().slice(0, 16);
const planned = () => planReminders(phone.plans(), NOW).map(instantOf);

test('a routine keeps its clock time over a clock change, and after a flight', () => {
  addRoutine(phone, { weekdays: [1], time: '20:00', reminderOffsetMin: 0 });
  setTimeZone('America/Los_Angeles');
  expect(planned().slice(0, 2)).toEqual(['2027-03-09T04:00', '2027-03-16T03:00']);
  setTimeZone('Asia/Tokyo');
  expect(planned()[0]).toBe('2027-03-08T11:00');
});

test('a skipped time moves forward by the gap, and a repeated one rings the first time', () => {
  setTimeZone('Europe/Berlin');
  remind('2027-03-28', '02:30');
  remind('2027-10-31', '02:30');
  expect(planned()).toEqual(['2027-03-28T01:30', '2027-10-31T00:30']);
});

test('the offset counts from the due time, or from 09:00, and the past does not ring', () => {
  remind('2027-03-09', '00:10', 30);
  remind('2027-03-10', null, 60);
  remind('2027-03-08', '06:10', 15);
  remind(null, null);
  expect(planned()).toEqual(['2027-03-08T23:40', '2027-03-10T08:00']);
});

test('the soonest 63 are pending, and one more asks the user to open the app', () => {
  const hours = [10, 11, 12, 13, 14, 15, 16, 17];
  for (const hour of hours) addRoutine(phone, { time: `${hour}:00`, reminderOffsetMin: 0 });
  for (let day = 0; day < 30; day++) remind(addDays('2027-04-01', day), '12:00');

  const days = Array.from({ length: 8 }, (_, day) => addDays('2027-03-08', day));
  expect(planned()).toEqual(days.flatMap((date) => hours.map((hour) => `${date}T${hour}:00`)));
  expect(planReminders(phone.plans(), NOW)[63].content.body).toMatch(/^Open Dayfarer/);
});

test('a routine is silent while it rests or is paused, and once today’s task is ticked', () => {
  const routine = addRoutine(phone, { time: '07:00', reminderOffsetMin: 0, runs: 'home' });
  addTrip(phone, '2027-03-09', '2027-03-12');
  makeTodaysInstances(phone, '2027-03-08');
  expect(planned().slice(0, 2)).toEqual(['2027-03-08T07:00', '2027-03-13T07:00']);

  setDone(phone, 'task', routineInstanceId(routine.id, '2027-03-08'), true, NOW);
  expect(planned()[0]).toBe('2027-03-13T07:00');
  phone.write.update('routine', routine, { paused: true });
  expect(planned()).toEqual([]);
});

test('replanning after another device’s edits changes only what differs', async () => {
  const notifications = createMemoryNotifications();
  const [ticked, deleted, moved] = ['10', '11', '12', '13'].map((hour) =>
    remind('2027-03-09', `${hour}:00`)
  );
  await replan(notifications, phone.plans(), NOW);
  await syncAll(phone, tablet);
  setDone(tablet, 'task', ticked, true, NOW);
  tablet.write.remove('task', { id: deleted });
  tablet.write.update('task', { id: moved }, { dueDate: '2027-03-10' });
  await syncAll(tablet, phone);

  const [schedule, cancel] = ['schedule', 'cancel'].map((name) => jest.spyOn(notifications, name));
  await replan(notifications, phone.plans(), NOW);
  expect(schedule.mock.calls.map(([taskId]) => taskId)).toEqual([moved]);
  expect(cancel.mock.calls.flat()).toEqual([ticked, deleted]);
  expect((await notifications.pending()).map(instantOf)).toEqual([
    '2027-03-09T13:00',
    '2027-03-10T12:00',
  ]);
});

test('replanning at the very minute of a reminder does not silence it', async () => {
  const notifications = createMemoryNotifications();
  remind('2027-03-08', '07:00');
  await replan(notifications, phone.plans(), NOW);
  await replan(notifications, phone.plans(), new Date('2027-03-08T07:00:00.200Z'));
  expect(await notifications.pending()).toHaveLength(1);
});

test('a replanning under way leaves nothing behind a sign-out', async () => {
  const notifications = createMemoryNotifications();
  remind('2027-03-09', '07:00');
  await Promise.all([
    replan(notifications, phone.plans(), NOW),
    clearReminders({ services: { notifications } }),
  ]);
  expect(await notifications.pending()).toEqual([]);
});
