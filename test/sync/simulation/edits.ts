import { addDays } from '@dayfarer/core/dates';
import { tickAt, UNTICKED, XP } from '@dayfarer/core/progress';
import { journalDayId, routineInstanceId } from '@dayfarer/core/records';

const DAY = '2027-04-05';

const toggled = (record, value, { plans, random }) => {
  if (record.done) return UNTICKED;
  const instant = `${addDays(DAY, -random.int(0, 900))}T10:00:00.000Z`;
  return tickAt({ instant, utcOffsetMin: 60 }, value, plans.tickDays());
};

const withTask = (edit) => (context) => {
  const task = context.random.pick(context.plans.all('task'));
  if (task) edit(task, context);
};

const withTrip = (edit) => (context) => {
  const trip = context.random.pick(context.plans.trips());
  if (trip) edit(trip, context);
};

const withPackingItem = (edit) =>
  withTrip((trip, context) => {
    const item = context.random.pick(context.plans.inTrip('packingItem', trip.id));
    if (item) edit(item, context);
  });

/** What a user can do, each with its weight. `text` is unique, so that every edit can be traced. */
const EDITS = [
  [4, ({ write, text }) => write.create('task', { title: text })],
  [3, withTask((task, { write, text }) => write.update('task', task, { title: text }))],
  [2, withTask((task, { write, text }) => write.update('task', task, { notes: text }))],
  [
    4,
    withTask((task, context) =>
      context.write.update(
        'task',
        task,
        toggled(task, task.routineId ? XP.routineInstance : XP.task, context)
      )
    ),
  ],
  [
    2,
    withTask((task, { write, text }) => write.create('subtask', { taskId: task.id, title: text })),
  ],
  [
    2,
    withTask((task, context) => {
      const [subtask] = context.plans.subtasksOf(task.id);
      if (subtask) context.write.update('subtask', subtask, toggled(subtask, 2, context));
    }),
  ],
  [
    1,
    withTask((task, { write, random }) => {
      write.remove('task', task);
      if (random.chance(0.5)) write.restore('task', task);
    }),
  ],
  [
    2,
    ({ write, plans }) => {
      const routineId = plans.account.id;
      write.generate('task', {
        id: routineInstanceId(routineId, DAY),
        title: 'Run',
        dueDate: DAY,
        routineId,
      });
    },
  ],
  [1, ({ write, plans, text }) => write.update('user', plans.account, { displayName: text })],
  [
    3,
    ({ write, text }) =>
      write.batch(() => {
        const money = { currency: 'EUR', homeCurrency: 'EUR' };
        const tripId = write.create('trip', { name: text, startDate: DAY, endDate: DAY, ...money });
        write.create('packingItem', { tripId, name: text });
      }),
  ],
  [1, withTrip((trip, { write, text }) => write.update('trip', trip, { name: text }))],
  [
    1,
    withTrip(
      (trip, { write, plans }) => trip.ownerId === plans.account.id && write.remove('trip', trip)
    ),
  ],
  [
    3,
    withTrip((trip, { write, text }) =>
      write.create('packingItem', { tripId: trip.id, name: text })
    ),
  ],
  [
    4,
    withPackingItem((item, { write, text }) => write.update('packingItem', item, { name: text })),
  ],
  [1, withPackingItem((item, { write }) => write.remove('packingItem', item))],
  [
    3,
    withTrip((trip, { write, plans, text, random }) => {
      const ref = { id: journalDayId(trip.id, DAY), tripId: trip.id };
      const seen = plans.find('journalEntry', ref)?.textId;
      write.create('journalEntry', {
        ...ref,
        dayDate: DAY,
        text,
        textId: random.id(),
        replacesTextIds: seen ? [seen] : [],
      });
    }),
  ],
].flatMap(([weight, edit]) => Array(weight).fill(edit));

export function editAtRandom(engine, random) {
  random.pick(EDITS)({ write: engine.write, plans: engine.plans(), text: random.id(), random });
}
