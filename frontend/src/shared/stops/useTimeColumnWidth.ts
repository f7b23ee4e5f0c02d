import { useWindowDimensions } from 'react-native';
import { deviceLocale } from '@/shared/format/deviceLocale';

const TIME_COLUMN_PX = deviceLocale.uses24HourClock ? 52 : 72;

/** The room for a stop's time and the gap after it. */
export function useTimeColumnWidth(): number {
  return TIME_COLUMN_PX * useWindowDimensions().fontScale;
}
