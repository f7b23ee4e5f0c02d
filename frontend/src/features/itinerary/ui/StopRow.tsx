import type { ItineraryItem } from '@dayfarer/core/records';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { StopConnector } from '@/shared/ui/StopConnector';
import type { Timing } from '../model/rows';
import type { DragHandlers } from '../model/useStopDrag';
import { StopCard } from './StopCard';
import { StopHandle } from './StopHandle';

export interface StopControls {
  onEdit: (item: ItineraryItem) => void;
  onMenu: (item: ItineraryItem) => void;
}

interface StopRowProps {
  item: ItineraryItem;
  timing: Timing;
  kmToNext: number | null;
  isUnscheduled: boolean;
  dragHandlers: DragHandlers;
  /** Null on a trip that cannot be edited. */
  controls: StopControls | null;
}

export const StopRow = memo(function StopRow(props: StopRowProps): ReactNode {
  const { item, timing, kmToNext, isUnscheduled, dragHandlers, controls } = props;
  return (
    <View testID="itinerary-day-stop" className={kmToNext === null ? 'pb-2' : undefined}>
      <StopCard
        item={item}
        timing={timing}
        showsDate={isUnscheduled}
        onPress={controls ? () => controls.onEdit(item) : undefined}
        handle={
          controls && (
            <StopHandle
              item={item}
              dragHandlers={dragHandlers}
              onPress={() => controls.onMenu(item)}
            />
          )
        }
      />
      {kmToNext !== null && <StopConnector km={kmToNext} />}
    </View>
  );
});
