import fc from 'fast-check';
import { clockTimeAt } from '../dates';
import { byOrder } from '../order';
import { arrivalDayMark, placeByTime } from '.';

function timesAfterAdding(times: (string | null)[]) {
  const day: { id: string; order: number; time: string | null }[] = [];
  times.forEach((time, index) => {
    const writes = placeByTime(day, String(index), time);
    day.push({ id: String(index), order: 0, time });
    for (const { id, order } of writes) day.find((stop) => stop.id === id)!.order = order;
    day.sort(byOrder);
  });
  return day.map((stop) => stop.time);
}

test('stops added in any order end up in the order of their times', () => {
  const time = fc.integer({ min: 0, max: 1439 }).map(clockTimeAt);
  fc.assert(
    fc.property(fc.array(time, { maxLength: 40 }), (times) => {
      expect(timesAfterAdding(times)).toEqual([...times].sort());
    }),
    { seed: 1 }
  );
});

test('a stop with no time goes last, and keeps the stop that it follows', () => {
  expect(timesAfterAdding(['09:00', null, '19:00', '12:00'])).toEqual([
    '09:00',
    null,
    '12:00',
    '19:00',
  ]);
});

test.each([
  ['2027-04-15', '−1 day'],
  ['2027-04-16', null],
  ['2027-04-18', '+2 days'],
  [null, null],
])('a ride on 16 April that arrives on %s is marked %s', (arrivalDate, mark) => {
  expect(arrivalDayMark({ dayDate: '2027-04-16', arrivalDate })).toBe(mark);
});
