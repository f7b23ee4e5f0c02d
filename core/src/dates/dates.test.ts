import fc from 'fast-check';
import {
  addDays,
  clockTimeAt,
  dateAtOffset,
  datesIn,
  daysBetween,
  minutesOfDay,
  weekdayOf,
} from '.';

test('a range lists both ends, across a leap day', () => {
  expect(datesIn({ startDate: '2028-02-28', endDate: '2028-03-01' })).toEqual([
    '2028-02-28',
    '2028-02-29',
    '2028-03-01',
  ]);
});

test('weekdays run from Monday as 1 to Sunday as 7', () => {
  expect(['2027-04-12', '2027-04-18'].map(weekdayOf)).toEqual([1, 7]);
});

test('one instant falls on different dates east and west', () => {
  expect(dateAtOffset('2027-04-15T15:10:00.000Z', 540)).toBe('2027-04-16');
  expect(dateAtOffset('2027-04-15T15:10:00.000Z', -420)).toBe('2027-04-15');
});

test('counting days undoes adding them', () => {
  fc.assert(
    fc.property(fc.integer({ min: -9000, max: 9000 }), (days) => {
      expect(daysBetween('2027-03-28', addDays('2027-03-28', days))).toBe(days);
    }),
    { seed: 1 }
  );
});

test('clock times convert to minutes and back', () => {
  expect(minutesOfDay('07:30')).toBe(450);
  expect(clockTimeAt(545)).toBe('09:05');
});
