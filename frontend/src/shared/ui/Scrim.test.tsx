import { fireEvent, render, screen } from '@testing-library/react-native';
import { Scrim } from './Scrim';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function pressScrimAfter(delayMs: number) {
  const onPress = jest.fn();
  render(<Scrim onPress={onPress} />);
  jest.advanceTimersByTime(delayMs);
  fireEvent.press(screen.root);
  return onPress;
}

test('the second tap of a double tap is ignored', () => {
  expect(pressScrimAfter(150)).not.toHaveBeenCalled();
});

test('a later tap calls onPress', () => {
  expect(pressScrimAfter(500)).toHaveBeenCalledTimes(1);
});
