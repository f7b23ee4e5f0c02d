import { describeResting } from '@/features/routines/model/describeRoutines';
import { makeTodaysInstances } from '@/features/routines/model/instances';
import { editRoutine, routineFormSchema } from '@/features/routines/model/routineForm';
import { setDone } from '@/features/tasks/model/taskEdits';
import { routinesToCome, tasksOn } from '@/shared/agenda';
import { syncAll } from '../sync/support/engine';
import { addRoutine, addTrip, listsOn, progressOn, titles, withDevices } from './devices';

const [MONDAY, TUESDAY, WEDNESDAY] = ['2027-04-12', '2027-04-13', '2027-04-14'];
const signIn = withDevices();

function open(device, today) {
  makeTodaysInstances(device, today);
  return listsOn(device, today).day;
}

const edit = (device, routine, fields, today) =>
  editRoutine(device, routine, routineFormSchema.parse({ ...routine, ...fields }), today);
const allDates = (device) =>
  device
    .plans()
    .all('task')
    .map(({ dueDate }) => dueDate)
    .sort();

test('a task ticked on the phone stays one ticked task when an offline tablet makes it later', async () => {
  const { phone, tablet } = await signIn();
  addRoutine(phone);
  await syncAll(phone, tablet);

  const [task] = open(phone, MONDAY);
  setDone(phone, 'task', task.id, true, new Date());
  await phone.sync();
  open(tablet, MONDAY);
  await syncAll(tablet, phone);

  for (const device of [phone, tablet]) {
    expect(open(device, MONDAY)).toMatchObject([{ id: task.id, done: true }]);
    expect(progressOn(device).xp).toBe(5);
  }
});

test('a routine missed for days shows once, is never overdue and is not back-filled', async () => {
  const { phone } = await signIn();
  addRoutine(phone);
  const opened = ['2027-04-09', TUESDAY, WEDNESDAY];
  for (const today of opened) open(phone, today);

  expect(listsOn(phone, WEDNESDAY)).toMatchObject({ overdue: [], day: [{ dueDate: WEDNESDAY }] });
  expect(allDates(phone)).toEqual(opened);
});

test('flying back over the date line neither loses nor doubles a task', async () => {
  const { phone } = await signIn();
  addRoutine(phone);
  for (const today of [TUESDAY, MONDAY, TUESDAY, MONDAY])
    expect(open(phone, today)).toHaveLength(1);
  expect(allDates(phone)).toEqual([MONDAY, TUESDAY]);
});

test('devices on either side of midnight have nothing more to write', async () => {
  const { phone, tablet } = await signIn();
  addRoutine(phone);
  for (let round = 0; round < 2; round++) {
    await syncAll(phone, tablet);
    open(tablet, MONDAY);
    await syncAll(tablet, phone);
    open(phone, TUESDAY);
  }
  open(tablet, MONDAY);
  expect([phone.state().pendingCount, tablet.state().pendingCount]).toEqual([0, 0]);
});

test('a deleted task is not made again', async () => {
  const { phone, tablet } = await signIn();
  addRoutine(phone);
  await syncAll(phone, tablet);
  phone.write.remove('task', open(phone, MONDAY)[0]);
  open(tablet, MONDAY);
  await syncAll(phone, tablet);
  expect([open(phone, MONDAY), open(tablet, MONDAY)]).toEqual([[], []]);
});

test.each([
  [{ paused: true }, { paused: false }],
  [{ deleted: true }, { deleted: false }],
  [{ weekdays: [5] }, { weekdays: [2] }],
])('%j takes today’s task away and keeps the past, until %j', async (stop, resume) => {
  const { phone } = await signIn();
  const routine = addRoutine(phone);
  open(phone, MONDAY);
  const today = open(phone, TUESDAY);

  phone.write.update('routine', routine, stop);
  expect(open(phone, TUESDAY)).toEqual([]);
  expect(tasksOn(phone.plans(), MONDAY, TUESDAY)).toHaveLength(1);
  phone.write.update('routine', routine, resume);
  expect(open(phone, TUESDAY)).toEqual(today);
});

test('adding today’s weekday makes today’s task', async () => {
  const { phone } = await signIn();
  const routine = addRoutine(phone, { weekdays: [1] });
  expect(open(phone, TUESDAY)).toEqual([]);
  edit(phone, routine, { weekdays: [1, 2] }, TUESDAY);
  expect(titles(open(phone, TUESDAY))).toEqual(['Run']);
});

test('an edit reaches today’s task until it is ticked', async () => {
  const { phone } = await signIn();
  const routine = addRoutine(phone);
  const [task] = open(phone, MONDAY);
  edit(phone, routine, { title: 'Swim', time: '07:30' }, MONDAY);
  setDone(phone, 'task', task.id, true, new Date());
  edit(phone, routine, { title: 'Row' }, MONDAY);
  expect(open(phone, MONDAY)).toMatchObject([{ title: 'Swim', dueTime: '07:30' }]);
});

test('a task made before yesterday’s edit arrived catches up with it', async () => {
  const { phone, tablet } = await signIn();
  const routine = addRoutine(phone);
  await syncAll(phone, tablet);
  edit(phone, routine, { title: 'Swim' }, MONDAY);
  expect(titles(open(tablet, TUESDAY))).toEqual(['Run']);
  await syncAll(phone, tablet);
  expect(titles(open(tablet, TUESDAY))).toEqual(['Swim']);
});

test('routines rest at home or on trips, and say until when', async () => {
  const { phone } = await signIn();
  for (const runs of ['always', 'home', 'trips']) addRoutine(phone, { title: runs, runs });
  addTrip(phone, TUESDAY, '2027-04-18');
  addTrip(phone, '2027-04-19', '2027-04-21');
  const note = (today) => describeResting(phone.plans().routines(), phone.plans().trips(), today);

  expect(titles(open(phone, MONDAY))).toEqual(['always', 'home']);
  expect(titles(routinesToCome(phone.plans(), TUESDAY, MONDAY))).toEqual(['always', 'trips']);
  expect(titles(open(phone, TUESDAY))).toEqual(['always', 'trips']);
  expect(note(MONDAY)).toMatch(/^1 trip routine rests until .*13/);
  expect(note(TUESDAY)).toMatch(/^1 home routine rests until .*22/);
  expect(note('2027-04-22')).toBe('1 trip routine rests until your next trip');
});
