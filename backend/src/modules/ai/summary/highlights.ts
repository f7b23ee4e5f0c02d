import { byOrder } from '@dayfarer/core/order';
import type { ItineraryItem } from '@dayfarer/core/records';
import { compareText } from '@dayfarer/core/text';
import { excerptOf } from '../excerpt';
import { guideSightOf } from '../guideSight';
import { sortByDescending } from '../lists';

const CHORE =
  /^(check[ -]?(in|out)|(un)?pack|laundry|buy|book|pick up|drop off|return|wake|rest|nap|free time|transfer|taxi|arrive|depart|leave|(travel|train|bus|drive|fly|flight) (to|home|back))\b|^(breakfast|lunch|dinner)$/i;
const NAME_LENGTH = 80;
/** What people planned themselves ranks with a town's third best-known sight. */
const OWN_ITEM_RANK = 2.5;
const UNRANKED = 50;

export interface HighlightedStop {
  name: string;
  dayDate: ItineraryItem['dayDate'];
}

/** The items most worth recalling, in the order that they were planned. */
export function selectHighlights(
  items: readonly ItineraryItem[],
  most: number
): { highlights: HighlightedStop[]; others: number } {
  const inOrder = items
    .filter(isWorthRecalling)
    .sort((a, b) => compareText(a.dayDate ?? '', b.dayDate ?? '') || byOrder(a, b));
  const distinct = [...new Map(inOrder.map((item) => [nameOf(item), item])).values()];
  const best = new Set(sortByDescending(distinct, (item) => -rankOf(item)).slice(0, most));
  return {
    highlights: distinct
      .filter((item) => best.has(item))
      .map((item) => ({ name: nameOf(item), dayDate: item.dayDate })),
    others: distinct.length - best.size,
  };
}

/** The planner's meals, transfers and general ideas name no place. */
function isWorthRecalling({ ride, source, title, placeName }: ItineraryItem): boolean {
  if (ride !== null) return false;
  return source === 'ai' ? Boolean(placeName) : !CHORE.test(title);
}

function rankOf(item: ItineraryItem): number {
  return item.source === 'user' ? OWN_ITEM_RANK : (guideSightOf(item)?.rank ?? UNRANKED);
}

/** A title can be any phrase, so it is quoted where a place's name is not. */
function nameOf({ title, placeName, source }: ItineraryItem): string {
  const place = excerptOf(placeName ?? '', NAME_LENGTH);
  if (place && (source === 'ai' || title.includes(place))) return place;
  const quoted = `“${excerptOf(title, NAME_LENGTH)}”`;
  return place ? `${quoted} (${place})` : quoted;
}
