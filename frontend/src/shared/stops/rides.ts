import type { ItineraryItem } from '@dayfarer/core/records';
import type { IconName } from '@/shared/ui/Icon';

export const RIDE_ICONS: Record<NonNullable<ItineraryItem['ride']>, IconName> = {
  flight: 'airplane',
  train: 'train',
  other: 'bus',
};

/** "Kyoto → Nara", as far as its ends are known. */
export function routeOf({
  fromName,
  toName,
}: Pick<ItineraryItem, 'fromName' | 'toName'>): string | null {
  if (fromName && toName) return `${fromName} → ${toName}`;
  if (fromName) return `From ${fromName}`;
  return toName && `To ${toName}`;
}
