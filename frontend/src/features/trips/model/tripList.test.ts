import { freshColorIndex, tripListRows } from './tripList';

test('each section starts with the trip nearest to today', () => {
  const trips = [
    ['long ago', '2025-01-01', '2025-01-05'],
    ['autumn', '2027-10-01', '2027-10-05'],
    ['now', '2027-04-10', '2027-04-12'],
    ['summer', '2027-07-01', '2027-07-05'],
    ['winter', '2027-01-01', '2027-01-05'],
  ].map(([id, startDate, endDate]) => ({ id, startDate, endDate }));
  expect(
    tripListRows(trips, '2027-04-12')
      .map((row) => row.key)
      .join(', ')
  ).toBe('current, now, upcoming, summer, autumn, past, winter, long ago');
});

test('a new trip gets the least used colour', () => {
  expect(freshColorIndex([0, 1, 3, 0].map((colorIndex) => ({ colorIndex })))).toBe(2);
});
