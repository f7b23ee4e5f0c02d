import { addDays, addMonths, datesIn, isWithin, weekdayOf } from '@dayfarer/core/dates';
import fc from 'fast-check';
import { barRows, monthOf, weeksOf } from './months';

const SEEDED = { seed: 412, numRuns: 100 };

it('lays out every date of a month once, in whole weeks from any first weekday', () => {
  fc.assert(
    fc.property(fc.nat(120), fc.integer({ min: 1, max: 7 }), (later, firstWeekday) => {
      const month = addMonths('2024-01-01', later);
      const weeks = weeksOf(month, firstWeekday);
      const own = weeks.map(({ dates }) => dates.filter((date) => monthOf(date) === month));
      expect(own.flat()).toEqual(
        datesIn({ startDate: month, endDate: addDays(addMonths(month, 1), -1) })
      );
      expect(own).not.toContainEqual([]);
      for (const week of weeks) expect(weekdayOf(week.startDate)).toBe(firstWeekday);
    }),
    SEEDED
  );
});

it('wraps a trip across weeks', () => {
  const trip = { id: 'a', startDate: '2027-04-15', endDate: '2027-04-21' };
  expect(weeksOf('2027-04-01', 1).map((week) => barRows(week, [trip]))).toEqual([
    [],
    [],
    [[{ trip, column: 3, length: 4, startsHere: true, endsHere: false }]],
    [[{ trip, column: 0, length: 3, startsHere: false, endsHere: true }]],
    [],
  ]);
});

it('covers each date of each trip, in no more rows than trips overlap', () => {
  const [, week] = weeksOf('2027-04-01', 1);
  const anyTrip = fc.tuple(fc.uuid(), fc.nat(14), fc.nat(9)).map(([id, start, nights]) => ({
    id,
    startDate: addDays('2027-03-30', start),
    endDate: addDays('2027-03-30', start + nights),
  }));
  const datesUnder = ({ column, length }) => week.dates.slice(column, column + length);
  fc.assert(
    fc.property(fc.array(anyTrip), (trips) => {
      const rows = barRows(week, trips);
      const tripCounts = week.dates.map(
        (date) => trips.filter((trip) => isWithin(date, trip)).length
      );
      const rowCounts = week.dates.map(
        (date) => rows.filter((row) => row.flatMap(datesUnder).includes(date)).length
      );
      expect(rowCounts).toEqual(tripCounts);
      expect(rows).toHaveLength(Math.max(...tripCounts));
    }),
    SEEDED
  );
});
