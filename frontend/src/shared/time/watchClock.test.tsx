import { AppState } from 'react-native';
import { watchClock } from './watchClock';

const CACHE_SIZE = 32;
const CACHE_RANGE_MS = 19 * 24 * 60 * 60_000;

/** Models Hermes, which reads the system's offset only for a date range missing from its cache. */
function mockCachedTimezoneOffset(getSystemOffset) {
  const offsets = new Map();
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockImplementation(function () {
    const range = Math.floor(this.getTime() / CACHE_RANGE_MS);
    if (!offsets.has(range)) offsets.set(range, getSystemOffset());
    if (offsets.size > CACHE_SIZE) offsets.delete([...offsets.keys()][0]);
    return offsets.get(range);
  });
}

afterEach(() => jest.restoreAllMocks());

test('listeners see the new time zone on return to the app', () => {
  let systemOffset = 0;
  mockCachedTimezoneOffset(() => systemOffset);
  const offsets = [new Date().getTimezoneOffset()];
  const unsubscribe = watchClock(() => offsets.push(new Date().getTimezoneOffset()));

  systemOffset = -540;
  const [, onAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall;
  onAppStateChange('active');
  unsubscribe();

  expect(offsets).toEqual([0, -540]);
});
