export interface LocaleSettings {
  languageTag: string;
  /** ISO 3166-1, where the device names a region. */
  regionCode: string | null;
  /** 1 for Monday to 7 for Sunday. */
  firstWeekday: number;
  uses24HourClock: boolean;
}
