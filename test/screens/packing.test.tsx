import { fireEvent, screen } from '@testing-library/react-native';
import { newTrip } from '../support/changes';
import { renderApp } from './support/renderApp';

function arrange({ write }) {
  const tripId = write.create('trip', newTrip().fields);
  write.create('packingItem', { tripId, name: 'T-shirts', category: 'Clothes' });
  write.create('climateNote', {
    tripId,
    placeName: 'Kyoto',
    month: 4,
    lowC: 9,
    highC: 20,
    monthlyRainMm: 110,
  });
  return { path: `trips/${tripId}/packing` };
}

test('the list shows the climate, counts ticks and can be unticked for the way home', async () => {
  await renderApp({ arrange });
  expect(await screen.findByText(/^Kyoto in April is usually/)).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('checkbox', { name: 'T-shirts' }));
  expect(await screen.findByText('1 of 1 packed')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Untick all' }));
  expect(await screen.findByText('0 of 1 packed')).toBeOnTheScreen();
});

test('a duplicate is refused by name, and stays in the form', async () => {
  await renderApp({ arrange });
  fireEvent.press(await screen.findByRole('button', { name: 'Add item to Clothes' }));
  fireEvent.changeText(screen.getByLabelText('Name'), 't shirt');
  fireEvent.press(screen.getByRole('button', { name: 'Add another' }));
  expect(
    await screen.findByText('“T-shirts” is already on the list, under Clothes.')
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('t shirt');
});

test('a search from Today leads to the list', async () => {
  await renderApp({ arrange: (workspace) => void arrange(workspace) });
  fireEvent.press(await screen.findByRole('button', { name: 'Search' }));
  fireEvent.changeText(await screen.findByPlaceholderText('Search your plans'), 'SHIRT');
  fireEvent.press(await screen.findByRole('button', { name: /T-shirts/ }));
  expect(await screen.findByText('0 of 1 packed')).toBeOnTheScreen();
});
