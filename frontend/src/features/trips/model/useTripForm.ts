import type { Trip } from '@dayfarer/core/records';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { deviceCurrency } from '@/shared/money/deviceCurrency';
import { useWorkspace, type Plans } from '@/shared/sync';
import {
  newTripValues,
  tripFormSchema,
  tripValuesOf,
  type OpenedTrip,
  type TripForm,
  type TripValues,
} from './tripForm';
import { freshColorIndex } from './tripList';

interface Opening {
  opened: OpenedTrip | null;
  defaultValues: TripValues;
}

export function useTripForm(trip: Trip | undefined): { form: TripForm; opened: OpenedTrip | null } {
  const { plans } = useWorkspace();
  const [{ opened, defaultValues }] = useState(() => openingOf(trip, plans()));
  const form = useForm({ resolver: zodResolver(tripFormSchema(opened)), defaultValues });
  return { form, opened };
}

function openingOf(trip: Trip | undefined, plans: Plans): Opening {
  if (!trip) {
    const defaultValues = newTripValues(deviceCurrency, freshColorIndex(plans.trips()));
    return { opened: null, defaultValues };
  }
  const prices = [...plans.inTrip('expense', trip.id), ...plans.inTrip('settlement', trip.id)];
  return { opened: { trip, prices }, defaultValues: tripValuesOf(trip) };
}
