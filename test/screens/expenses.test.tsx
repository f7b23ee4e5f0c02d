import { fireEvent, screen } from '@testing-library/react-native';
import { newTrip } from '../support/changes';
import { renderApp } from './support/renderApp';

const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

function openTrip(part: string) {
  return renderApp({
    arrange({ write, plans }) {
      const tripId = write.create('trip', newTrip({ budget: '100' }).fields);
      const ben = write.create('traveller', { tripId, name: 'Ben' });
      write.create('expense', {
        tripId,
        amount: '3000',
        currency: 'JPY',
        rateToHome: '0.006',
        rateHomeCurrency: 'EUR',
        date: '2027-04-05',
        split: { mode: 'equal', travellerIds: [plans().account.id, ben] },
      });
      return { path: `trips/${tripId}/${part}` };
    },
  });
}

test('each bad input in an expense gets its message, and the form keeps its content', async () => {
  await openTrip('expenses');
  await press('Add expense');
  type('Note', 'Udon');

  for (const [label, text, message] of [
    ['Amount', '', 'Enter an amount.'],
    ['Amount', '0', 'Enter more than zero.'],
    ['Amount', '10.5', 'Amounts in Japanese Yen have no decimals.'],
    ['Amount', 'lunch', 'Enter a number, such as 1500.'],
    ['Exchange rate', '', 'Enter the exchange rate.'],
  ]) {
    type(label, text);
    await press('Save');
    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  }

  type('Amount', '1,500');
  type('Exchange rate', '0,01');
  await press('For you', 'checkbox');
  await press('For Ben', 'checkbox');
  expect(await screen.findByText('Pick at least one person.')).toBeOnTheScreen();
  await press('For Ben', 'checkbox');
  await press('Save');
  expect(await screen.findByText('Udon')).toBeOnTheScreen();
  expect(screen.getByTestId('expenses-tab-remaining')).toHaveTextContent('€67.00');
  expect(screen.getByText('You are owed €24.00')).toBeOnTheScreen();
});

test('a part payment lowers the balance and can be undone', async () => {
  await openTrip('settle-up');
  await press('Record: Ben pays you');
  type('Amount', '4');
  await press('Record payment');
  expect(await screen.findByText('You are owed €5.00')).toBeOnTheScreen();
  await press('Undo');
  expect(await screen.findByText('You are owed €9.00')).toBeOnTheScreen();
});

test('a part payment is listed in both people’s figures', async () => {
  await openTrip('settle-up');
  await press('Record: Ben pays you');
  type('Amount', '4');
  await press('Record payment');
  expect(await screen.findByText(/share\s€9.00, got\sback\s€4.00/)).toBeOnTheScreen();
  expect(screen.getByText(/share\s€9.00, paid\sback\s€4.00/)).toBeOnTheScreen();
});

test('a suggested payment follows the currency and rate until its amount is typed', async () => {
  await openTrip('settle-up');
  await press('Record: Ben pays you');
  await press(/^Currency/);
  await press(/JPY/, 'radio');
  expect(await screen.findByDisplayValue('1500')).toBeOnTheScreen();
  type('Amount', '1000');
  type('Exchange rate', '0.005');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1000');
});

test('nobody can pay themselves', async () => {
  await openTrip('settle-up');
  await press('Record: Ben pays you');
  await press('To, You');
  await press('Ben', 'radio');
  await press('Record payment');
  expect(await screen.findByText('Pick two different people.')).toBeOnTheScreen();
});

test('a companion in the costs can be renamed, but not removed or given a name that is taken', async () => {
  await openTrip('settle-up');
  fireEvent.press(await screen.findByText('Ben'));
  expect(screen.queryByRole('button', { name: 'Remove' })).toBeNull();
  type('Name', 'mia ode');
  await press('Save');
  expect(await screen.findByText(/Someone on this trip has that name/)).toBeOnTheScreen();
  type('Name', 'Benji');
  await press('Save');
  expect(await screen.findByText('Benji pays you')).toBeOnTheScreen();
});

test('a companion who comes late can be given a share of the earlier expenses', async () => {
  await openTrip('settle-up');
  await press('Add a companion');
  type('Name', 'Cy');
  await press('Add companion');
  await press('Share equally');
  expect(await screen.findByText('You are owed €12.00')).toBeOnTheScreen();
  await press('Undo');
  expect(await screen.findByText('You are owed €9.00')).toBeOnTheScreen();
});
