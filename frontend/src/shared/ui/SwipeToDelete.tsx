import { useCallback, useMemo, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from './Icon';
import { SwipeGuardContext } from './swipeGuard';

const DELETE_AFTER_PX = 72;

interface SwipeToDeleteProps {
  /** The record's id, so that a recycled row never inherits a swipe. */
  id: string;
  onDelete: () => void;
  disabled?: boolean;
  children: ReactNode;
}

/** Deletes on a swipe to the left. Offer Undo, and a button elsewhere that does the same. */
export function SwipeToDelete({ id, disabled, ...props }: SwipeToDeleteProps): ReactNode {
  return disabled ? props.children : <SwipeRow key={id} {...props} />;
}

function SwipeRow({ onDelete, children }: Omit<SwipeToDeleteProps, 'id'>): ReactNode {
  const row = useRef<SwipeableMethods>(null);
  const swiping = useRef(false);
  const isSwiping = useCallback(() => swiping.current, []);
  // New handlers would make the library build its gestures again on every redraw of the row.
  const handlers = useMemo(
    () => ({
      onSwipeableOpenStartDrag: () => (swiping.current = true),
      // The click that ends a mouse swipe arrives after this call.
      onSwipeableWillClose: () => setTimeout(() => (swiping.current = false)),
      onSwipeableWillOpen() {
        row.current?.close();
        onDelete();
      },
    }),
    [onDelete]
  );

  return (
    <Swipeable
      ref={row}
      rightThreshold={DELETE_AFTER_PX}
      overshootRight={false}
      renderRightActions={renderBin}
      {...handlers}
    >
      <SwipeGuardContext value={isSwiping}>
        <View className="bg-panel">{children}</View>
      </SwipeGuardContext>
    </Swipeable>
  );
}

function renderBin(): ReactNode {
  return (
    <View className="flex-1 items-end justify-center bg-bad-wash pr-6">
      <Icon name="trash-can-outline" tone="bad" />
    </View>
  );
}
