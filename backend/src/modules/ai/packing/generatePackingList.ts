import type { PackingParameters, PackingResult } from '@dayfarer/core/api';
import { missingFrom, PACKING_CATEGORIES } from '@dayfarer/core/packing';
import { listOf } from '../words';
import type { TripSnapshot } from '../tripSnapshot';
import { conditionsOf } from './conditions';
import { withoutCovered } from './equivalents';
import { everydayClothes } from './rules/clothes';
import { devices } from './rules/devices';
import { papersAndMoney, suggestToiletries } from './rules/essentials';
import { forPlans } from './rules/plans';
import { forStyle } from './rules/styles';
import { againstCold, againstRain, againstSun } from './rules/weather';
import { resolveVisits, type Visit } from './tripWeather';

/** Where two rules suggest one thing, the earlier gives its quantity and reason. */
const RULES = [
  papersAndMoney,
  everydayClothes,
  suggestToiletries,
  devices,
  againstCold,
  againstRain,
  againstSun,
  forStyle,
  forPlans,
];

/** What one person should pack for the trip, less what its list already has. */
export function generatePackingList(
  snapshot: TripSnapshot,
  parameters: PackingParameters
): PackingResult {
  const visits = resolveVisits(snapshot);
  const conditions = conditionsOf(snapshot, visits, parameters);
  const suggestions = RULES.flatMap((rule) => rule(conditions)).flatMap((each) => each || []);
  const { packingItems } = snapshot;
  const needed = missingFrom(packingItems, withoutCovered(suggestions, packingItems));
  return {
    items: PACKING_CATEGORIES.flatMap((name) => needed.filter(({ category }) => category === name)),
    climate: conditions.monthlyWeather.map(({ lat, elevationM, ...weather }) => weather),
    notices: noticesFor(visits),
  };
}

function noticesFor(visits: Visit[]): string[] {
  if (visits.length === 0)
    return ['This is a general list. Add a destination to fit it to the weather there.'];
  const unknown = visits.filter(({ place }) => !place).map(({ name }) => name);
  if (unknown.length === 0) return [];
  return [
    `The list leaves out the weather in ${listOf(unknown)}. Pick a nearby town from the destination search to include it.`,
  ];
}
