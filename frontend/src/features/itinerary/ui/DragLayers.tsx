import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  useReducedMotion,
  type SharedValue,
} from 'react-native-reanimated';
import { MOTION_MS, RADII, SHADOWS } from '@/shared/theme/tokens';
import { Icon } from '@/shared/ui/Icon';
import { GUTTER } from '@/shared/ui/layout';
import { shiftOf } from '../model/slots';
import type { Drag } from '../model/useStopDrag';
import { StopCard } from './StopCard';

export const DragContext = createContext<Drag | null>(null);

/** Slides a row out of the way of the stop that is being dragged. */
export function ShiftedRow({ index, children }: { index: number; children: ReactNode }): ReactNode {
  const drag = use(DragContext);
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      // No style outside a drag: setting up a transition for each row slows the list's first render.
      style={
        drag && {
          opacity: drag.from === index ? 0 : 1,
          transform: [{ translateY: shiftOf(drag, index) }],
          transitionProperty: 'transform',
          transitionDuration: isMotionReduced ? 0 : MOTION_MS,
        }
      }
    >
      {children}
    </Animated.View>
  );
}

interface DragPreviewProps {
  drag: Drag;
  translationY: SharedValue<number>;
}

/** A copy of the dragged card follows the pointer, because the list may recycle the card itself. */
export function DragPreview({ drag, translationY }: DragPreviewProps): ReactNode {
  const { startTop, lowestTop } = drag;
  const row = drag.rows[drag.from];
  const position = useAnimatedStyle(() => ({
    transform: [
      { translateY: clamp(startTop + translationY.get(), 0, lowestTop) },
      { scale: 1.02 },
    ],
  }));
  if (row?.type !== 'stop') return null;

  const handle = (
    <View className="w-12 items-center justify-center">
      <Icon name="drag-vertical" tone="brand" />
    </View>
  );
  return (
    <Animated.View aria-hidden testID="itinerary-drag-card" style={[styles.preview, position]}>
      <StopCard
        item={row.item}
        timing={row.timing}
        showsDate={row.day.date === null}
        handle={handle}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  preview: {
    ...SHADOWS.floating,
    position: 'absolute',
    top: 0,
    left: GUTTER,
    right: GUTTER,
    borderRadius: RADII.card,
    pointerEvents: 'none',
  },
});
