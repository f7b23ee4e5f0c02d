import { fireEvent, screen } from '@testing-library/react-native';
import { createMemoryStorage } from '../support/memoryDevice';
import { newSession, renderApp } from './support/renderApp';

const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
const addTask = ({ write }) => write.create('task', { title: 'Call the bank' });

test('signing in with a mailed code opens Today', async () => {
  const startSession = jest.fn(() => ({ body: newSession() }));
  await renderApp({
    account: null,
    answers: { 'POST /auth/codes': { status: 204 }, 'POST /auth/sessions': startSession },
  });
  fireEvent.changeText(screen.getByLabelText('Email'), ' Mia@Example.com ');
  await press('Sign in');
  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), '123 456');

  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  expect(startSession).toHaveBeenCalledWith(
    expect.objectContaining({ email: 'mia@example.com', code: '123456' })
  );
});

test.each(['Today', 'Calendar', 'Trips', 'Profile'])('the %s tab renders', async (name) => {
  await renderApp();
  await press(name, 'tab');
  expect(await screen.findByRole('tab', { name, selected: true })).toBeOnTheScreen();
  expect(screen.queryByTestId('app-crash-screen')).toBeNull();
});

test('signing out warns of unsent work, then clears the device', async () => {
  const { storage, token } = await renderApp({ path: 'profile', arrange: addTask });
  await press('Sign out');
  await press('Stay signed in');
  await press('Sign out');
  await press('Sign out anyway');

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  expect(await token.read()).toBeNull();
  expect([...storage.values.values()].join()).not.toContain('Call the bank');
});

test('a refused change is listed with its reason, and can be retried or discarded', async () => {
  let message = 'The first reason.';
  const refuseAll = ({ changes }) => ({
    body: { refused: changes.map((_, index) => ({ index, code: 'invalid', message })) },
  });
  await renderApp({ path: 'sync', arrange: addTask, answers: { 'POST /sync/push': refuseAll } });
  expect(await screen.findByText('Call the bank')).toBeOnTheScreen();
  expect(screen.getAllByText('The first reason.')).not.toHaveLength(0);

  message = 'The second reason.';
  await press('Retry');
  await screen.findAllByText('The second reason.');

  await press('Discard');
  await press('Discard changes');
  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  expect(screen.queryByText('Not synced')).toBeNull();
});

test('Today reports a refused change, and links to its reason', async () => {
  const refusal = { index: 0, code: 'invalid', message: 'The reason.' };
  const answers = { 'POST /sync/push': { body: { refused: [refusal] } } };
  await renderApp({ path: 'today', arrange: addTask, answers });
  expect(await screen.findByText('1 change is not saved to your account.')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Review'));

  expect(await screen.findAllByText('The reason.')).not.toHaveLength(0);
});

test('plans saved by a newer version are left alone', async () => {
  const storage = createMemoryStorage(new Map([['format', '999']]));
  await renderApp({ account: null, services: { storage } });
  expect(screen.getByText('Update Dayfarer to go on')).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});

describe('Try again on unreadable storage', () => {
  let getMany;
  beforeEach(async () => {
    const storage = createMemoryStorage();
    getMany = jest.spyOn(storage, 'getMany').mockRejectedValue(new Error('I/O error'));
    await renderApp({ account: null, services: { storage } });
  });

  test('says so if it fails again', async () => {
    await press('Try again');
    expect(await screen.findByText(/^That did not work/)).toBeOnTheScreen();
  });

  test('opens the app once the storage works', async () => {
    getMany.mockRestore();
    await press('Try again');
    expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  });
});
