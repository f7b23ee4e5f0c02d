import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import { setInterruptedAction, takeInterruptedAction } from '@/shared/premium/interruptedAction';
import { createLocalBilling } from '../../dev/app/localBilling';
import { newTrip } from '../support/changes';
import { createMemoryDevice } from '../support/memoryDevice';
import { renderApp } from './support/renderApp';

const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
const newStore = () => createLocalBilling(createMemoryDevice(''));
const refusal = (status: number, code: string, message: string) => ({
  status,
  body: { error: { code, message } },
});
const openShare = ({ write }) => ({
  path: `trips/${write.create('trip', newTrip().fields)}/share`,
});

const invite = {
  id: randomUUID(),
  tripId: randomUUID(),
  email: 'mia@example.com',
  status: 'pending',
  createdAt: '2027-01-01T00:00:00.000Z',
  tripName: 'Kyoto',
  ownerName: 'Jo Lee',
  startDate: '2027-04-05',
  endDate: '2027-04-08',
  colorIndex: 1,
};

test('the Paywall sells the chosen plan, and keeps a purchase that cannot be sent', async () => {
  const billing = newStore();
  await renderApp({ path: 'subscription', services: { billing } });
  await press('Get Premium');
  await press(/Monthly/, 'radio');
  await press('Purchase');
  expect(await screen.findByText(/Your purchase is safe/)).toBeOnTheScreen();
  const paid = await billing.status();
  expect(paid).toMatchObject({ planId: 'monthly', isActive: true });

  await press('Back');
  await press('Get Premium');
  await press('Purchase');
  await screen.findByText(/Your purchase is safe/);
  expect(await billing.status()).toEqual(paid);
});

test('closing the Paywall discards the interrupted action', async () => {
  const { fields } = newTrip();
  await renderApp({
    services: { billing: newStore() },
    arrange: ({ write }) => ({ path: `trips/${write.create('trip', fields)}` }),
  });
  await press('Share');
  await screen.findByRole('button', { name: 'Purchase' });
  // The second tap of a double tap arrives after the Paywall has mounted.
  setInterruptedAction(jest.fn());

  await press('Back');

  expect(takeInterruptedAction()).toBeUndefined();
});

test("someone else's purchase on this device is sent only by Restore", async () => {
  const billing = newStore();
  await billing.purchase('yearly');
  billing.setOutcome('cancel');
  const report = jest.fn(() => refusal(409, 'conflict', 'Not yours.'));
  await renderApp({
    path: 'premium',
    services: { billing },
    answers: { 'POST /purchases': report },
  });
  await press('Purchase');
  await screen.findByText(/was cancelled/);
  expect(report).not.toHaveBeenCalled();

  await press('Restore');
  expect(await screen.findByText('Not yours.')).toBeOnTheScreen();
});

test.each([
  ['premium_required', 'Plan it together'],
  ['forbidden', 'The server’s reason.'],
])('an invite refused with %s shows “%s”', async (code, shown) => {
  const answers = {
    'POST /sync/push': {
      body: { refused: [{ index: 0, code: 'invalid', message: 'Kept on the device.' }] },
    },
  };
  await renderApp({
    account: { isPremium: true },
    answers,
    arrange(workspace) {
      const link = openShare(workspace);
      answers[`POST /${link.path.replace('share', 'invites')}`] = refusal(
        403,
        code,
        'The server’s reason.'
      );
      return link;
    },
  });
  expect(await screen.findByText('Mia Ode (you)')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Invite by email'), 'jo@example.com');
  await press('Send invite');
  expect(await screen.findByText(shown)).toBeOnTheScreen();
});

test.each(['trips', `invites/${invite.id}`])(
  "an invite says when the owner's plan holds it back",
  async (path) => {
    await renderApp({
      path,
      answers: {
        'GET /invites': { body: [invite] },
        [`POST /invites/${invite.id}/accept`]: refusal(
          403,
          'owner_not_premium',
          'Ask Jo to renew.'
        ),
      },
    });
    await press('Accept');
    expect(await screen.findByText('Ask Jo to renew.')).toBeOnTheScreen();
    expect(screen.queryByTestId('premium-paywall-screen')).toBeNull();
  }
);

test('Support sends what was typed', async () => {
  const send = jest.fn(() => ({ status: 204 }));
  await renderApp({ path: 'support', answers: { 'POST /support-requests': send } });
  fireEvent.changeText(screen.getByLabelText('Subject'), ' Hello ');
  fireEvent.changeText(screen.getByLabelText('Message'), 'It broke.');
  await press('Send message');
  await screen.findByText('Message sent');
  expect(send).toHaveBeenCalledWith({ subject: 'Hello', message: 'It broke.' });
});

test('deleting the account, from the privacy screen, clears unsent work too', async () => {
  const { storage } = await renderApp({
    path: 'privacy',
    arrange: ({ write }) => write.create('task', { title: 'Call the bank' }),
    answers: { 'DELETE /me': { status: 204 } },
  });
  const stored = async () => String(await storage.getMany(await storage.keys()));
  expect(screen.getByText(/GeoNames/)).toBeOnTheScreen();
  expect(await stored()).toContain('Call the bank');

  await press('Delete account');
  await press('Delete my account');
  await press('Delete for good');
  await screen.findByRole('button', { name: 'Sign in' });
  expect(await stored()).not.toContain('Call the bank');
});

test('the sign-in screen confirms an account deletion', async () => {
  await renderApp({ path: 'privacy', answers: { 'DELETE /me': { status: 204 } } });

  await press('Delete account');
  await press('Delete my account');
  await press('Delete for good');

  expect(await screen.findByText('Your account was deleted.')).toBeOnTheScreen();
});
