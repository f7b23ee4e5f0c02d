import { getDistanceKm, type Coordinates } from '@dayfarer/core/geo';
import { referenceTowns, type ReferenceTown } from './referenceTowns';

export interface Weather {
  highC: number;
  lowC: number;
  monthlyRainMm: number;
}

interface Spot extends Coordinates {
  elevationM: number;
}

/** Below the 100 mm of a really wet month, since a spare umbrella costs less than a soaking. */
export const WET_MONTH_MM = 80;

const NEIGHBOURS = 5;
const WEIGHT_FALLOFF = 2.5;
/** A town 1,000 m higher is as poor a guide as one 300 km away. */
const KM_PER_METRE_OF_HEIGHT = 0.3;
const COOLING_C_PER_METRE = 0.0055;
const COOLING_C_PER_DEGREE_POLEWARD = { yearly: 0.6, extraInWinter: 0.2 };
const EDGE_OF_TROPICS = 23;

/** The mean daily high and low and the rain of a month, from 1 to 12, in an ordinary year. */
export function usualWeather(spot: Spot, month: number): Weather {
  const neighbours = referenceTowns()
    .map((town) => ({ town, weight: remotenessKm(spot, town) ** -WEIGHT_FALLOFF }))
    .sort((a, b) => b.weight - a.weight)
    .slice(0, NEIGHBOURS);
  const allWeight = neighbours.reduce((sum, { weight }) => sum + weight, 0);
  const meanOf = (valueAt: (town: ReferenceTown) => number): number => {
    const weighted = neighbours.reduce((sum, { town, weight }) => sum + weight * valueAt(town), 0);
    return Math.round(weighted / allWeight) || 0;
  };
  const inMonth = (values: number[]): number => values[month - 1] ?? 0;
  return {
    highC: meanOf((town) => inMonth(town.highsC) - coolingC(town, spot, month)),
    lowC: meanOf((town) => inMonth(town.lowsC) - coolingC(town, spot, month)),
    monthlyRainMm: meanOf((town) => inMonth(town.rainMm)),
  };
}

function remotenessKm(a: Spot, b: Spot): number {
  return (
    1 + Math.hypot(getDistanceKm(a, b), (a.elevationM - b.elevationM) * KM_PER_METRE_OF_HEIGHT)
  );
}

/** How much colder `to` is than `from`, for being higher up and nearer a pole. */
function coolingC(from: Spot, to: Spot, month: number): number {
  const winter = Math.cos(((month - 1) * Math.PI) / 6) * Math.sign(to.lat);
  const { yearly, extraInWinter } = COOLING_C_PER_DEGREE_POLEWARD;
  const poleward = degreesBeyondTropics(to) - degreesBeyondTropics(from);
  const upward = to.elevationM - from.elevationM;
  return upward * COOLING_C_PER_METRE + poleward * (yearly + extraInWinter * winter);
}

function degreesBeyondTropics({ lat }: Spot): number {
  return Math.max(0, Math.abs(lat) - EDGE_OF_TROPICS);
}
