import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState, type RefObject } from 'react';
import type { Day, ItineraryRow } from './rows';
import { getViewportOffset, isScrolledToEnd } from './viewportOffset';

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
  // Momentum scrolling continues until the jump starts, and must not select another day.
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
    if (!row) return;
    // The last days cannot reach the top, so at the end any visible day stays selected.
    const lastRows = isScrolledToEnd(list) ? list.props.data?.slice(topIndex + 1) : [];
    setDate((selected) =>
      lastRows?.some(({ day }) => day.date === selected) ? selected : row.day.date
    );
  }, [listRef]);

  return { date, jumpTo, onScroll };
}
