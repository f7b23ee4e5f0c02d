import { countdownOf, phaseOf } from '.';

const week = { startDate: '2027-04-15', endDate: '2027-04-21' };

test.each([
  ['2027-04-12', 'upcoming', 'In 3 days'],
  ['2027-04-14', 'upcoming', 'Tomorrow'],
  ['2027-04-15', 'current', 'Day 1 of 7'],
  ['2027-04-21', 'current', 'Day 7 of 7'],
])('on %s the trip is %s: %s', (today, phase, countdown) => {
  expect([phaseOf(week, today), countdownOf(week, today)]).toEqual([phase, countdown]);
});

test('a trip is past from the day after its last', () => {
  expect(phaseOf(week, '2027-04-22')).toBe('past');
});
