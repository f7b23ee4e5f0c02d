import fc from 'fast-check';
import { addDays, datesIn } from '../dates';
import { findDestinationByDate, lodgingForNight, staysOf } from '.';

const week = { startDate: '2027-04-15', endDate: '2027-04-21' };

function destinations(arrivals: (string | null)[]) {
  return arrivals.map((arrivalDate, order) => ({ id: 'ABCDEFGHIJ'[order]!, order, arrivalDate }));
}

function lettersByDay(arrivals: (string | null)[]) {
  const stays = staysOf(week, destinations(arrivals).reverse());
  return datesIn(week)
    .map((date) => findDestinationByDate(stays, date)?.id ?? '-')
    .join('');
}

test.each([
  ['no destination leaves the days empty', [], '-------'],
  ['days are shared out in order', [null, null, null], 'AAABBCC'],
  ['an arrival date is kept', [null, '2027-04-20'], 'AAAAABB'],
  ['undated ones share the days before an arrival', [null, null, '2027-04-21'], 'AAABBBC'],
  ['days before the first arrival go to it', ['2027-04-16', '2027-04-19'], 'AAAABBB'],
  ['arrival dates outrank the order', ['2027-04-19', '2027-04-15'], 'BBBBAAA'],
  ['an arrival outside the trip is ignored', [null, '2027-06-01'], 'AAAABBB'],
  ['the last ones miss out when days run short', Array(9).fill(null), 'ABCDEFG'],
])('%s', (_, arrivals, expected) => {
  expect(lettersByDay(arrivals)).toBe(expected);
});

test('stays cover each date once, whatever the arrival dates', () => {
  const arrival = fc.integer({ min: -2, max: 9 }).map((days) => addDays(week.startDate, days));
  fc.assert(
    fc.property(fc.array(fc.option(arrival), { minLength: 1, maxLength: 10 }), (arrivals) => {
      expect(staysOf(week, destinations(arrivals)).flatMap(datesIn)).toEqual(datesIn(week));
    }),
    { seed: 1 }
  );
});

test('a night belongs to the lodging checked into, not the one checked out of', () => {
  const lodgings = [
    { id: 'flat', checkIn: '2027-04-15', checkOut: '2027-04-19' },
    { id: 'ryokan', checkIn: '2027-04-16', checkOut: '2027-04-17' },
    { id: 'hotel', checkIn: '2027-04-19', checkOut: '2027-04-21' },
  ];
  const nights = datesIn(week).map((date) => lodgingForNight(lodgings, date)?.id);
  expect(nights).toEqual(['flat', 'ryokan', 'flat', 'flat', 'hotel', 'hotel', undefined]);
});
