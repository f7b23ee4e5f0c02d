import type { ImportedItem, ImportedLodging } from '@dayfarer/core/api';
import {
  addDays,
  daysBetween,
  minutesOfDay,
  type CalendarDate,
  type ClockTime,
} from '@dayfarer/core/dates';
import { LIMITS } from '@dayfarer/core/limits';
import { derivedId } from '@dayfarer/core/records';
import { foldText } from '@dayfarer/core/text';
import {
  listCheckOutDays,
  parseCheckTitle,
  parseLodgingName,
  parseNightCount,
} from './lodgingText';

const MINUTES_PER_DAY = 24 * 60;
const TYPICAL_CHECK_IN_TIME = '15:00';
const TYPICAL_CHECK_OUT_TIME = '11:00';
const LABEL_ONLY = /^[\p{L} ]{0,25}[.:# ]{0,4}$/u;

interface LodgingExtraction {
  items: ImportedItem[];
  lodgings: ImportedLodging[];
  /** The number of `lodgings` whose real check-out can be one day later. */
  ambiguousCheckOutCount: number;
}

interface Reservation {
  item: ImportedItem;
  name: string;
  checkIn: CalendarDate;
  checkOut: CalendarDate;
  isCheckOutAmbiguous?: boolean;
}

type ReservationDates = Omit<Reservation, 'item' | 'name'>;

/**
 * Finds the lodging reservations among `items`, which must be sorted by start. A lodging record has
 * no time and no note, so an event that has either also remains as a check-in stop.
 */
export function extractLodgings(items: readonly ImportedItem[]): LodgingExtraction {
  const singleEventReservations = new Map(items.map((item) => [item, parseReservation(item)]));
  const candidates = [...singleEventReservations.values(), ...pairCheckEvents(items)];
  // A pair replaces a single event for the same stay, because its dates are never ambiguous.
  const reservationsByStay = new Map(
    candidates
      .filter((reservation) => reservation !== null)
      .map((reservation) => [`${reservation.checkIn} ${foldText(reservation.name)}`, reservation])
  );
  const reservations = [...reservationsByStay.values()];

  return {
    items: items.flatMap((item) => {
      const reservation = singleEventReservations.get(item);
      if (!reservation) return [item];
      return item.time || hasNoteBeyondCode(item) ? [buildCheckInStop(reservation)] : [];
    }),
    lodgings: reservations.map(buildLodging),
    ambiguousCheckOutCount: reservations.filter((each) => each.isCheckOutAmbiguous).length,
  };
}

function parseReservation(item: ImportedItem): Reservation | null {
  if (item.ride || parseCheckTitle(item.title)) return null;
  const dates = item.time ? getTimedDates(item) : getAllDayDates(item);
  if (dates.checkOut <= dates.checkIn) return null;
  const name = parseLodgingName(item, item.time !== null || item.arrivalDate !== null);
  return name ? { item, name, ...dates } : null;
}

function getTimedDates(item: ImportedItem): ReservationDates {
  const { date, minutes } = resolveLocalStart(item, TYPICAL_CHECK_IN_TIME);
  const nightCount = Math.floor((minutes + (item.durationMin ?? 0)) / MINUTES_PER_DAY);
  return { checkIn: date, checkOut: addDays(date, nightCount) };
}

/** Producers disagree on whether an all-day event's last date is the check-out or the last night. */
function getAllDayDates(item: ImportedItem): ReservationDates {
  const { dayDate: checkIn, arrivalDate: lastDate } = item;
  if (!lastDate) return { checkIn, checkOut: addDays(checkIn, 1) };

  const candidates = [lastDate, addDays(lastDate, 1)];
  const nightCount = parseNightCount(item);
  const checkOutDays = listCheckOutDays(item);
  const [checkOut] =
    [
      candidates.filter((date) => checkOutDays.includes(Number(date.slice(-2)))),
      candidates.filter((date) => daysBetween(checkIn, date) === nightCount),
    ].find((matches) => matches.length === 1) ?? [];
  return { checkIn, checkOut: checkOut ?? lastDate, isCheckOutAmbiguous: !checkOut };
}

/** Pairs each "Check-in: NAME" with the next "Check-out: NAME" on a later date. */
function pairCheckEvents(items: readonly ImportedItem[]): Reservation[] {
  const reservations: Reservation[] = [];
  const checkInsByName = new Map<string, ImportedItem>();
  for (const item of items) {
    const parsedTitle = parseCheckTitle(item.title);
    if (!parsedTitle) continue;
    const { isCheckIn, name } = parsedTitle;
    const checkInItem = checkInsByName.get(foldText(name));
    if (isCheckIn) {
      checkInsByName.set(foldText(name), item);
    } else if (checkInItem) {
      checkInsByName.delete(foldText(name));
      const checkIn = resolveLocalStart(checkInItem, TYPICAL_CHECK_IN_TIME).date;
      const checkOut = resolveLocalStart(item, TYPICAL_CHECK_OUT_TIME).date;
      if (checkIn < checkOut) reservations.push({ item: checkInItem, name, checkIn, checkOut });
    }
  }
  return reservations;
}

/** Converts a UTC start with the candidate time zone that puts it closest to `typicalTime`. */
function resolveLocalStart(
  item: ImportedItem,
  typicalTime: ClockTime
): { date: CalendarDate; minutes: number } {
  const getOffset = ({ minutes }: { minutes: number }): number =>
    Math.abs(minutes - minutesOfDay(typicalTime));
  return (item.utcStart?.readings ?? [{ date: item.dayDate, time: item.time ?? typicalTime }])
    .map(({ date, time }) => ({ date, minutes: minutesOfDay(time) }))
    .reduce((closest, start) => (getOffset(start) < getOffset(closest) ? start : closest));
}

function hasNoteBeyondCode({ note, confirmationCode }: ImportedItem): boolean {
  const isCodeOnly =
    confirmationCode !== '' &&
    note.endsWith(confirmationCode) &&
    LABEL_ONLY.test(note.slice(0, -confirmationCode.length));
  return note !== '' && !isCodeOnly;
}

function buildCheckInStop({ item, name }: Reservation): ImportedItem {
  const title = `Check-in: ${name}`;
  return {
    ...item,
    title: title.length <= LIMITS.titleLength ? title : item.title,
    durationMin: null,
    arrivalDate: null,
  };
}

function buildLodging({ item, name, checkIn, checkOut }: Reservation): ImportedLodging {
  return {
    importKey: derivedId('lodging', item.importKey),
    name,
    address: item.placeName ?? '',
    checkIn,
    checkOut,
    confirmationCode: item.confirmationCode,
  };
}
