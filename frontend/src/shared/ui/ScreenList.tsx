import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { useScrollPadding } from './layout';
import { ListCell } from './ListCell';

// FlashList would otherwise scroll a new first row out of view.
const SHOW_NEW_ROWS = { disabled: true };
// As on phones. In a browser FlashList draws twice as far ahead, which slows each opening.
const DRAW_AHEAD_PX = 250;
// The default of 2 takes a render and a synchronous layout for each pair of visible rows.
const INITIAL_BATCH = { initialDrawBatchSize: 16 };

/** A long list as the body of a screen with `scroll={false}`. */
export function ScreenList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }
): ReactNode {
  const padding = useScrollPadding();
  return (
    <FlashList
      CellRendererComponent={ListCell}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SHOW_NEW_ROWS}
      drawDistance={DRAW_AHEAD_PX}
      overrideProps={INITIAL_BATCH}
      contentContainerStyle={padding}
      {...props}
    />
  );
}
