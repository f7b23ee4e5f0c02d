import { daysBetween, type CalendarDate } from '@dayfarer/core/dates';
import { hasCoordinates } from '@dayfarer/core/geo';
import type { ItineraryItem, Lodging, Trip } from '@dayfarer/core/records';
import { arrivalDayMark } from '@dayfarer/core/trips';
import { MINUTE_MS } from '../../../common/time';
import type { Property } from '../reading/components';
import { wallTimeOf, type Zone } from '../zones';
import {
  createAllDayProperties,
  createTextProperty,
  createTimeProperties,
  eventFor,
  momentOf,
  type EventComponent,
} from './properties';

export type DatedItem = ItineraryItem & { dayDate: CalendarDate };
type ZoneOf = (tz: string | null) => Zone | null;

/** A calendar has no place for stops with no date, so the trip's own event lists them. */
export function tripEvent(trip: Trip, undated: readonly ItineraryItem[]): EventComponent {
  const titles = undated.map(({ title }) => `• ${title}`);
  const properties = [
    ...createAllDayProperties(trip.startDate, trip.endDate),
    ...createTextProperty('summary', trip.name),
    ...createTextProperty(
      'description',
      titles.length > 0 ? lines(['Unscheduled:', ...titles]) : null
    ),
  ];
  return eventFor(trip, properties, { kind: 'trip' });
}

export function lodgingEvent(lodging: Lodging): EventComponent {
  const { name, address, checkIn, checkOut, confirmationCode } = lodging;
  const properties = [
    ...createAllDayProperties(checkIn, checkOut),
    ...createTextProperty('summary', name),
    ...createTextProperty('location', address),
    ...createTextProperty('description', codeLine(confirmationCode)),
  ];
  return eventFor(lodging, properties, { kind: 'lodging', confirmationCode });
}

export function itemEvent(item: DatedItem, zoneOf: ZoneOf): EventComponent {
  const { ride, fromName, toName, confirmationCode, dayDate, arrivalDate, arrivalTime } = item;
  const preface = lines([...(ride ? rideLines(item) : []), codeLine(confirmationCode)]);
  const properties = [
    ...timesOf(item, zoneOf),
    ...createTextProperty('summary', item.title),
    ...createTextProperty('location', item.placeName ?? fromName),
    ...createTextProperty('description', [preface, item.note].filter(Boolean).join('\n\n')),
  ];
  if (hasCoordinates(item)) properties.push(['geo', {}, 'float', [item.lat, item.lng]]);

  return eventFor(item, properties, {
    kind: 'itineraryItem',
    ride,
    fromName,
    toName,
    confirmationCode,
    tz: item.time && item.tz,
    arrivalTz: arrivalTime && item.arrivalTz,
    arrivalDays: arrivalDate === null ? null : daysBetween(dayDate, arrivalDate),
    arrivalTime,
    durationMin: item.durationMin,
    estimatedCost: item.estimatedCost,
    estimatedCurrency: item.estimatedCurrency,
    preface,
  });
}

function timesOf(item: DatedItem, zoneOf: ZoneOf): Property[] {
  const { dayDate, time, arrivalTime, durationMin } = item;
  const lastDate = item.arrivalDate ?? dayDate;
  if (!time) return createAllDayProperties(dayDate, lastDate);

  const start = momentOf(wallTimeOf(dayDate, time), zoneOf(item.tz));
  const end = arrivalTime
    ? momentOf(wallTimeOf(lastDate, arrivalTime), zoneOf(item.arrivalTz))
    : { ...start, ms: start.ms + (durationMin ?? 0) * MINUTE_MS };
  return createTimeProperties(start, end);
}

/** A calendar app shows times in the reader's zone, and a ticket shows local ones. */
function rideLines(item: ItineraryItem): string[] {
  const line = (label: string, ...facts: (string | null)[]): string =>
    facts.some(Boolean) ? `${label}: ${facts.filter(Boolean).join(', ')}` : '';
  const local = (time: string | null): string | null => time && `${time} local time`;
  return [
    line('Departs', item.fromName, local(item.time)),
    line('Arrives', item.toName, local(item.arrivalTime), arrivalDayMark(item)),
  ];
}

function codeLine(code: string): string {
  return code && `Confirmation code: ${code}`;
}

function lines(texts: readonly string[]): string {
  return texts.filter(Boolean).join('\n');
}
