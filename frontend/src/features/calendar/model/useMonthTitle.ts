import type { CalendarDate } from '@dayfarer/core/dates';
import { useWindowDimensions } from 'react-native';
import { formatDate } from '@/shared/format/dates';

const CONTROLS_AND_GUTTERS_PX = 186;
const TITLE_LETTER_PX = 15;

/** Shortened where the full name would push the arrows to another line, from under the thumb. */
export function useMonthTitle(date: CalendarDate): string {
  const room = useWindowDimensions().width - CONTROLS_AND_GUTTERS_PX;
  const full = formatDate(date, 'monthAndYear');
  return full.length * TITLE_LETTER_PX <= room ? full : formatDate(date, 'monthShortAndYear');
}
