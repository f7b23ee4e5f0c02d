import fc from 'fast-check';
import { blankTask, newTaskSchema, parseTaskInput } from './newTask';

const MONDAY = '2027-04-12';
const NOW = new Date(2027, 3, 12, 10, 0);
const read = (title, picked = {}, isDayFirst = false) =>
  parseTaskInput({ ...blankTask(MONDAY), title, ...picked }, NOW, isDayFirst);

describe.each([false, true])('reading a title (day first: %s)', (isDayFirst) => {
  it.each([
    ['Call the bank tomorrow 9am', 'Call the bank', '2027-04-13', '09:00'],
    ['Call the bank TOMORROW AT 9 A.M.', 'Call the bank', '2027-04-13', '09:00'],
    ['tomorrow call Bob at 9.30am', 'call Bob', '2027-04-13', '09:30'],
    ['Call Bob tomorrow, then Ann', 'Call Bob, then Ann', '2027-04-13', null],
    ['Call mum at 5', 'Call mum', MONDAY, '17:00'],
    ['Call mum at 5 tomorrow', 'Call mum', '2027-04-13', '17:00'],
    ['Taxi 05:30', 'Taxi', MONDAY, '05:30'],
    ['Taxi at 5am', 'Taxi', MONDAY, '05:00'],
    ['Dentist 14:30', 'Dentist', MONDAY, '14:30'],
    ['Lunch at noon', 'Lunch', MONDAY, '12:00'],
    ['Dinner tonight at 8', 'Dinner', MONDAY, '20:00'],
    ['Pay rent friday', 'Pay rent', '2027-04-16', null],
    ['Pay rent on Sat', 'Pay rent', '2027-04-17', null],
    ['Yoga wed 6pm', 'Yoga', '2027-04-14', '18:00'],
    ['Buy sun cream tomorrow', 'Buy sun cream', '2027-04-13', null],
    ['Read chapter 5 tomorrow', 'Read chapter 5', '2027-04-13', null],
    ['Taxes by April 15', 'Taxes', '2027-04-15', null],
    ['Taxes 15 Apr', 'Taxes', '2027-04-15', null],
    ['Renew Jan 3', 'Renew', '2028-01-03', null],
    ['Renew 2027-05-01', 'Renew', '2027-05-01', null],
    ['Review next week', 'Review', '2027-04-19', null],
    ['Follow up in 2 weeks', 'Follow up', '2027-04-26', null],
    ['Check the oven in 30 minutes', 'Check the oven', MONDAY, '10:30'],
    ['Movie night Friday', 'Movie night', '2027-04-16', null],
    ['Coffee morning tomorrow 10am', 'Coffee morning', '2027-04-13', '10:00'],
    ['Parents evening 21 April 6:30pm', 'Parents evening', '2027-04-21', '18:30'],
    ['Date night on Saturday at 8', 'Date night', '2027-04-17', '20:00'],
    ['Dinner at 7', 'Dinner', MONDAY, '19:00'],
    ['Defrost dinner tomorrow morning at 8', 'Defrost dinner', '2027-04-13', '08:00'],
    ['Call mum tomorrow morning', 'Call mum', '2027-04-13', '09:00'],
    ['Call mum tomorrow evening at 7', 'Call mum', '2027-04-13', '19:00'],
    ['Call mum this evening', 'Call mum', MONDAY, '18:00'],
    ['Call mum this morning', 'Call mum', MONDAY, '09:00'],
    ['Haircut Friday afternoon', 'Haircut', '2027-04-16', '15:00'],
    ['Bins out tonight', 'Bins out', MONDAY, '20:00'],
    ['Dentist (Friday)', 'Dentist', '2027-04-16', null],
    ['Workshop 2-3pm', 'Workshop 2-3pm', MONDAY, '14:00'],
  ])('reads "%s"', (typed, title, dueDate, dueTime) => {
    expect(read(typed, {}, isDayFirst).task).toMatchObject({ title, dueDate, dueTime });
  });

  it.each([
    'Buy sun cream',
    'Read chapter 5',
    'Sit in the sun',
    'SAT prep',
    'Morning run',
    'Movie night',
    'Watch Friday Night Lights',
    'Plan the evening',
    'Call May',
    'Report for March',
    'Buy 1/2 kg flour',
    'Buy 2 marzipan bars',
    'Run for 30 minutes',
    'Walk 10 min',
    'Book 3 days off',
    'Look at 3 flats',
    'Read John 3:16',
    'Black Friday deals',
    'Plan tomorrow’s meeting',
    'Type up notes from Friday',
    'Review yesterday',
    'Bins out every Monday',
    'Do it now',
  ])('leaves "%s" alone', (title) => {
    const { task } = read(title, { dueDate: null }, isDayFirst);
    expect(task).toMatchObject({ title, dueDate: null, dueTime: null });
  });
});

it('reads a date in digits in the order of the locale', () => {
  expect(read('Pay on 5/6').task.dueDate).toBe('2027-05-06');
  expect(read('Pay on 5/6', {}, true).task.dueDate).toBe('2027-06-05');
});

it('gives the words of a removed chip back to the title', () => {
  const title = 'Call the bank tomorrow 9am';
  const { date, time } = read(title);
  expect(read(title, { dismissed: [time.key] }).task).toMatchObject({
    title: 'Call the bank 9am',
    dueDate: '2027-04-13',
    dueTime: null,
  });
  expect(read(title, { dismissed: [date.key, time.key] }).task).toMatchObject({
    title,
    dueDate: MONDAY,
  });
});

it('gives a valid date and time for any mix of words', () => {
  const words = 'at on in by 5 12 0 24:00 9am 31 feb may sun friday next days hours 99999 - , tea';
  const anyTitle = fc.array(fc.constantFrom(...words.split(' '))).map((list) => list.join(' '));
  fc.assert(
    fc.property(anyTitle, (title) => {
      expect(newTaskSchema.parse(read(`Call ${title}`).task).title).toMatch(/^Call/);
    }),
    { seed: 412, numRuns: 300 }
  );
});
