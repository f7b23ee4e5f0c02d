import { tripsOverLimit } from './lapse';

const TODAY = '2027-06-15';
const trip = (id: string, start: string, end: string, createdIn = '2026') => ({
  id,
  startDate: `2027-${start}`,
  endDate: `2027-${end}`,
  createdAt: `${createdIn}-01-01T00:00:00.000Z`,
  readOnly: false,
});

test('trips that are not over stay editable, soonest first, then the most recently ended', () => {
  const trips = [
    trip('ended first', '06-01', '06-02'),
    trip('autumn', '10-01', '10-05'),
    trip('ended yesterday', '05-01', '06-14'),
    trip('july', '07-01', '07-05'),
    trip('ends today', '06-10', '06-15'),
  ];
  expect(tripsOverLimit(trips, TODAY)).toEqual(['autumn', 'ended yesterday', 'ended first']);
});

test.each(['01', '12'])('a tie in month %s goes to the older trip', (month) => {
  const [start, end] = [`${month}-01`, `${month}-05`];
  const trips = [
    trip('a', start, end, '2026'),
    trip('b', start, end, '2025'),
    trip('c', start, end, '2024'),
  ];
  expect(tripsOverLimit(trips, TODAY)).toEqual(['a']);
});
