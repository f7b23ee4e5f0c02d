import type { ClimateNote } from '@dayfarer/core/records';
import {
  convertCelsius,
  getTemperatureUnit,
  type TemperatureUnit,
} from '@dayfarer/core/temperature';
import { formatDate } from '@/shared/format/dates';
import type { IconName } from '@/shared/ui/Icon';

export type Climate = Pick<ClimateNote, 'placeName' | 'month' | 'lowC' | 'highC' | 'monthlyRainMm'>;

const SOME_RAIN_FROM_MM = 40;
const MUCH_RAIN_FROM_MM = 150;
const SNOW_UP_TO_HIGH_C = 2;

/** "Kyoto in April is usually 9–20 °C, with some rain." */
export function describeClimate(
  climate: Climate,
  regionCode: string | null
): { sentence: string; icon: IconName } {
  const month = formatDate(`2000-${String(climate.month).padStart(2, '0')}-01`, 'month');
  const range = temperatureRange(climate, getTemperatureUnit(regionCode));
  const { words, icon } = describePrecipitation(climate);
  return { sentence: `${climate.placeName} in ${month} is usually ${range}${words}.`, icon };
}

function temperatureRange({ lowC, highC }: Climate, unit: TemperatureUnit): string {
  const degrees = (celsius: number): number => convertCelsius(celsius, unit);
  // A dash beside a minus sign is hard to read.
  const range = [degrees(lowC), degrees(highC)].join(degrees(lowC) < 0 ? ' to ' : '–');
  return `${range.replaceAll('-', '−')}\u00a0°${unit}`;
}

function describePrecipitation({ highC, monthlyRainMm }: Climate): {
  words: string;
  icon: IconName;
} {
  if (monthlyRainMm < SOME_RAIN_FROM_MM) return { words: ' and mostly dry', icon: 'weather-sunny' };
  if (highC <= SNOW_UP_TO_HIGH_C) return { words: ', with snow', icon: 'weather-snowy' };
  return monthlyRainMm < MUCH_RAIN_FROM_MM
    ? { words: ', with some rain', icon: 'weather-partly-rainy' }
    : { words: ', with a lot of rain', icon: 'weather-pouring' };
}
