import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Linking } from 'react-native';
import { createMemoryNotifications } from '../support/memoryNotifications';
import { renderApp } from './support/renderApp';

function emitToLastListener(addEventListener, event?) {
  const [, listener] = addEventListener.mock.calls.at(-1);
  act(() => void listener(event));
}

test('a reminder tapped at a cold start opens its task', async () => {
  let taskId;
  const onOpen = (listener) => {
    listener({ taskId, fireAt: 0, content: { title: 'Call the bank', body: 'Today' } });
    return () => undefined;
  };
  await renderApp({
    services: { notifications: { ...createMemoryNotifications(), onOpen } },
    arrange: ({ write }) => void (taskId = write.create('task', { title: 'Call the bank' })),
  });
  expect(await screen.findByDisplayValue('Call the bank')).toBeOnTheScreen();
});

test('a link received while the app is running opens its screen', async () => {
  const addEventListener = jest.spyOn(Linking, 'addEventListener');
  await renderApp();
  emitToLastListener(addEventListener, { url: 'dayfarer://app/routines' });
  expect(await screen.findByRole('heading', { name: 'Routines' })).toBeOnTheScreen();
});

describe('the hardware back button', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');

  test('returns from a linked screen to Today', async () => {
    await renderApp({ path: 'routines' });
    emitToLastListener(addEventListener);
    expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  test('asks before discarding an edited form', async () => {
    await renderApp({ path: 'support' });
    fireEvent.changeText(screen.getByLabelText('Subject'), 'Help');
    emitToLastListener(addEventListener);
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
