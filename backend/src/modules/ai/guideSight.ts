import { hasCoordinates } from '@dayfarer/core/geo';
import type { ItineraryItem } from '@dayfarer/core/records';
import { lazy } from '../../common/lazy';
import { guideTowns, type Sight } from '../guide';

const sightsBySpot = lazy(() => {
  const sights = guideTowns().flatMap((town) => town.sights);
  return new Map(sights.map((sight) => [`${sight.name} ${sight.lat}`, sight]));
});

/** The guide's entry for an item that the planner made, or whose place was picked from the guide. */
export function guideSightOf(item: ItineraryItem): Sight | undefined {
  return hasCoordinates(item) ? sightsBySpot().get(`${item.placeName} ${item.lat}`) : undefined;
}
