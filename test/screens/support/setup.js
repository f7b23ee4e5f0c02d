/* global jest, beforeEach */
require('react-native-reanimated').setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);

// Its source, as Metro bundles it: the worklets in its CommonJS build do not run.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));

// Its Android half needs native modules as it loads.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open() {} },
}));

// Nothing is laid out under Jest, so lists are given a window that holds every row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const area = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: area(5000),
    measureFirstChildLayout: area(5000),
    measureItemLayout: area(54),
  };
});

// A body mounts with its header, so that no test can assert an absence before the body is there.
jest.mock('@/shared/ui/Deferred', () => ({ Deferred: ({ children }) => children }));

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: jest.fn(() => null),
  clearInitialURL: jest.fn(),
}));

// `Date` starts on a Wednesday morning and runs on, so no test depends on the day or meets midnight.
jest.useFakeTimers({
  now: new Date('2027-01-13T09:00:00Z'),
  advanceTimers: true,
  doNotFake: [
    'hrtime',
    'nextTick',
    'performance',
    'queueMicrotask',
    'requestAnimationFrame',
    'cancelAnimationFrame',
    'requestIdleCallback',
    'cancelIdleCallback',
    'setImmediate',
    'clearImmediate',
    'setInterval',
    'clearInterval',
    'setTimeout',
    'clearTimeout',
  ],
});

// Generous, so that no test depends on the machine's speed.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 20_000 });

// Sync and timers run freely here, as on a phone, and tests wait for what they expect.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// Query's cache keeps timers of five minutes, which must not keep Jest running.
require('@tanstack/react-query').timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => unref(setTimeout(callback, delay)),
  setInterval: (callback, delay) => unref(setInterval(callback, delay)),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

function unref(timer) {
  return timer.unref?.() ?? timer;
}
