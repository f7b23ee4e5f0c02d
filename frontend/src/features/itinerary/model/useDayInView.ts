import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState, type RefObject } from 'react';
import type { Day, ItineraryRow } from './rows';
import { getViewportOffset } from './viewportOffset';

/** A top row with less than this height in the viewport does not select its day. */
const MIN_VISIBLE_PX = 64;

interface DayInView {
  date: Day['date'];
  jumpTo: (date: Day['date']) => void;
  onScroll: () => void;
}

/** Keeps the day chips and the list in step, whichever of them the user moves. */
export function useDayInView(
  listRef: RefObject<FlashListRef<ItineraryRow> | null>,
  firstDate: Day['date']
): DayInView {
  const [date, setDate] = useState(firstDate);
  // The last days cannot reach the top, so a jump's own scrolling must not choose another day.
  const jumpsUnderWay = useRef(0);

  const jumpTo = useCallback(
    async (target: Day['date']) => {
      setDate(target);
      const list = listRef.current;
      const index = list?.props.data?.findIndex((row) => row.day.date === target) ?? -1;
      jumpsUnderWay.current += 1;
      // The chip answers first: drawing another day can take a slow phone several frames.
      await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
      await list?.scrollToIndex({ index, animated: false });
      jumpsUnderWay.current -= 1;
    },
    [listRef]
  );

  const onScroll = useCallback(() => {
    const list = listRef.current;
    if (!list || jumpsUnderWay.current > 0) return;
    const topIndex = list.getFirstVisibleIndex();
    const isTopRowVisible = getViewportOffset(list, topIndex + 1) >= MIN_VISIBLE_PX;
    const row = list.props.data?.[isTopRowVisible ? topIndex : topIndex + 1];
    if (row) setDate(row.day.date);
  }, [listRef]);

  return { date, jumpTo, onScroll };
}
