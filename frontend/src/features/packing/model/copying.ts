import { byOrder, orderAfter } from '@dayfarer/core/order';
import { missingFrom } from '@dayfarer/core/packing';
import type { NewFields, PackingItem, Trip } from '@dayfarer/core/records';
import { compareText } from '@dayfarer/core/text';
import type { Plans } from '@/shared/sync';

/** The other trips that have a packing list, the latest first. */
export function tripsToCopyFrom(plans: Plans, tripId: string): Trip[] {
  return plans
    .trips()
    .filter(({ id }) => id !== tripId && plans.inTrip('packingItem', id).length > 0)
    .sort((a, b) => compareText(b.startDate, a.startDate));
}

/** What `list` lacks of `source`: unticked, and without reasons that were about the other trip. */
export function copiesFor(
  list: readonly PackingItem[],
  source: readonly PackingItem[]
): NewFields<'packingItem'>[] {
  return missingFrom(list, [...source].sort(byOrder)).map(({ name, category, qty }, index) => ({
    name,
    category,
    qty,
    order: orderAfter(list, index),
  }));
}
