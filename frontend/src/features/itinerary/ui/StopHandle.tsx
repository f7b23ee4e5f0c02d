import type { ItineraryItem } from '@dayfarer/core/records';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { Icon } from '@/shared/ui/Icon';
import { Touchable } from '@/shared/ui/Touchable';
import type { DragHandlers } from '../model/useStopDrag';

/** Less than a list needs to start scrolling, so that the handle wins. */
const DRAG_ACTIVATION_PX = 4;

interface StopHandleProps {
  item: ItineraryItem;
  dragHandlers: DragHandlers;
  onPress: () => void;
}

/** Drags its stop. A tap opens a menu that makes the same moves. */
export function StopHandle({ item, dragHandlers, onPress }: StopHandleProps): ReactNode {
  const pan = useMemo(() => dragGesture(dragHandlers, item.id), [dragHandlers, item.id]);
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false}>
        <Touchable
          aria-label={`Move ${item.title}`}
          testID="itinerary-stop-handle"
          onPress={() => {
            if (!dragHandlers.isDragging()) onPress();
          }}
          className="w-12 flex-1 items-center justify-center rounded-card web:cursor-grab"
        >
          <Icon name="drag-vertical" tone="quiet" />
        </Touchable>
      </View>
    </GestureDetector>
  );
}

function dragGesture(dragHandlers: DragHandlers, itemId: string): PanGesture {
  return Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(DRAG_ACTIVATION_PX)
    .onBegin(({ absoluteY }) => dragHandlers.onTouchDown(absoluteY))
    .onStart(() => dragHandlers.onDragStart(itemId))
    .onUpdate(({ absoluteY }) => dragHandlers.onDragMove(absoluteY))
    .onEnd(({ absoluteY }, isDropped) => dragHandlers.onDragEnd(isDropped ? absoluteY : null));
}
