import { newTrip } from '../../../../test/support/changes';
import { openOfflinePlans } from '../../../../test/support/offlinePlans';
import { listNightsToBook } from './nightsToBook';

const FIRST_NIGHT_LODGING = { name: 'Inn', checkIn: '2027-04-05', checkOut: '2027-04-06' };
const REMAINING_NIGHTS = ['2027-04-06', '2027-04-07'];

async function createThreeNightTrip() {
  const { plans, write } = await openOfflinePlans();
  const tripId = write.create('trip', newTrip().fields);
  const [trip] = plans().trips();
  return { write, tripId, getNights: (lodgings?) => listNightsToBook(plans(), trip, lodgings) };
}

test('a night with lodging is excluded', async () => {
  const { write, tripId, getNights } = await createThreeNightTrip();
  write.create('lodging', { tripId, ...FIRST_NIGHT_LODGING });
  expect(getNights()).toEqual(REMAINING_NIGHTS);
});

test('unsaved lodgings replace the stored ones', async () => {
  const { write, tripId, getNights } = await createThreeNightTrip();
  write.create('lodging', { tripId, ...FIRST_NIGHT_LODGING });
  expect(getNights([])).toHaveLength(3);
});

test('a night on an overnight ride is excluded', async () => {
  const { write, tripId, getNights } = await createThreeNightTrip();
  write.create('itineraryItem', {
    tripId,
    title: 'Night train',
    ride: 'train',
    dayDate: '2027-04-05',
    arrivalDate: '2027-04-06',
  });
  expect(getNights()).toEqual(REMAINING_NIGHTS);
});

test('a night with lodging on an overlapping trip is excluded', async () => {
  const { write, getNights } = await createThreeNightTrip();
  const otherTripId = write.create('trip', newTrip().fields);
  write.create('lodging', { tripId: otherTripId, ...FIRST_NIGHT_LODGING });
  expect(getNights()).toEqual(REMAINING_NIGHTS);
});
