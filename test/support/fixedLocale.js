/* global jest */
// On Node, `deviceLocale` follows the machine's locale. Tests expect en-US.
jest.mock('@/shared/format/deviceLocale', () => ({
  deviceLocale: { languageTag: 'en-US', regionCode: 'US', firstWeekday: 7, uses24HourClock: false },
}));
