import { localDate } from '@dayfarer/core/dates';
import { screen } from '@testing-library/react-native';
import { FONTS, TYPE_SCALE } from '@/shared/theme/tokens';
import { enableNativeStyles, getUnsupportedClasses } from './support/nativeStyles';
import { renderApp } from './support/renderApp';

enableNativeStyles();

const TODAY = localDate(new Date());

function createRecords(write) {
  const tripId = write.create('trip', {
    name: 'Kyoto',
    startDate: TODAY,
    endDate: TODAY,
    currency: 'EUR',
    homeCurrency: 'EUR',
  });
  write.create('itineraryItem', { tripId, title: 'Temple', dayDate: TODAY });
  const taskId = write.create('task', { title: 'Post cards', dueDate: TODAY });
  return { tripId, taskId };
}

test('a title gets its font family and size', async () => {
  await renderApp();
  expect(screen.getByRole('heading', { name: 'Today' })).toHaveStyle({
    ...TYPE_SCALE.title,
    fontFamily: FONTS.bold,
  });
});

test.each([
  ['light', 'rgba(33, 31, 30, 1)'],
  ['dark', 'rgba(245, 242, 242, 1)'],
])('the %s theme sets the text color', async (theme, color) => {
  await renderApp({ account: { theme } });
  expect(screen.getByRole('heading', { name: 'Today' })).toHaveStyle({ color });
});

test.each([
  'today',
  'calendar',
  'profile',
  'tasks/:taskId',
  'trips/:tripId',
  'trip-editor/:tripId',
])('%s renders no class that only browsers support', async (pathPattern) => {
  await renderApp({
    arrange({ write }) {
      const ids = createRecords(write);
      return { path: pathPattern.replace(/:(\w+)/, (_, name) => ids[name]) };
    },
  });
  expect(screen.queryByTestId('app-crash-screen')).toBeNull();
  expect([...getUnsupportedClasses().keys()]).toEqual([]);
});
