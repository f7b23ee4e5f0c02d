import { datesIn, getMonthNumber, type DateRange } from '@dayfarer/core/dates';
import { getDistanceKm, hasCoordinates, type Coordinates } from '@dayfarer/core/geo';
import { staysOf } from '@dayfarer/core/trips';
import { usualWeather, type Weather } from '../../climate';
import { locateDestination, nearestTown, placeNamedIn, type KnownPlace } from '../../places';
import { tourOf, townsOfArea } from '../itinerary';
import { sortByDescending } from '../lists';
import type { TripSnapshot } from '../tripSnapshot';

/** The dates spent at one destination. `place` is undefined for one that could not be found. */
export interface Visit extends DateRange {
  name: string;
  place: KnownPlace | undefined;
}

/** The usual weather at one place in one month of the trip. */
export interface MonthlyWeather extends Weather {
  placeName: string;
  month: number;
  lat: number;
  elevationM: number;
}

type WeatherLocation = Pick<KnownPlace, 'name' | 'lat' | 'lng' | 'elevationM'>;

/** Further from any known town than this, a point is at sea or in the wilds. */
const SAME_GROUND_KM = 100;
const MAX_TOWNS_PER_AREA = 4;
/** A month that a stay only brushes has much the same weather as the one beside it. */
const DAYS_TO_COUNT_A_MONTH = 7;

/** With no destination, the trip's name may say where it goes. */
export function resolveVisits({ trip, destinations }: TripSnapshot): Visit[] {
  if (destinations.length === 0) {
    const place = placeNamedIn(trip.name);
    return place
      ? [{ startDate: trip.startDate, endDate: trip.endDate, name: place.name, place }]
      : [];
  }
  return staysOf(trip, destinations).map(({ destination, ...dates }) => {
    const found = locateDestination(destination);
    const place = found && hasCoordinates(destination) ? movedTo(destination, found) : found;
    return { ...dates, name: destination.name, place };
  });
}

export function getMonthlyWeather(visits: Visit[]): MonthlyWeather[] {
  const monthlyWeather = visits.flatMap((visit) =>
    spotsOf(visit).flatMap((spot) =>
      monthsOf(visit).map((month): MonthlyWeather => {
        const { name: placeName, lat, elevationM } = spot;
        return { placeName, month, lat, elevationM, ...usualWeather(spot, month) };
      })
    )
  );
  return [
    ...new Map(
      monthlyWeather.map((weather) => [
        `${weather.month} ${weather.lat} ${weather.placeName}`,
        weather,
      ])
    ).values(),
  ];
}

function movedTo({ lat, lng }: Coordinates, place: KnownPlace): KnownPlace {
  const isNear = getDistanceKm({ lat, lng }, place) <= SAME_GROUND_KM;
  return { ...place, lat, lng, elevationM: isNear ? place.elevationM : 0 };
}

/** A country or region has no one climate, so it takes that of the towns where visitors go. */
function spotsOf(visit: Visit): WeatherLocation[] {
  const { name, place } = visit;
  if (!place) return [];
  if (place.kind === 'town' || place.radiusKm > 0) return [{ ...place, name }];
  return getTourLocations(place, visit);
}

/** The towns in which the itinerary builder would spend the most days, in tour order. */
function getTourLocations(area: KnownPlace, range: DateRange): WeatherLocation[] {
  const townByDay = tourOf(townsOfArea(area), datesIn(range), []);
  const towns = [...new Set(townByDay)];
  const mainTowns = sortByDescending(
    towns,
    (town) => townByDay.filter((other) => other === town).length
  ).slice(0, MAX_TOWNS_PER_AREA);
  return towns
    .filter((town) => mainTowns.includes(town))
    .map(({ name, position }) => ({ ...movedTo(position, nearestTown(position) ?? area), name }));
}

function monthsOf(range: DateRange): number[] {
  const monthByDay = datesIn(range).map(getMonthNumber);
  const middle = monthByDay[Math.floor(monthByDay.length / 2)];
  const daysIn = (month: number): number => monthByDay.filter((each) => each === month).length;
  return [...new Set(monthByDay)].filter(
    (month) => month === middle || daysIn(month) >= DAYS_TO_COUNT_A_MONTH
  );
}
