import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION_MS } from '@/shared/theme/tokens';
import { Icon } from './Icon';
import { SwipeGuardContext } from './swipeGuard';

const ACTIVATION_DISTANCE_PX = 10;
const DELETE_DISTANCE_PX = 72;
/** A release is projected this far ahead at its velocity, so that a short fling also deletes. */
const PROJECTION_SECONDS = 0.05;

interface SwipeToDeleteProps {
  /** The record's id. A swipe is ignored if the row is recycled for another id before it ends. */
  id: string;
  onDelete: () => void;
  disabled?: boolean;
  children: ReactNode;
}

/** Deletes on a swipe to the left. Offer Undo, and a button elsewhere that does the same. */
export function SwipeToDelete({ disabled, ...props }: SwipeToDeleteProps): ReactNode {
  return disabled ? props.children : <SwipeRow {...props} />;
}

// `ReanimatedSwipeable` mounts two gestures and six animated views per row, and cannot be recycled.
function SwipeRow({ id, onDelete, children }: SwipeToDeleteProps): ReactNode {
  const [isSwiping, setIsSwiping] = useState(false);
  const offset = useSharedValue(0);
  const startId = useSharedValue(id);
  const position = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const pan = useMemo(() => {
    function finishSwipe(shouldDelete: boolean): void {
      // The click that ends a mouse swipe is dispatched after this call.
      setTimeout(() => setIsSwiping(false), MOTION_MS);
      if (shouldDelete) onDelete();
    }
    return Gesture.Pan()
      .withTestId('swipe-to-delete')
      .activeOffsetX([-ACTIVATION_DISTANCE_PX, ACTIVATION_DISTANCE_PX])
      .onStart(() => {
        startId.set(id);
        scheduleOnRN(setIsSwiping, true);
      })
      .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
      .onEnd(({ translationX, velocityX }, isReleased) => {
        const distance = -(translationX + velocityX * PROJECTION_SECONDS);
        const shouldDelete = isReleased && startId.get() === id && distance > DELETE_DISTANCE_PX;
        offset.set(shouldDelete ? 0 : withTiming(0, { duration: MOTION_MS }));
        scheduleOnRN(finishSwipe, shouldDelete);
      });
  }, [id, offset, onDelete, startId]);

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} className="overflow-hidden">
        {isSwiping && (
          <View className="absolute inset-0 items-end justify-center bg-bad-wash pr-6">
            <Icon name="trash-can-outline" tone="bad" />
          </View>
        )}
        <Animated.View style={position}>
          <SwipeGuardContext value={isSwiping}>
            <View className="bg-panel">{children}</View>
          </SwipeGuardContext>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
