import { useWindowDimensions } from 'react-native';
import { deviceLocale } from '@/shared/format/deviceLocale';

const TIME_COLUMN_PX = deviceLocale.uses24HourClock ? 52 : 72;
/** With larger text the time wraps, and leaves the title its room. */
const WIDEST_SCALE = 1.7;

/** The room for a stop's time and the gap after it. */
export function useTimeColumnWidth(): number {
  return TIME_COLUMN_PX * Math.min(useWindowDimensions().fontScale, WIDEST_SCALE);
}
