import { lodgingForNight } from '@dayfarer/core/trips';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DocumentChips } from '@/features/attachments/ui/DocumentChips';
import { PhotoStrip } from '@/features/attachments/ui/PhotoStrip';
import type { FileControls } from '@/features/attachments/ui/useFileSheets';
import type { Day } from '@/features/itinerary/model/rows';
import {
  newLodgingValues,
  type LodgingEntry,
  type TypedLodging,
} from '@/features/lodging/model/lodgingForm';
import { getSectionLodgings } from '@/features/lodging/model/sectionLodgings';
import { NightCard } from '@/features/lodging/ui/NightCard';
import { listNightsToBook } from '@/shared/lodging/nightsToBook';
import { usePlans, useWorkspace } from '@/shared/sync';
import { Chip } from '@/shared/ui/Chip';
import { ChipRow } from '@/shared/ui/ChipRow';
import type { TripTabProps } from './tripTabProps';

interface DayFooterProps extends Omit<TripTabProps, 'date'> {
  day: Day;
  files: FileControls;
  onAddStop: () => void;
  onOpenLodging: (lodging: LodgingEntry | TypedLodging) => void;
}

/** What follows a day's stops. The list recycles it, so it keeps no state. */
export function DayFooter(props: DayFooterProps): ReactNode {
  const { trip, canEdit, day, files, onAddStop, onOpenLodging } = props;
  const { date, title } = day;
  const workspace = useWorkspace();
  const lodgings = usePlans((plans) => plans.inTrip('lodging', trip.id));
  const shown = getSectionLodgings(date, trip, lodgings);
  const lacksLodging = date !== null && date < trip.endDate && !lodgingForNight(lodgings, date);

  return (
    <View testID="itinerary-day-foot">
      {shown.map((lodging) => (
        <NightCard
          key={lodging.id}
          lodging={lodging}
          date={date}
          onPress={canEdit ? () => onOpenLodging(lodging) : undefined}
        />
      ))}
      <ChipRow className="pt-0.5">
        {canEdit && (
          <Chip
            label="Add stop"
            aria-label={`Add stop to ${title}`}
            icon="plus"
            onPress={onAddStop}
          />
        )}
        {canEdit && date && (
          <Chip
            label="Attach"
            aria-label={`Attach to ${title}`}
            icon="paperclip"
            onPress={() => files.attachTo(date)}
          />
        )}
        {canEdit && lacksLodging && (
          <Chip
            label="Lodging"
            aria-label={`Add lodging to ${title}`}
            icon="bed-outline"
            onPress={() =>
              onOpenLodging(newLodgingValues(trip, listNightsToBook(workspace.plans(), trip), date))
            }
          />
        )}
        <DocumentChips trip={trip} date={date} onOpen={files.open} />
      </ChipRow>
      <PhotoStrip trip={trip} date={date} onOpen={files.open} className="pt-2.5" />
    </View>
  );
}
