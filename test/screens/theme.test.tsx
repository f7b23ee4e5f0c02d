import { render, screen } from '@testing-library/react-native';
import { useLayoutEffect } from 'react';
import { Appearance, Dimensions } from 'react-native';
import { ThemeProvider } from '@/shared/theme/ThemeProvider';
import { useScheme } from '@/shared/theme/usePalette';
import { ListRow } from '@/shared/ui/ListRow';
import { Text } from '@/shared/ui/Text';

const wrapper = ({ children }) => <ThemeProvider preference="system">{children}</ThemeProvider>;

afterEach(() => jest.restoreAllMocks());

test('a system scheme change between the first render and the subscription is applied', () => {
  const getColorScheme = jest.spyOn(Appearance, 'getColorScheme').mockReturnValue('light');
  function SchemeLabel() {
    useLayoutEffect(() => {
      getColorScheme.mockReturnValue('dark');
    }, []);
    return <Text>{useScheme()}</Text>;
  }
  render(<SchemeLabel />, { wrapper });
  expect(screen.getByText('dark')).toBeOnTheScreen();
});

test.each([
  [1, 3],
  [2, undefined],
])('at fontScale %d, a row title has numberOfLines %p', (fontScale, expected) => {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 390, height: 844, scale: 3, fontScale });
  render(<ListRow title="Subscription" />, { wrapper });
  expect(screen.getByText('Subscription').props.numberOfLines).toBe(expected);
});
