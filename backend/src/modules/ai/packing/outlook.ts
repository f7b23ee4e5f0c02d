import { convertCelsius, type TemperatureUnit } from '@dayfarer/core/temperature';
import dayjs from 'dayjs';
import { WET_MONTH_MM } from '../../climate';
import { excerptOf } from '../excerpt';
import { minBy } from '../lists';
import type { MonthlyWeather } from './tripWeather';

type Evidence = { reason: string } | undefined;

/** The kinds of weather that some part of the trip usually has, each with the evidence for it. */
export type Outlook = Record<
  | 'scorching'
  | 'hot'
  | 'sunny'
  | 'mildNights'
  | 'coolNights'
  | 'chilly'
  | 'cold'
  | 'freezing'
  | 'showery'
  | 'wet'
  | 'monsoon'
  | 'mosquitoes'
  | 'thinAir',
  Evidence
>;

const NAME_LENGTH = 60;
const MOSQUITO_LATITUDE = 30;

export function outlookOf(monthlyWeather: MonthlyWeather[], unit: TemperatureUnit): Outlook {
  const describeHigh = (weather: MonthlyWeather): string =>
    `Days reach about ${formatTemperature(weather.highC, unit)} ${where(weather)}`;
  const describeLow = (weather: MonthlyWeather): string =>
    `Nights fall to about ${formatTemperature(weather.lowC, unit)} ${where(weather)}`;
  const hottest = minBy(monthlyWeather, ({ highC }) => -highC);
  const coldestDay = minBy(monthlyWeather, ({ highC }) => highC);
  const coldestNight = minBy(monthlyWeather, ({ lowC }) => lowC);
  const wettest = minBy(monthlyWeather, ({ monthlyRainMm }) => -monthlyRainMm);
  const highest = minBy(monthlyWeather, ({ elevationM }) => -elevationM);
  const steamy = monthlyWeather.find(breedsMosquitoes);
  return {
    scorching: when(hottest, ({ highC }) => highC >= 34, describeHigh),
    hot: when(hottest, ({ highC }) => highC >= 24, describeHigh),
    sunny: when(hottest, ({ highC }) => highC >= 19, describeHigh),
    mildNights: when(coldestNight, ({ lowC }) => lowC < 19, describeLow),
    coolNights: when(coldestNight, ({ lowC }) => lowC < 13, describeLow),
    chilly: when(coldestDay, ({ highC }) => highC < 19, describeHigh),
    cold:
      when(coldestDay, ({ highC }) => highC < 11, describeHigh) ??
      when(coldestNight, ({ lowC }) => lowC < 2, describeLow),
    freezing: when(coldestDay, ({ highC }) => highC < 5, describeLow),
    showery: when(wettest, ({ monthlyRainMm }) => monthlyRainMm >= 45, showers),
    wet: when(wettest, ({ monthlyRainMm }) => monthlyRainMm >= WET_MONTH_MM, rain),
    monsoon: when(
      wettest,
      ({ monthlyRainMm, lowC }) => monthlyRainMm >= 200 && lowC > 15,
      downpours
    ),
    mosquitoes: steamy && { reason: `Nights are warm and humid ${where(steamy)}` },
    thinAir: when(highest, ({ elevationM }) => elevationM >= 2500, height),
  };
}

function when(
  weather: MonthlyWeather | undefined,
  holds: (weather: MonthlyWeather) => boolean,
  explain: (weather: MonthlyWeather) => string
): Evidence {
  return weather && holds(weather) ? { reason: explain(weather) } : undefined;
}

function breedsMosquitoes({ lat, lowC, monthlyRainMm }: MonthlyWeather): boolean {
  const isTropical = Math.abs(lat) < 20;
  return lowC >= 17 && (isTropical || (Math.abs(lat) < MOSQUITO_LATITUDE && monthlyRainMm >= 40));
}

function showers(weather: MonthlyWeather): string {
  return `Expect some showers ${where(weather)}`;
}

function rain(weather: MonthlyWeather): string {
  return `${weather.lowC < 0 ? 'Rain or snow' : 'Rain'} is common ${where(weather)}`;
}

function downpours(weather: MonthlyWeather): string {
  return `Downpours are common ${where(weather)}`;
}

function height({ placeName, elevationM }: MonthlyWeather): string {
  const metres = (Math.round(elevationM / 100) * 100).toLocaleString('en');
  return `${excerptOf(placeName, NAME_LENGTH)} is at about ${metres} m: ask a doctor before you go`;
}

function where({ placeName, month }: MonthlyWeather): string {
  const monthName = dayjs(new Date(2000, month - 1)).format('MMMM');
  return `in ${excerptOf(placeName, NAME_LENGTH)} in ${monthName}`;
}

function formatTemperature(celsius: number, unit: TemperatureUnit): string {
  return `${String(convertCelsius(celsius, unit)).replace('-', '−')} °${unit}`;
}
