import { isWithin } from '@dayfarer/core/dates';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { BuildWithAi } from '@/features/ai-plan/ui/BuildWithAi';
import { useFileSheets } from '@/features/attachments/ui/useFileSheets';
import { sectionOf, type Day } from '@/features/itinerary/model/rows';
import { ItineraryList } from '@/features/itinerary/ui/ItineraryList';
import type { StopControls } from '@/features/itinerary/ui/StopRow';
import { StopSheets, type OpenStopSheet } from '@/features/itinerary/ui/StopSheets';
import type { LodgingEntry, TypedLodging } from '@/features/lodging/model/lodgingForm';
import { useLodgingActions } from '@/features/lodging/model/useLodgingActions';
import { LodgingSheet } from '@/features/lodging/ui/LodgingSheet';
import { TripTodosRow } from '@/features/tasks/ui/TripTodosRow';
import { useToday } from '@/shared/time/useToday';
import { DayFooter } from './DayFooter';
import { TabFrame } from './TabFrame';
import type { TripTabProps } from './tripTabProps';
import { useVisibleItinerary } from './useVisibleItinerary';

export function ItineraryTab({ trip, canEdit, date }: TripTabProps): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const itinerary = useVisibleItinerary(trip, canEdit);
  const lodgingActions = useLodgingActions(trip.id);
  const [stopSheet, setStopSheet] = useState<OpenStopSheet | null>(null);
  const [lodging, setLodging] = useState<LodgingEntry | TypedLodging | null>(null);
  const { controls: files, sheets: fileSheets } = useFileSheets(trip);
  const usualDate = isWithin(today, trip) ? today : trip.startDate;

  const controls = useMemo<StopControls>(
    () => ({
      onEdit: (item) => setStopSheet({ type: 'edit', item }),
      onMenu: (item) => setStopSheet({ type: 'menu', item }),
    }),
    []
  );

  const todos = useMemo(
    () => (
      <TripTodosRow
        trip={trip}
        onPress={() => navigation.navigate('TripTodos', { tripId: trip.id })}
      />
    ),
    [navigation, trip]
  );

  const renderDayFooter = useCallback(
    (day: Day) => (
      <DayFooter
        trip={trip}
        canEdit={canEdit}
        day={day}
        files={files}
        onAddStop={() => setStopSheet({ type: 'new', date: day.date })}
        onOpenLodging={setLodging}
      />
    ),
    [trip, canEdit, files]
  );

  return (
    <TabFrame footer={canEdit && <BuildWithAi trip={trip} />}>
      <ItineraryList
        itinerary={itinerary}
        today={today}
        firstDate={sectionOf(date ?? usualDate, trip)}
        controls={canEdit ? controls : null}
        header={todos}
        renderDayFooter={renderDayFooter}
      />
      {stopSheet && <StopSheets open={stopSheet} itinerary={itinerary} onChange={setStopSheet} />}
      {lodging && (
        <LodgingSheet opened={lodging} actions={lodgingActions} onClose={() => setLodging(null)} />
      )}
      {fileSheets}
    </TabFrame>
  );
}
