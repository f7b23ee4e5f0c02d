import type { CalendarDate } from '@dayfarer/core/dates';
import { countOf } from '@dayfarer/core/text';
import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { memo, useCallback, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { DayHeading } from '@/shared/ui/DayHeading';
import { ScreenList } from '@/shared/ui/ScreenList';
import type { Day, ItineraryRow } from '../model/rows';
import { useDayInView } from '../model/useDayInView';
import type { Itinerary } from '../model/useItinerary';
import { useStopDrag } from '../model/useStopDrag';
import { DayChips } from './DayChips';
import { subtitleOf } from './dayLabels';
import { DragPreview, DragContext, ShiftedRow } from './DragLayers';
import { StopRow, type StopControls } from './StopRow';

interface ItineraryListProps {
  itinerary: Itinerary;
  today: CalendarDate;
  /** The day that the list opens at. */
  firstDate: Day['date'];
  /** Null on a trip that cannot be edited. */
  controls: StopControls | null;
  /** Scrolls away above the first day. */
  header?: ReactElement | null;
  renderDayFooter: (day: Day) => ReactNode;
}

const DRAW_AHEAD_PX = 200;

const keyOf = (row: ItineraryRow): string => row.key;
const typeOf = (row: ItineraryRow): string => row.type;

export const ItineraryList = memo(function ItineraryList(props: ItineraryListProps): ReactNode {
  const { itinerary, today, firstDate, controls, header, renderDayFooter } = props;
  const { days, rows, actions } = itinerary;
  const listRef = useRef<FlashListRef<ItineraryRow>>(null);
  const [firstIndex] = useState(() => rows.findIndex((row) => row.day.date === firstDate));
  const dayInView = useDayInView(listRef, firstDate);
  // Changing the trip's dates can remove the selected day.
  const selectedDate = days.some(({ date }) => date === dayInView.date)
    ? dayInView.date
    : firstDate;
  const { drag, dragHandlers, translationY } = useStopDrag({ rows, listRef, onDrop: actions.move });

  const renderRow = useCallback<ListRenderItem<ItineraryRow>>(
    ({ item: row, index }) => (
      <ShiftedRow index={index}>
        {row.type === 'heading' && (
          <DayHeading
            title={row.day.title}
            subtitle={subtitleOf(row.day)}
            detail={row.stopCount > 0 ? countOf(row.stopCount, 'stop') : 'No stops'}
          />
        )}
        {row.type === 'stop' && (
          <StopRow
            item={row.item}
            timing={row.timing}
            kmToNext={row.kmToNext}
            isUnscheduled={row.day.date === null}
            dragHandlers={dragHandlers}
            controls={controls}
          />
        )}
        {row.type === 'foot' && renderDayFooter(row.day)}
      </ShiftedRow>
    ),
    [controls, dragHandlers, renderDayFooter]
  );

  return (
    <>
      <DayChips days={days} today={today} chosen={selectedDate} onChoose={dayInView.jumpTo} />
      <View className="flex-1">
        <DragContext value={drag}>
          <ScreenList
            ref={listRef}
            testID="itinerary-trip-list"
            data={drag?.rows ?? rows}
            drawDistance={DRAW_AHEAD_PX}
            keyExtractor={keyOf}
            getItemType={typeOf}
            renderItem={renderRow}
            initialIndex={firstIndex}
            ListHeaderComponent={header}
            onScroll={dayInView.onScroll}
          />
        </DragContext>
        {drag && <DragPreview drag={drag} translationY={translationY} />}
      </View>
    </>
  );
});
