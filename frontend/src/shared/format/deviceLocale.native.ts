import { getCalendars, getLocales } from 'expo-localization';
import type { LocaleSettings } from './localeSettings';

const [{ languageTag, regionCode }] = getLocales();
const [{ firstWeekday, uses24hourClock }] = getCalendars();

// Phones count weekdays from Sunday.
const daysAfterSunday = (firstWeekday ?? 2) - 1;

export const deviceLocale: LocaleSettings = {
  languageTag,
  regionCode,
  firstWeekday: daysAfterSunday || 7,
  uses24HourClock: uses24hourClock ?? true,
};
