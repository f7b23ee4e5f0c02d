import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { useScrollPadding } from './layout';
import { ListCell } from './ListCell';

// FlashList would otherwise scroll a new first row out of view.
const SHOW_NEW_ROWS = { disabled: true };
// As on phones. In a browser FlashList draws twice as far ahead, which slows each opening.
const DRAW_AHEAD_PX = 250;
// The default of 2 takes a render and a synchronous layout for each pair of visible rows.
const INITIAL_BATCH = { initialDrawBatchSize: 16 };
const HIDDEN_STYLE = { opacity: 0 };

interface ScreenListProps<Item> extends Omit<
  FlashListProps<Item>,
  'initialScrollIndex' | 'onLoad' | 'style'
> {
  /** The row at the top when the list opens. With 0 or less, the list opens at its header. */
  initialIndex?: number;
  ref?: Ref<FlashListRef<Item>>;
}

/** A long list as the body of a screen with `scroll={false}`. */
export function ScreenList<Item>({
  ref,
  initialIndex = 0,
  ...props
}: ScreenListProps<Item>): ReactNode {
  const padding = useScrollPadding();
  const listRef = useRef<FlashListRef<Item>>(null);
  useImperativeHandle(ref, () => listRef.current as FlashListRef<Item>);
  const [isPositioned, setIsPositioned] = useState(initialIndex <= 0);

  // FlashList's `initialScrollIndex` leaves a gap, or shows other rows, when row heights vary.
  // https://github.com/Shopify/flash-list/issues/2307
  function scrollToInitialIndex(): void {
    if (isPositioned) return;
    void listRef.current?.scrollToIndex({ index: initialIndex, animated: false });
    setIsPositioned(true);
  }

  return (
    <FlashList
      ref={listRef}
      CellRendererComponent={ListCell}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SHOW_NEW_ROWS}
      drawDistance={DRAW_AHEAD_PX}
      overrideProps={INITIAL_BATCH}
      contentContainerStyle={padding}
      style={isPositioned ? undefined : HIDDEN_STYLE}
      onLoad={scrollToInitialIndex}
      {...props}
    />
  );
}
