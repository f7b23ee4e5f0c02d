import { newLodgingValues } from './lodgingForm';

const TRIP = { startDate: '2027-04-05', endDate: '2027-04-12' };
const NIGHTS_TO_BOOK = ['2027-04-06', '2027-04-07', '2027-04-10'];

test('a new lodging covers the first run of consecutive nights to book', () => {
  expect(newLodgingValues(TRIP, NIGHTS_TO_BOOK)).toMatchObject({
    checkIn: '2027-04-06',
    checkOut: '2027-04-08',
  });
});

test('a given check-in starts the run', () => {
  expect(newLodgingValues(TRIP, NIGHTS_TO_BOOK, '2027-04-10').checkOut).toBe('2027-04-11');
});

test('with every night booked, a new lodging covers the first night', () => {
  expect(newLodgingValues(TRIP, [])).toMatchObject({
    checkIn: '2027-04-05',
    checkOut: '2027-04-06',
  });
});
