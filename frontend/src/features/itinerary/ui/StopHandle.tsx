import type { ItineraryItem } from '@dayfarer/core/records';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { Icon } from '@/shared/ui/Icon';
import { Touchable } from '@/shared/ui/Touchable';
import type { Grip } from '../model/useStopDrag';

/** Less than a list needs to start scrolling, so that the handle wins. */
const LIFT_AFTER_PX = 4;

interface StopHandleProps {
  item: ItineraryItem;
  grip: Grip;
  onPress: () => void;
}

/** Drags its stop. A tap opens a menu that makes the same moves. */
export function StopHandle({ item, grip, onPress }: StopHandleProps): ReactNode {
  const pan = useMemo(() => dragGesture(grip, item.id), [grip, item.id]);
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false}>
        <Touchable
          aria-label={`Move ${item.title}`}
          testID="itinerary-stop-handle"
          onPress={() => {
            if (!grip.isHeld()) onPress();
          }}
          className="w-12 flex-1 items-center justify-center rounded-card web:cursor-grab"
        >
          <Icon name="drag-vertical" tone="quiet" />
        </Touchable>
      </View>
    </GestureDetector>
  );
}

function dragGesture(grip: Grip, itemId: string): PanGesture {
  return Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(LIFT_AFTER_PX)
    .onBegin(({ absoluteY }) => grip.touch(absoluteY))
    .onStart(() => grip.lift(itemId))
    .onUpdate(({ absoluteY }) => grip.carry(absoluteY))
    .onEnd(({ absoluteY }, isDropped) => grip.release(isDropped ? absoluteY : null));
}
