import { getSectionLodgings } from './sectionLodgings';

const trip = { startDate: '2027-06-07', endDate: '2027-06-10' };
const hotel = { id: 'hotel', checkIn: '2027-06-07', checkOut: '2027-06-09' };
const getIds = (date, lodgings) => getSectionLodgings(date, trip, lodgings).map(({ id }) => id);

test('a lodging is listed on each night, and not on its check-out date', () => {
  const dates = ['2027-06-07', '2027-06-08', '2027-06-09', null];
  expect(dates.map((date) => getIds(date, [hotel]))).toEqual([['hotel'], ['hotel'], [], []]);
});

test('two lodgings for the same night are both listed', () => {
  expect(getIds('2027-06-08', [hotel, { ...hotel, id: 'inn' }])).toEqual(['hotel', 'inn']);
});

test('a same-day lodging is listed on its date only', () => {
  const dayRoom = { id: 'dayRoom', checkIn: '2027-06-07', checkOut: '2027-06-07' };
  expect(getIds('2027-06-07', [dayRoom])).toEqual(['dayRoom']);
  expect(getIds(null, [dayRoom])).toEqual([]);
});

test('a lodging with no night in the trip is unscheduled', () => {
  const airportHotel = { id: 'airport', checkIn: '2027-06-06', checkOut: '2027-06-07' };
  expect(getIds(null, [hotel, airportHotel])).toEqual(['airport']);
});
