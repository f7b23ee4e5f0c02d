import type { PackingParameters, TripStyle } from '@dayfarer/core/api';
import { dayCount } from '@dayfarer/core/dates';
import { countryOfZone, type KnownPlace } from '../../places';
import type { TripSnapshot } from '../tripSnapshot';
import { activitiesIn, type Activities } from './activities';
import { outlookOf, type Outlook } from './outlook';
import { getMonthlyWeather, type MonthlyWeather, type Visit } from './tripWeather';

/** All that the packing rules go by. */
export interface Conditions {
  style: TripStyle;
  days: number;
  monthlyWeather: MonthlyWeather[];
  outlook: Outlook;
  activities: Activities;
  /** It is hot, and the trip goes to an island or plans a beach. */
  hasBeachDays: boolean;
  homeCurrency: string;
  /** Undefined where the caller's zone belongs to no country. */
  homeCountry: string | undefined;
  /** One place in each country that is not known to be home. */
  abroad: KnownPlace[];
  /** Every destination is known, and lies in the home country. */
  staysHome: boolean;
}

export function conditionsOf(
  snapshot: TripSnapshot,
  visits: Visit[],
  { style, temperatureUnit }: PackingParameters
): Conditions {
  const homeCountry = countryOfZone(snapshot.tz);
  const places = visits.flatMap(({ place }) => place ?? []);
  const byCountry = new Map(places.map((place) => [place.countryCode, place]));
  const abroad = [...byCountry.values()].filter(({ countryCode }) => countryCode !== homeCountry);
  const monthlyWeather = getMonthlyWeather(visits);
  const outlook = outlookOf(monthlyWeather, temperatureUnit);
  const activities = activitiesIn(snapshot);
  const isBySea = activities.beach !== undefined || places.some(({ kind }) => kind === 'island');
  return {
    style,
    days: dayCount(snapshot.trip),
    monthlyWeather,
    outlook,
    activities,
    hasBeachDays: outlook.hot !== undefined && isBySea,
    homeCurrency: snapshot.trip.homeCurrency,
    homeCountry,
    abroad,
    staysHome: abroad.length === 0 && places.length > 0 && places.length === visits.length,
  };
}
