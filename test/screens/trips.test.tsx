import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from './support/renderApp';

const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

function planKyoto({ write }) {
  const dates = { startDate: '2099-04-15', endDate: '2099-04-16' };
  const tripId = write.create('trip', { name: 'Kyoto', ...dates, currency: 'EUR', budget: '500' });
  const price = { amount: '120', currency: 'EUR', rateHomeCurrency: 'EUR' };
  write.create('expense', { tripId, ...price, date: dates.startDate });
  write.create('lodging', {
    tripId,
    name: 'Ryokan',
    checkIn: '2099-04-15',
    checkOut: '2099-04-16',
  });
  const stop = { tripId, dayDate: dates.startDate, lng: 135 };
  write.create('itineraryItem', { ...stop, title: 'Shrine', lat: 35, order: 1 });
  write.create('itineraryItem', { ...stop, title: 'Garden', lat: 35.1, order: 2 });
}

test('a trip’s card shows its spending, and opens its itinerary', async () => {
  await renderApp({ path: 'trips', arrange: planKyoto });
  expect(await screen.findByText('€120.00')).toBeOnTheScreen();
  await press(/Kyoto/);
  expect(await screen.findByText('11 km')).toBeOnTheScreen();
  expect(screen.getByText('Ryokan')).toBeOnTheScreen();

  await press('Move Garden');
  await press('Move down');
  expect(await screen.findByText('Moved to Day 2')).toBeOnTheScreen();
  expect(screen.queryByText('11 km')).toBeNull();
});

test('a trip is planned offline, with a typed destination and a first stop', async () => {
  await renderApp({ path: 'trips' });
  await press('Plan a trip');
  await press('Create trip');
  expect(await screen.findByText('Give the trip a name.')).toBeOnTheScreen();

  await press('3 days', 'radio');
  await press('Add destination');
  fireEvent.changeText(await screen.findByLabelText('Search places'), 'Hobbiton');
  await screen.findByRole('button', { name: 'Retry' });
  await press(/Add “Hobbiton”/);
  await screen.findByText(/No location/);
  await press('Create trip');

  await press('Add stop to Day 3');
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Second breakfast');
  fireEvent(screen.getByLabelText('Title'), 'submitEditing');
  expect(await screen.findByRole('button', { name: 'Move Second breakfast' })).toBeOnTheScreen();
});

test('only a destination without coordinates is marked “No location”', async () => {
  function createTrip({ write }) {
    const dates = { startDate: '2099-04-15', endDate: '2099-04-16' };
    const tripId = write.create('trip', { name: 'Japan', ...dates, currency: 'EUR' });
    write.create('destination', { tripId, name: 'Kyoto', lat: 35, lng: 135, order: 1 });
    write.create('destination', { tripId, name: 'Farm', order: 2 });
  }
  await renderApp({ path: 'trips', arrange: createTrip });
  await press(/Japan/);
  await press('Trip menu');
  await press('Edit trip');

  const [kyotoRow, farmRow] = await screen.findAllByTestId('destinations-editor-row');
  expect(kyotoRow).not.toHaveTextContent(/No location/);
  expect(farmRow).toHaveTextContent(/No location/);
});
