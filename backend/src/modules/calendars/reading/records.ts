import type { ImportedItem, ImportedLodging, UtcTime } from '@dayfarer/core/api';
import { addDays, type CalendarDate, type ClockTime } from '@dayfarer/core/dates';
import { derivedId, KINDS } from '@dayfarer/core/records';
import { DAY_MS } from '../../../common/time';
import { sha256 } from '../../../common/hash';
import { recordIdIn } from '../ownEvents';
import { wellKnownTownIn } from '../towns';
import { dateOf, timeOf, UTC, wallTimeAt } from '../zones';
import type { Contents } from './contents';
import type { Occurrence } from './occurrences';
import { minutesBetween, type EventTime, type ZoneLookup } from './times';

/** The zones that UTC times are read in. An item's own fields hold the reading in `tz`. */
export interface Clocks {
  tz: string;
  otherZones: readonly string[];
  zoneNamed: ZoneLookup;
}

interface LocalTime {
  date: CalendarDate;
  time: ClockTime | null;
  tz: string | null;
  utc: UtcTime | null;
}

type Ending = Pick<
  ImportedItem,
  'durationMin' | 'arrivalDate' | 'arrivalTime' | 'arrivalTz' | 'utcArrival'
>;

const NO_ENDING: Ending = {
  durationMin: null,
  arrivalDate: null,
  arrivalTime: null,
  arrivalTz: null,
  utcArrival: null,
};

export function itemFor(occurrence: Occurrence, contents: Contents, clocks: Clocks): ImportedItem {
  const { title, placeName, note, lat, lng, booking, extras } = contents;
  const airport = booking.ride === 'flight' ? booking.fromName : null;
  const start = localTimeOf(occurrence.start, { tz: extras?.tz, airport }, clocks);
  return {
    importKey: importKeyOf(occurrence),
    dayDate: start.date,
    time: start.time,
    title,
    placeName,
    note,
    lat,
    lng,
    ...booking,
    estimatedCost: extras?.estimatedCost ?? null,
    estimatedCurrency: extras?.estimatedCurrency ?? null,
    tz: start.tz,
    utcStart: start.utc,
    ...NO_ENDING,
    ...endingOf(occurrence, start.date, contents, clocks),
  };
}

export function lodgingFor(occurrence: Occurrence, contents: Contents): ImportedLodging {
  return {
    importKey: importKeyOf(occurrence),
    name: contents.title,
    address: contents.address,
    checkIn: dateOf(occurrence.start.wall),
    checkOut: lastDateOf(occurrence),
    confirmationCode: contents.booking.confirmationCode,
  };
}

/** An event that Dayfarer exported is named by the record that it was made from. */
function importKeyOf({ event, instance }: Occurrence): string {
  const recordId = instance === null ? recordIdIn(event.uid) : undefined;
  return recordId ?? derivedId('event', sha256(event.uid), String(instance));
}

/** An all-day event ends on the morning after its last day. */
function lastDateOf({ start, end = start }: Occurrence): CalendarDate {
  return dateOf(Math.max(start.wall, end.wall - DAY_MS));
}

function endingOf(
  occurrence: Occurrence,
  dayDate: CalendarDate,
  { booking, extras }: Contents,
  clocks: Clocks
): Partial<Ending> {
  const { start, end = start } = occurrence;
  const minutes = start.isDate || end.isDate ? 0 : minutesBetween(start, end);
  const durationMin = KINDS.itineraryItem.fields.durationMin.safeParse(minutes).data || null;

  if (extras) {
    const { arrivalDays, arrivalTime, arrivalTz } = extras;
    const arrivalDate = arrivalDays === null ? null : addDays(dayDate, arrivalDays);
    const shown = arrivalTime ? null : durationMin;
    return { arrivalDate, arrivalTime, arrivalTz, durationMin: shown ?? extras.durationMin };
  }
  if (start.isDate) {
    const lastDate = lastDateOf(occurrence);
    return { arrivalDate: lastDate > dayDate ? lastDate : null };
  }
  // Floating times can land before they leave, so only an end that equals the start says nothing.
  if (minutes === 0) return {};
  if (!booking.ride && !changesZone(start, end)) return { durationMin };

  const airport = booking.ride === 'flight' ? booking.toName : null;
  const { date, time, tz, utc } = localTimeOf(end, { airport }, clocks);
  return { arrivalDate: date, arrivalTime: time, arrivalTz: tz, utcArrival: utc };
}

function changesZone(start: EventTime, end: EventTime): boolean {
  const zones = [start.zone, end.zone];
  return start.zone !== end.zone && !zones.includes(null) && !zones.includes(UTC);
}

/** A time with a named zone or none keeps its clock time. */
function localTimeOf(
  { wall, isDate, zone }: EventTime,
  known: { tz?: string | null; airport: string | null },
  { tz, otherZones, zoneNamed }: Clocks
): LocalTime {
  if (zone !== UTC) {
    return {
      date: dateOf(wall),
      time: isDate ? null : timeOf(wall),
      tz: zone?.tz ?? null,
      utc: null,
    };
  }
  const readIn = (name: string): UtcTime['readings'][number] => {
    const there = wallTimeAt(wall, zoneNamed(name) ?? UTC);
    return { tz: name, date: dateOf(there), time: timeOf(there) };
  };
  const ownTz = known.tz && zoneNamed(known.tz)?.tz;
  if (ownTz) return { ...readIn(ownTz), utc: null };

  const town = wellKnownTownIn(known.airport);
  const readings = [...new Set([tz, ...otherZones, town?.tz ?? tz])].map(readIn);
  return { ...readIn(tz), utc: { readings, town: town ? { name: town.name, tz: town.tz } : null } };
}
