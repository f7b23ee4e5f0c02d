import type { FlashListRef } from '@shopify/flash-list';
import type { ItineraryRow } from './rows';

const ROUNDING_TOLERANCE_PX = 2;

/** Returns the pixels from the viewport's top to the row at `index`, or Infinity without that row. */
export function getViewportOffset(list: FlashListRef<ItineraryRow>, index: number): number {
  const top = list.getLayout(index)?.y ?? Infinity;
  return top + list.getFirstItemOffset() - list.getAbsoluteLastScrollOffset();
}

export function isScrolledToEnd(list: FlashListRef<ItineraryRow>): boolean {
  const rowsBottom = list.getFirstItemOffset() + list.getChildContainerDimensions().height;
  const viewportBottom = list.getAbsoluteLastScrollOffset() + list.getWindowSize().height;
  return rowsBottom - viewportBottom <= ROUNDING_TOLERANCE_PX;
}
