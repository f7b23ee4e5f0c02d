import fc from 'fast-check';
import { recordZone } from '@/features/profile/model/recordZone';
import {
  addSubtask,
  addTask,
  moveTasks,
  moveTasksBack,
  setDone,
} from '@/features/tasks/model/taskEdits';
import { todayLists } from '@/features/tasks/model/taskLists';
import { datesAround, followTrips, tasksDuring } from '@/features/tasks/model/tripTodos';
import { syncAll } from '../sync/support/engine';
import { addTrip, listsOn, progressOn, titles, withDevices } from './devices';

const TODAY = '2027-04-12';
const NOW = new Date(2027, 3, 12, 10);
const signIn = withDevices();
const find = (device, id) => device.plans().find('task', { id });

test('Today lists overdue tasks, the day by time and Anytime, with finished ones last', async () => {
  const { phone } = await signIn();
  const add = (title, dueDate, dueTime = null) => addTask(phone, { title, dueDate, dueTime });
  const ticked = [add('late, ticked', '2027-04-01'), add('undated, ticked', null)];
  add('untimed', TODAY);
  add('evening', TODAY, '19:00');
  add('morning', TODAY, '08:00');
  add('untimed, added later', TODAY);
  add('late', '2027-04-11', '23:00');
  add('tomorrow', '2027-04-13');
  add('undated', null);
  for (const id of ticked) setDone(phone, 'task', id, true, NOW);

  expect(Object.values(listsOn(phone, TODAY)).map(titles)).toEqual([
    ['late'],
    ['morning', 'evening', 'untimed', 'untimed, added later', 'late, ticked'],
    ['undated', 'undated, ticked'],
  ]);
  const justAfter = todayLists(phone.plans(), TODAY, new Set(ticked));
  expect(titles(justAfter.overdue)).toEqual(['late, ticked', 'late']);
});

test('a deleted task keeps its XP and its day', async () => {
  const { phone } = await signIn();
  const id = addTask(phone, { title: 'Call', dueDate: TODAY });
  setDone(phone, 'task', id, true, NOW);
  phone.write.remove('task', { id });
  expect(progressOn(phone, NOW)).toMatchObject({ xp: 10, streakCurrent: 1 });
});

test('devices and the server agree on XP and streaks in any order of syncing', async () => {
  const anyStep = fc.record({
    device: fc.constantFrom('phone', 'tablet'),
    action: fc.constantFrom('tick', 'tick', 'tick', 'untick', 'delete', 'sync'),
    from: fc.nat(49),
    count: fc.nat(30),
    day: fc.integer({ min: 10, max: 12 }),
  });

  const agree = async (steps) => {
    const { user, ...devices } = await signIn();
    const { phone, tablet } = devices;
    const items = Array.from({ length: 25 }, () => addTask(phone, { title: 'Task' })).flatMap(
      (id) => [
        ['task', id],
        ['subtask', addSubtask(phone, id, 'Step')],
      ]
    );
    await syncAll(phone, tablet);

    for (const { action, from, count, day, ...step } of steps) {
      const device = devices[step.device];
      const chosen = action === 'sync' ? [] : items.slice(from, from + count);
      for (const [kind, id] of chosen) {
        if (action === 'delete') device.write.remove(kind, { id });
        else setDone(device, kind, id, action === 'tick', new Date(2027, 3, day, 10));
      }
      if (action === 'sync') await device.sync();
    }
    await syncAll(phone, tablet);

    expect(progressOn(tablet, NOW)).toEqual(progressOn(phone, NOW));
    const { xp, streakBest, lastStreakDate } = progressOn(phone, NOW);
    expect((await user.request('GET', '/me')).body).toMatchObject({
      xp,
      streakBest,
      lastStreakDate,
    });
  };
  await fc.assert(fc.asyncProperty(fc.array(anyStep, { minLength: 6 }), agree), {
    seed: 412,
    numRuns: 15,
  });
});

describe('trip to-dos', () => {
  const POSTPONED = { startDate: '2027-04-27', endDate: '2027-05-02' };

  async function withTodo() {
    const { phone, tablet } = await signIn();
    const trip = addTrip(phone, '2027-04-20', '2027-04-25');
    const id = addTask(phone, { title: 'Check in', dueDate: '2027-04-18' }, trip);
    await syncAll(phone, tablet);
    return { phone, tablet, trip, id };
  }

  test('move with their trip unless finished, and keep their last date when it goes', async () => {
    const { phone, trip, id } = await withTodo();
    const finished = addTask(phone, { title: 'Visa', dueDate: TODAY }, trip);
    setDone(phone, 'task', finished, true, NOW);
    phone.write.update('trip', trip, POSTPONED);
    followTrips(phone);
    phone.write.remove('trip', trip);
    await phone.sync();
    followTrips(phone);
    expect([find(phone, id).dueDate, find(phone, finished).dueDate]).toEqual(['2027-04-25', TODAY]);
  });

  test('settle on one date when one device moves the trip and another the to-do', async () => {
    const { phone, tablet, trip, id } = await withTodo();
    moveTasks(tablet, [find(tablet, id)], '2027-04-19');
    phone.write.update('trip', trip, POSTPONED);
    for (let round = 0; round < 2; round++) {
      [phone, tablet].forEach(followTrips);
      await syncAll(phone, tablet);
    }
    for (const device of [phone, tablet]) {
      followTrips(device);
      expect(find(device, id).dueDate).toBe('2027-04-26');
      expect(device.state().pendingCount).toBe(0);
    }
  });

  test('other tasks within the trip move out of it, and back on Undo', async () => {
    const { phone, trip } = await withTodo();
    for (const dueDate of ['2027-04-19', '2027-04-20', '2027-04-25'])
      addTask(phone, { title: dueDate, dueDate });
    const during = () => tasksDuring(trip, phone.plans().openTasks());
    const clashing = during();

    expect(datesAround(trip, TODAY)).toEqual({ before: '2027-04-19', after: '2027-04-26' });
    expect(datesAround(trip, '2027-04-20').before).toBeNull();
    moveTasks(phone, clashing, '2027-04-26');
    expect(during()).toEqual([]);
    moveTasksBack(phone, clashing);
    expect(during().map(({ dueDate }) => dueDate)).toEqual(['2027-04-20', '2027-04-25']);
  });
});

test('a tablet left at home does not overwrite the zone of a travelling phone', async () => {
  const { phone, tablet } = await signIn();
  const seeZone = (device, tz) => recordZone({ ...device, cache: device.storage }, tz);
  await Promise.all([seeZone(phone, 'UTC'), seeZone(tablet, 'UTC')]);
  await seeZone(phone, 'Asia/Tokyo');
  await syncAll(phone, tablet);
  await seeZone(tablet, 'UTC');
  expect(tablet.plans().account.tz).toBe('Asia/Tokyo');
});
