import { getDistanceKm } from '@dayfarer/core/geo';
import { townsNear } from '../../../guide';
import { roundUp } from '../numbers';
import { adjustForSlowRoads } from '../stops/hops';
import type { Journey, LocatedTown } from '../types';

interface Mode {
  /** Getting to the station or airport, waiting, and getting away at the other end. */
  overheadMin: number;
  /** As the crow flies. */
  kmPerHour: number;
  baseUsd: number;
  usdPerKm: number;
}

const MODES: Record<Journey['mode'], Mode> = {
  Train: { overheadMin: 45, kmPerHour: 165, baseUsd: 5, usdPerKm: 0.24 },
  'Train or bus': { overheadMin: 30, kmPerHour: 70, baseUsd: 3, usdPerKm: 0.16 },
  'Bus or car': { overheadMin: 15, kmPerHour: 52, baseUsd: 3, usdPerKm: 0.18 },
  Ferry: { overheadMin: 60, kmPerHour: 42, baseUsd: 15, usdPerKm: 0.5 },
  Flight: { overheadMin: 210, kmPerHour: 780, baseUsd: 70, usdPerKm: 0.065 },
};

const FAST_RAIL_COUNTRIES = new Set('AT BE CN DE ES FR GB IT JP KR NL TW'.split(' '));
const FAST_RAIL_FROM_KM = 100;
const FAST_RAIL_POPULATION = 50_000;
const LONGEST_SURFACE_MIN = 6 * 60;
const LANDMASS_SEARCH_KM = 150;

export function journeyBetween(from: LocatedTown, to: LocatedTown): Journey {
  const km = getDistanceKm(from.position, to.position);
  const surface = journeyBy(surfaceMode(from, to, km), km, (from.priceLevel + to.priceLevel) / 2);
  // Air fares vary little with a country's prices.
  return surface.durationMin <= LONGEST_SURFACE_MIN ? surface : journeyBy('Flight', km, 1);
}

function journeyBy(mode: Journey['mode'], km: number, priceLevel: number): Journey {
  const { overheadMin, kmPerHour, baseUsd, usdPerKm } = MODES[mode];
  const adjustedKm = mode === 'Bus or car' ? adjustForSlowRoads(km, priceLevel) : km;
  const durationMin = roundUp(overheadMin + (60 * adjustedKm) / kmPerHour, 15);
  return { mode, km, durationMin, fareUsd: (baseUsd + km * usdPerKm) * priceLevel };
}

function surfaceMode(from: LocatedTown, to: LocatedTown, km: number): Journey['mode'] {
  const ends = [from, to];
  const arrivesOn = landmassesOf(to);
  if (arrivesOn.length > 0 && !arrivesOn.some((landmass) => mayLieOn(from, landmass)))
    return 'Ferry';
  if (km >= FAST_RAIL_FROM_KM && ends.every(hasFastRail)) return 'Train';
  return ends.some(isFarFromRail) ? 'Bus or car' : 'Train or bus';
}

function hasFastRail({ countryCode, population, guide }: LocatedTown): boolean {
  const isCity = guide?.spread === 'city' || population >= FAST_RAIL_POPULATION;
  return isCity && FAST_RAIL_COUNTRIES.has(countryCode ?? '');
}

function isFarFromRail({ countryCode, guide }: LocatedTown): boolean {
  return guide?.spread === 'region' && !FAST_RAIL_COUNTRIES.has(countryCode ?? '');
}

/** False only when the town is known to lie across water. */
export function mayLieOn(town: LocatedTown, landmass: string): boolean {
  const possible = landmassesOf(town);
  return possible.length === 0 || possible.includes(landmass);
}

/** Only the guide knows landmasses, so any other town may share that of a guide town nearby. */
function landmassesOf({ guide, position }: LocatedTown): string[] {
  return (guide ? [guide] : townsNear(position, LANDMASS_SEARCH_KM)).map((town) => town.landmass);
}
