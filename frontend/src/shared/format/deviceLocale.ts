import type { LocaleSettings } from './localeSettings';

interface WeekInfo {
  firstDay: number;
}

const { locale: languageTag, hour12 } = new Intl.DateTimeFormat(undefined, {
  hour: 'numeric',
}).resolvedOptions();

// Browsers give the week as a method, as a property, or not at all.
const locale: Intl.Locale & { getWeekInfo?: () => WeekInfo; weekInfo?: WeekInfo } = new Intl.Locale(
  languageTag
).maximize();

export const deviceLocale: LocaleSettings = {
  languageTag,
  regionCode: locale.region ?? null,
  firstWeekday: (locale.getWeekInfo?.() ?? locale.weekInfo)?.firstDay ?? 1,
  uses24HourClock: !hour12,
};
