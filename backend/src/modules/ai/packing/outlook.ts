import { convertCelsius, type TemperatureUnit } from '@dayfarer/core/temperature';
import dayjs from 'dayjs';
import { WET_MONTH_MM } from '../../climate';
import { excerptOf } from '../excerpt';
import { lowest } from '../lists';
import type { Spell } from './tripWeather';

type Because = { reason: string } | undefined;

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
  Because
>;

const NAME_LENGTH = 60;
const MOSQUITO_LATITUDE = 30;

export function outlookOf(spells: Spell[], unit: TemperatureUnit): Outlook {
  const describeHigh = (spell: Spell): string =>
    `Days reach about ${formatTemperature(spell.highC, unit)} ${where(spell)}`;
  const describeLow = (spell: Spell): string =>
    `Nights fall to about ${formatTemperature(spell.lowC, unit)} ${where(spell)}`;
  const hottest = lowest(spells, ({ highC }) => -highC);
  const coldestDay = lowest(spells, ({ highC }) => highC);
  const coldestNight = lowest(spells, ({ lowC }) => lowC);
  const wettest = lowest(spells, ({ monthlyRainMm }) => -monthlyRainMm);
  const highest = lowest(spells, ({ elevationM }) => -elevationM);
  const steamy = spells.find(breedsMosquitoes);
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
  spell: Spell | undefined,
  holds: (spell: Spell) => boolean,
  explain: (spell: Spell) => string
): Because {
  return spell && holds(spell) ? { reason: explain(spell) } : undefined;
}

function breedsMosquitoes({ lat, lowC, monthlyRainMm }: Spell): boolean {
  const isTropical = Math.abs(lat) < 20;
  return lowC >= 17 && (isTropical || (Math.abs(lat) < MOSQUITO_LATITUDE && monthlyRainMm >= 40));
}

function showers(spell: Spell): string {
  return `Expect some showers ${where(spell)}`;
}

function rain(spell: Spell): string {
  return `${spell.lowC < 0 ? 'Rain or snow' : 'Rain'} is common ${where(spell)}`;
}

function downpours(spell: Spell): string {
  return `Downpours are common ${where(spell)}`;
}

function height({ placeName, elevationM }: Spell): string {
  const metres = (Math.round(elevationM / 100) * 100).toLocaleString('en');
  return `${excerptOf(placeName, NAME_LENGTH)} is at about ${metres} m: ask a doctor before you go`;
}

function where({ placeName, month }: Spell): string {
  const monthName = dayjs(new Date(2000, month - 1)).format('MMMM');
  return `in ${excerptOf(placeName, NAME_LENGTH)} in ${monthName}`;
}

function formatTemperature(celsius: number, unit: TemperatureUnit): string {
  return `${String(convertCelsius(celsius, unit)).replace('-', '−')} °${unit}`;
}
