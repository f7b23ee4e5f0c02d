import { minutesOfDay, type ClockTime } from '@dayfarer/core/dates';
import { countOf } from '@dayfarer/core/text';
import { deviceLocale } from './deviceLocale';

export const MINUTES_PER_DAY = 24 * 60;

const timeFormatter = new Intl.DateTimeFormat(deviceLocale.languageTag, {
  hour: deviceLocale.uses24HourClock ? '2-digit' : 'numeric',
  hourCycle: deviceLocale.uses24HourClock ? 'h23' : 'h12',
  minute: '2-digit',
  timeZone: 'UTC',
});

/** "09:00" or "9:00 AM". */
export function formatTime(time: ClockTime): string {
  return timeFormatter.format(minutesOfDay(time) * 60_000);
}

/** "45 min", "1 h 30 min", "2 days". */
export function formatDuration(totalMinutes: number): string {
  const whole = Math.round(totalMinutes);
  const days = Math.floor(whole / MINUTES_PER_DAY);
  const hours = Math.floor((whole % MINUTES_PER_DAY) / 60);
  const minutes = whole % 60;
  const parts = [days && countOf(days, 'day'), hours && `${hours} h`, minutes && `${minutes} min`];
  return parts.filter(Boolean).join(' ') || '0 min';
}
