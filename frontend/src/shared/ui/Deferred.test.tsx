import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { Deferred } from './Deferred';

jest.unmock('./Deferred');

test('children mount after the first render', async () => {
  render(
    <Text>
      <Deferred>
        <Text testID="body" />
      </Deferred>
    </Text>
  );
  expect(screen.queryByTestId('body')).toBeNull();
  expect(await screen.findByTestId('body')).toBeOnTheScreen();
});
