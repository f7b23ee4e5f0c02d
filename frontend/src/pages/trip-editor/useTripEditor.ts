import type { Trip } from '@dayfarer/core/records';
import { countOf } from '@dayfarer/core/text';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { FieldErrors } from 'react-hook-form';
import type { DestinationValues } from '@/features/destinations/model/destinations';
import type { LodgingValues } from '@/features/lodging/model/lodgingForm';
import {
  bookingCount,
  datedPlanOf,
  hasMovableParts,
  movePlan,
  planShift,
} from '@/features/trips/model/movePlan';
import type { CheckedTrip, TripValues } from '@/features/trips/model/tripForm';
import { updateTrip } from '@/features/trips/model/updateTrip';
import { useTripForm } from '@/features/trips/model/useTripForm';
import { useServices } from '@/shared/services';
import { useWorkspace } from '@/shared/sync';
import { useLeaveGuard } from '@/shared/ui/useLeaveGuard';
import { useToast } from '@/shared/ui/useToast';
import { useDrafts, type Drafts } from './useDrafts';

interface MoveQuestion {
  days: number;
  bookings: number;
  onAnswer: (movesPlan: boolean) => void;
  onClose: () => void;
}

interface TripEditorState extends ReturnType<typeof useTripForm> {
  destinations: Drafts<DestinationValues>;
  lodgings: Drafts<LodgingValues>;
  moveQuestion: MoveQuestion | null;
  submit: () => void;
  allowLeaving: () => void;
}

export function useTripEditor(trip: Trip | undefined): TripEditorState {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const { plans, write } = workspace;
  const { newId } = useServices();
  const toast = useToast();
  const { form, opened } = useTripForm(trip);
  const destinations = useDrafts<DestinationValues>(
    'destination',
    trip ? plans().inTrip('destination', trip.id) : []
  );
  const lodgings = useDrafts<LodgingValues>(
    'lodging',
    trip ? plans().inTrip('lodging', trip.id) : []
  );
  const [moveQuestion, setMoveQuestion] = useState<MoveQuestion | null>(null);
  const isDirty = form.formState.isDirty || destinations.isDirty || lodgings.isDirty;
  const allowLeaving = useLeaveGuard(isDirty);
  // The screen still takes taps while it slides away.
  const isSaved = useRef(false);

  function saveWithLists(writeTrip: () => string): string {
    const tripId = write.batch(() => {
      const id = writeTrip();
      // After any move, so that a date picked in this editor stays as picked.
      destinations.saveTo(id);
      lodgings.saveTo(id);
      return id;
    });
    isSaved.current = true;
    allowLeaving();
    return tripId;
  }

  function create({ homeChange, ...fields }: CheckedTrip): void {
    const tripId = saveWithLists(() => write.create('trip', fields));
    navigation.dispatch(StackActions.replace('Trip', { tripId }));
  }

  function update(before: Trip, checked: CheckedTrip, planDays: number): void {
    setMoveQuestion(null);
    const plan = datedPlanOf(plans(), before.id);
    saveWithLists(() => {
      updateTrip(workspace, before, checked);
      if (planDays !== 0) movePlan(write, plan, planDays, newId);
      return before.id;
    });
    navigation.goBack();
    const bookings = bookingCount(plan);
    if (bookings > 0 && planShift(before, checked) !== 0) {
      toast(`Trip moved. ${countOf(bookings, 'booking')} stayed on the booked dates.`);
    }
  }

  function save(checked: CheckedTrip): void {
    if (isSaved.current) return;
    if (!opened || !trip) return create(checked);
    const plan = datedPlanOf(plans(), trip.id);
    // From the dates of this moment, because another device may have moved the plan meanwhile.
    const days = planShift(opened.trip, checked) && planShift(trip, checked);
    if (days === 0 || !hasMovableParts(plan)) return update(opened.trip, checked, 0);
    setMoveQuestion({
      days,
      bookings: bookingCount(plan),
      onAnswer: (movesPlan) => update(opened.trip, checked, movesPlan ? days : 0),
      onClose: () => setMoveQuestion(null),
    });
  }

  // A wrong text field takes the focus and so comes into view. A date cannot.
  function pointToDates({ name, startDate, endDate }: FieldErrors<TripValues>): void {
    if (!name && (startDate || endDate)) toast('Check the trip’s dates, at the top.');
  }

  const submit = (): void => void form.handleSubmit(save, pointToDates)();
  return { form, opened, destinations, lodgings, moveQuestion, submit, allowLeaving };
}
