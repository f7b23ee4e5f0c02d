import { getDistanceKm, type Coordinates } from '@dayfarer/core/geo';
import { containsPhrase } from '@dayfarer/core/text';
import { priceLevelOf } from '../../../countries';
import * as guide from '../../../guide';
import { mainTownsOf, nearestTown, townsNear, type KnownPlace } from '../../../places';
import type { LocatedTown, Town } from '../types';

/** How far from a guide town's centre a place still counts as part of it. */
const GUIDE_REACH_KM = { city: 15, region: 45 };
export const SAME_TOWN_KM = 3;
const SAME_CENTRE_KM = 8;
const MOST_TOWNS_IN_AREA = 10;
/** Any closer, and a day trip is easier than changing hotels. */
const WORTH_MOVING_KM = 40;

export function isLocated(town: Town): town is LocatedTown {
  return town.name !== null && town.position !== null;
}

/** "in Ubud" for Bali, "in Rome" for Rome, and nothing for a trip with no destination. */
export function inTown({ name, guide: guideTown }: Town): string {
  if (name === null) return '';
  return `in ${name === guideTown?.name ? guideTown.baseName : name}`;
}

export function unknownTown(name: string | null): Town {
  const priceLevel = priceLevelOf(null);
  return {
    name,
    position: null,
    countryCode: null,
    tz: 'UTC',
    population: 0,
    priceLevel,
    guide: null,
  };
}

export function townAt(name: string, { lat, lng }: Coordinates, known?: KnownPlace): LocatedTown {
  const position = { lat, lng };
  const place = known ?? townsNear(position, SAME_TOWN_KM, 1)[0] ?? nearestTown(position);
  const guideTown = guideTownAt(position);
  const countryCode = guideTown?.countryCode ?? place?.countryCode ?? null;
  // The guide's centre is where visitors stay, which the official one often is not.
  const centre =
    guideTown && getDistanceKm(position, guideTown) < SAME_CENTRE_KM ? guideTown : position;
  return {
    name,
    position: { lat: centre.lat, lng: centre.lng },
    countryCode,
    tz: place?.tz ?? zoneAtLongitude(lng),
    population: place?.population ?? 0,
    priceLevel: priceLevelOf(countryCode),
    guide: guideTown ?? null,
  };
}

/** The towns that someone touring a country, region or island might stay in, the best first. */
export function townsOfArea(area: KnownPlace): LocatedTown[] {
  const mainTowns = mainTownsOf(area, MOST_TOWNS_IN_AREA);
  const candidates = [
    ...guideTownsOf(area, mainTowns).map((town) => townAt(town.name, town)),
    ...mainTowns.map((town) => townAt(town.name, town, town)),
  ];
  const towns: LocatedTown[] = [];
  for (const town of candidates) {
    if (!towns.some((other) => isSameBase(town, other))) towns.push(town);
  }
  return towns.length > 0 ? towns : [townAt(area.name, area, area)];
}

function guideTownsOf(area: KnownPlace, mainTowns: KnownPlace[]): guide.GuideTown[] {
  const inCountry = guide.townsOfCountry(area.countryCode);
  if (area.kind === 'country') return inCountry;
  const atMainTowns = new Set(
    mainTowns.flatMap((town) => guide.townsNear(town, GUIDE_REACH_KM.city))
  );
  return inCountry.filter(
    (town) =>
      atMainTowns.has(town) ||
      containsPhrase(town.name, area.name) ||
      nearestTown(town)?.region === area.name
  );
}

function guideTownAt(position: Coordinates): guide.GuideTown | undefined {
  return guide
    .townsNear(position, GUIDE_REACH_KM.region)
    .find((town) => getDistanceKm(position, town) <= GUIDE_REACH_KM[town.spread]);
}

function isSameBase(a: LocatedTown, b: LocatedTown): boolean {
  const sharesGuide = a.guide !== null && a.guide === b.guide;
  return sharesGuide || getDistanceKm(a.position, b.position) < WORTH_MOVING_KM;
}

// The signs of these zones are reversed: Etc/GMT-9 is nine hours east.
function zoneAtLongitude(lng: number): string {
  const hoursEast = Math.round(lng / 15);
  return `Etc/GMT${hoursEast > 0 ? '-' : '+'}${Math.abs(hoursEast)}`;
}
