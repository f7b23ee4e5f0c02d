import { nearTrips } from './nearTrips';

const TRIP = { id: 'current', startDate: '2027-04-15', endDate: '2027-04-16' };

test.each([
  ['2027-03-31', 0],
  ['2027-04-01', 1],
  ['2027-04-30', 1],
  ['2027-05-01', 0],
])('on %s the 14-day window holds %i trips', (today, expectedCount) => {
  expect(nearTrips([TRIP], today)).toHaveLength(expectedCount);
});

test('trips are sorted current, upcoming, past', () => {
  const trips = [
    { id: 'past', startDate: '2027-04-09', endDate: '2027-04-10' },
    { id: 'upcoming', startDate: '2027-04-20', endDate: '2027-04-21' },
    TRIP,
  ];
  expect(nearTrips(trips, '2027-04-15').map(({ id }) => id)).toEqual([
    'current',
    'upcoming',
    'past',
  ]);
});
