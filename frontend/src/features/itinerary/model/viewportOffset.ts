import type { FlashListRef } from '@shopify/flash-list';
import type { ItineraryRow } from './rows';

/** Returns the pixels from the viewport's top to the row at `index`, or Infinity without that row. */
export function getViewportOffset(list: FlashListRef<ItineraryRow>, index: number): number {
  const top = list.getLayout(index)?.y ?? Infinity;
  return top + list.getFirstItemOffset() - list.getAbsoluteLastScrollOffset();
}
