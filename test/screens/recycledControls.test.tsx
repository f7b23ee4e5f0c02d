import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { MOTION_MS } from '@/shared/theme/tokens';
import { SwipeToDelete } from '@/shared/ui/SwipeToDelete';
import { TextLink } from '@/shared/ui/TextLink';

const createRow = (id, onDelete) => (
  <GestureHandlerRootView>
    <SwipeToDelete id={id} onDelete={onDelete}>
      {null}
    </SwipeToDelete>
  </GestureHandlerRootView>
);

/** The gesture library applies new handlers, and calls back from worklets, asynchronously. */
const flushTimers = () => act(() => jest.advanceTimersByTimeAsync(MOTION_MS));

async function swipe(lastEvent) {
  await flushTimers();
  fireGestureHandler(getByGestureTestId('swipe-to-delete'), [
    { state: State.BEGAN },
    { state: State.ACTIVE },
    { state: State.END, velocityX: 0, ...lastEvent },
  ]);
  await flushTimers();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['a long swipe to the left deletes', { translationX: -100 }, 1],
  ['a short fling to the left deletes', { translationX: -30, velocityX: -1500 }, 1],
  ['a short swipe does not delete', { translationX: -30 }, 0],
  ['a swipe to the right does not delete', { translationX: 100 }, 0],
  ['a cancelled swipe does not delete', { translationX: -100, state: State.CANCELLED }, 0],
])('%s', async (_name, lastEvent, expectedCallCount) => {
  const onDelete = jest.fn();
  render(createRow('a', onDelete));

  await swipe(lastEvent);

  expect(onDelete).toHaveBeenCalledTimes(expectedCallCount);
});

test('a recycled row deletes its current record', async () => {
  const deletedIds: string[] = [];
  render(createRow('a', () => deletedIds.push('a')));
  screen.rerender(createRow('b', () => deletedIds.push('b')));

  await swipe({ translationX: -100 });

  expect(deletedIds).toEqual(['b']);
});

test('a memoised control calls its latest onPress', () => {
  const calls: string[] = [];
  render(<TextLink label="Undo" onPress={() => calls.push('first')} />);
  screen.rerender(<TextLink label="Undo" onPress={() => calls.push('latest')} />);

  fireEvent.press(screen.getByText('Undo'));

  expect(calls).toEqual(['latest']);
});
