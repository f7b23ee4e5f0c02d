/** `HH:mm` on the wall clock, in no zone. Two of them compare as strings. */
export type ClockTime = string;

export const MIN_UTC_OFFSET_MIN = -12 * 60;
export const MAX_UTC_OFFSET_MIN = 14 * 60;

export function minutesOfDay(time: ClockTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** The inverse of `minutesOfDay`, for 0 to 1439. */
export function clockTimeAt(minutes: number): ClockTime {
  const twoDigits = (value: number): string => String(value).padStart(2, '0');
  return `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
}

export function localTime(now: Date): ClockTime {
  return clockTimeAt(now.getHours() * 60 + now.getMinutes());
}

/** East is positive. */
export function localUtcOffsetMin(now: Date): number {
  return 0 - now.getTimezoneOffset();
}
