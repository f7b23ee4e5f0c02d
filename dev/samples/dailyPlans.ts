import { weekdayOf } from '@dayfarer/core/dates';
import { XP } from '@dayfarer/core/progress';
import { routineInstanceId, type NewFields } from '@dayfarer/core/records';
import type { Sample } from './sample';

const HISTORY_DAYS = 90;
// With today's tick, these make the current streak 12 days and the best one 31.
const IDLE_DAYS_AGO = [12, 13, 16, 17, 21, 53, 54, 58, 59, 60, 71, 72, 76, 80, 81, 82, 86, 87];
const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

const MORNING_RUN: NewFields<'routine'> = {
  title: 'Morning run',
  weekdays: EVERY_DAY,
  time: '07:00',
  runs: 'home',
};
const ROUTINES: NewFields<'routine'>[] = [
  MORNING_RUN,
  { title: 'Water the plants', weekdays: [1, 4], runs: 'home' },
  { title: 'Ten minutes of Japanese', weekdays: [2, 3, 5, 6], time: '20:30' },
  { title: 'Plan the week', weekdays: [7], time: '18:00', reminderOffsetMin: 0 },
];

const CHORES = [
  'Buy groceries',
  'Pay the electricity bill',
  'Return the library books',
  'Call the bank',
  'Send the meeting notes',
  'Fix the bike light',
  'Pick up the parcel',
];

const COMING: [daysAhead: number, title: string, dueTime?: string][] = [
  [1, 'Team lunch', '12:30'],
  [1, 'Pick up the dry cleaning'],
  [2, 'Leave the key with the neighbours'],
  [11, 'Sort the photos'],
  [12, 'Take the bike for a service', '08:30'],
  [14, 'Book club', '19:30'],
  [24, 'File the tax return'],
];

export function addDailyPlans(sample: Sample): void {
  for (const routine of ROUTINES) addRoutine(sample, routine);
  sample.add('routine', { title: 'Swim', weekdays: [3, 6], time: '18:30', paused: true });
  addFinishedChores(sample);
  addToday(sample);
  for (const [daysAhead, title, dueTime] of COMING) {
    sample.add('task', { title, dueDate: sample.date(daysAhead), dueTime });
  }
  sample.add('task', { title: 'Frame the Iceland print' });
}

function activeDays(): number[] {
  return Array.from({ length: HISTORY_DAYS }, (_, index) => index + 1)
    .filter((daysAgo) => !IDLE_DAYS_AGO.includes(daysAgo))
    .map((daysAgo) => -daysAgo);
}

/** Only the run is done today. The app makes today's other instances itself. */
function addRoutine(sample: Sample, routine: NewFields<'routine'>): void {
  const { title, weekdays, time } = routine;
  const routineId = sample.add('routine', { ...routine, lastGeneratedDate: sample.date(-1) });
  for (const day of routine === MORNING_RUN ? [0, ...activeDays()] : activeDays()) {
    const dueDate = sample.date(day);
    if (!weekdays.includes(weekdayOf(dueDate))) continue;
    const tick = sample.tick(day, time ?? '19:00', XP.routineInstance);
    const id = routineInstanceId(routineId, dueDate);
    sample.add('task', { title, dueDate, dueTime: time, routineId, ...tick }, { id });
  }
}

function addFinishedChores(sample: Sample): void {
  CHORES.forEach((title, index) => {
    const intervalDays = 5 + index * 3;
    for (const day of activeDays().filter((each) => (each - index) % intervalDays === 0)) {
      sample.add('task', {
        title,
        dueDate: sample.date(day),
        ...sample.tick(day, '17:30', XP.task),
      });
    }
  });
}

function addToday(sample: Sample): void {
  const dueDate = sample.date(0);
  sample.add('task', { title: 'Dentist', dueDate, dueTime: '14:30', reminderOffsetMin: 30 });
  const taskId = sample.add('task', {
    title: 'Hand over the quarterly report',
    notes: 'Keep the summary to one page, and say who covers while I am away.',
    dueDate,
    dueTime: '17:00',
  });
  const tick = sample.tick(0, '09:40', XP.subtask);
  sample.add('subtask', { taskId, title: 'Collect the figures', ...tick });
  sample.add('subtask', { taskId, title: 'Draw the charts', ...tick });
  sample.add('subtask', { taskId, title: 'Write the summary' });
}
