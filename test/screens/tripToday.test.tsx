import { addDays, localDate } from '@dayfarer/core/dates';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { newTrip } from '../support/changes';
import { renderApp } from './support/renderApp';

/** Renders Today with a three-day trip that starts in `startOffsetDays`. */
function renderToday(startOffsetDays: number) {
  const startDate = addDays(localDate(new Date()), startOffsetDays);
  const trip = newTrip({ startDate, endDate: addDays(startDate, 2), budget: '300' });
  return renderApp({
    arrange({ write }) {
      const tripId = write.create('trip', trip.fields);
      write.create('packingItem', { tripId, name: 'Passport', category: 'Essentials' });
      write.create('itineraryItem', { tripId, title: 'Gion', dayDate: startDate });
      write.create('lodging', {
        tripId,
        name: 'Guesthouse',
        checkIn: startDate,
        checkOut: addDays(startDate, 1),
      });
    },
  });
}

test('before a trip, Today shows the countdown and the preparations', async () => {
  await renderToday(3);
  expect(await screen.findByText('In 3 days')).toBeOnTheScreen();
  expect(screen.getByText('Packed 0 of 1')).toBeOnTheScreen();
  expect(screen.getByText('1 night to book')).toBeOnTheScreen();
});

test('during a trip, Today shows the stops, the lodging and the daily allowance', async () => {
  await renderToday(0);
  expect(await screen.findByText('Gion')).toBeOnTheScreen();
  expect(screen.getByText('Tonight · check out tomorrow')).toBeOnTheScreen();
  expect(screen.getByText('€100.00 a day')).toBeOnTheScreen();
});

test('lodging with no address offers directions to its name', async () => {
  await renderToday(0);
  expect(await screen.findByRole('button', { name: 'Directions to Guesthouse' })).toBeOnTheScreen();
});

test('a flight that left yesterday is labelled as an arrival', async () => {
  const today = localDate(new Date());
  const startDate = addDays(today, -1);
  await renderApp({
    arrange({ write }) {
      const tripId = write.create('trip', newTrip({ startDate, endDate: today }).fields);
      const dates = { dayDate: startDate, arrivalDate: today };
      write.create('itineraryItem', { tripId, title: 'XA 742', ride: 'flight', ...dates });
    },
  });
  expect(await screen.findByText('Arrival: XA 742')).toBeOnTheScreen();
});

test('after a trip, the journal prompt can be dismissed', async () => {
  await renderToday(-4);
  expect(await screen.findByText('Finish the journal')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Dismiss Kyoto' }));
  await waitFor(() => expect(screen.queryByText('Finish the journal')).toBeNull());
});
