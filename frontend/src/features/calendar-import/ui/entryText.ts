import { daysBetween, type CalendarDate } from '@dayfarer/core/dates';
import type { ItineraryItem, Lodging } from '@dayfarer/core/records';
import { countOf } from '@dayfarer/core/text';
import { arrivalDayMark } from '@dayfarer/core/trips';
import { formatDate, formatDateRange } from '@/shared/format/dates';
import { joinFacts } from '@/shared/format/joinFacts';
import { formatDuration, formatTime } from '@/shared/format/times';
import { routeOf } from '@/shared/stops/rides';
import type { ImportEntry, ItemEntry, ItemFields } from '../model/entries';
import type { Endpoint } from '../model/timeZones';

export const IMPORT_TITLE = 'Import calendar';

export function getEntryTitle(entry: ImportEntry): string {
  return entry.kind === 'lodging' ? entry.fields.name : entry.fields.title;
}

export function getEndpointLabel({ fields }: ItemEntry, endpoint: Endpoint): string {
  if (endpoint === 'arrival') return 'Arrives';
  return fields.ride ? 'Leaves' : 'Starts';
}

/** Includes the date for an entry outside the trip, which has no day heading. */
export function formatSchedule(entry: ImportEntry, tripStart: CalendarDate): string {
  if (entry.kind === 'lodging') {
    const nightCount = daysBetween(entry.fields.checkIn, entry.fields.checkOut);
    return joinFacts([formatStayDates(entry.fields, tripStart), countOf(nightCount, 'night')]);
  }
  const { durationMin } = entry.fields;
  return joinFacts([
    entry.isOutsideTrip && formatDate(entry.date, 'shortWithYear'),
    formatTimes(entry.fields),
    !!durationMin && formatDuration(durationMin),
  ]);
}

export function formatDetails({ kind, fields }: ImportEntry): string {
  const location = kind === 'lodging' ? fields.address : (routeOf(fields) ?? fields.placeName);
  return joinFacts([location, fields.confirmationCode && `Code ${fields.confirmationCode}`]);
}

/** Null for an event that the trip does not have yet. */
export function formatRescheduleHint(entry: ImportEntry, tripStart: CalendarDate): string | null {
  if (entry.kind === 'itineraryItem') {
    return entry.existingItem ? formatItemHint(entry.existingItem, entry.fields) : null;
  }
  if (!entry.existingLodging) return null;
  const dates = formatStayDates(entry.existingLodging, tripStart);
  return `Your plan has it for ${dates}. Tick to change the dates.`;
}

function formatStayDates(
  { checkIn, checkOut }: Pick<Lodging, 'checkIn' | 'checkOut'>,
  tripStart: CalendarDate
): string {
  return formatDateRange({ startDate: checkIn, endDate: checkOut }, tripStart);
}

function formatItemHint({ dayDate, time }: ItineraryItem, fields: ItemFields): string {
  if (!dayDate) return 'Your plan has it unscheduled. Tick to move it.';
  if (dayDate === fields.dayDate && time === fields.time) {
    return 'Your plan has it without this arrival time. Tick to update it.';
  }
  const start = time ? `${formatDate(dayDate)} at ${formatTime(time)}` : formatDate(dayDate);
  return `Your plan has it on ${start}. Tick to move it.`;
}

/** For example "5 events · 2 already in the trip". */
export function formatSummary(entries: readonly ImportEntry[]): string {
  const existingCount = entries.filter(({ status }) => status !== 'new').length;
  const quantity = existingCount === entries.length && existingCount > 1 ? 'all' : existingCount;
  return joinFacts([
    countOf(entries.length, 'event'),
    existingCount > 0 && `${quantity} already in the trip`,
  ]);
}

function formatTimes(fields: ItemFields): string {
  const { dayDate, time, arrivalDate, arrivalTime } = fields;
  if (!time) {
    return arrivalDate && arrivalDate > dayDate ? `Until ${formatDate(arrivalDate)}` : 'All day';
  }
  const range = arrivalTime ? `${formatTime(time)} – ${formatTime(arrivalTime)}` : formatTime(time);
  return [range, arrivalDayMark(fields)].filter(Boolean).join(' ');
}
