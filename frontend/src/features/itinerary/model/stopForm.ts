import { daysBetween, type CalendarDate } from '@dayfarer/core/dates';
import { LIMITS } from '@dayfarer/core/limits';
import { KINDS, textSchema, type ItineraryItem } from '@dayfarer/core/records';
import { z } from 'zod';

export type RideKind = NonNullable<ItineraryItem['ride']>;

export const RIDE_NAMES: Record<RideKind, string> = {
  flight: 'Flight',
  train: 'Train',
  other: 'Ride',
};

/** Clocks differ by up to 26 hours, so a short flight can land two dates before it left. */
const MOST_DAYS_GAINED = 2;
const NO_RIDE = {
  fromName: null,
  toName: null,
  arrivalDate: null,
  arrivalDayOffset: null,
  arrivalTime: null,
};
const NO_PLACE = { placeName: null, lat: null, lng: null, durationMin: null };

const { fields } = KINDS.itineraryItem;

const typedSchema = z
  .object(fields)
  .pick({
    ride: true,
    dayDate: true,
    time: true,
    placeName: true,
    lat: true,
    lng: true,
    durationMin: true,
    fromName: true,
    toName: true,
    arrivalDate: true,
    arrivalDayOffset: true,
    arrivalTime: true,
    confirmationCode: true,
    note: true,
  })
  .extend({ title: textSchema(LIMITS.titleLength).trim() });

export type StopValues = z.output<typeof typedSchema>;

export const stopFormSchema = z
  .custom<StopValues>()
  .transform((values): z.input<typeof typedSchema> => normalizeValues(values))
  .pipe(typedSchema.extend({ title: fields.title }))
  .refine(arrivesAfterLeaving, {
    path: ['arrivalDate'],
    error: 'The arrival is days before the departure. Pick a later date.',
  });

export function newStopValues(dayDate: CalendarDate | null): StopValues {
  return typedSchema.parse({ title: '', dayDate });
}

export function stopValuesOf(item: ItineraryItem): StopValues {
  return typedSchema.parse(item);
}

/** Drops the fields of the other kind, but only those that the user typed or switched away from. */
export function withoutHiddenFields(values: StopValues, opened: StopValues): StopValues {
  const hidden = values.ride ? NO_PLACE : NO_RIDE;
  if (!!values.ride !== !!opened.ride) return { ...values, ...hidden };
  const kept = Object.entries(opened).filter(([name]) => name in hidden);
  return { ...values, ...Object.fromEntries(kept) };
}

/** What an item is called when its title is left empty. */
export function impliedTitle(values: Pick<StopValues, 'ride' | 'placeName' | 'toName'>): string {
  if (!values.ride) return values.placeName?.trim() ?? '';
  const to = values.toName?.trim();
  return to ? `${RIDE_NAMES[values.ride]} to ${to}` : '';
}

function normalizeValues(values: StopValues): StopValues {
  return {
    ...values,
    title: values.title.trim() || impliedTitle(values),
    placeName: values.placeName?.trim() || null,
    fromName: values.fromName?.trim() || null,
    toName: values.toName?.trim() || null,
    arrivalDate: values.arrivalDate ?? (values.arrivalTime ? values.dayDate : null),
  };
}

function arrivesAfterLeaving({ ride, dayDate, arrivalDate }: StopValues): boolean {
  if (!ride || !dayDate || !arrivalDate) return true;
  return daysBetween(arrivalDate, dayDate) <= MOST_DAYS_GAINED;
}
