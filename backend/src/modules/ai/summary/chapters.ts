import { addDays, dayCount, daysBetween, isWithin, type DateRange } from '@dayfarer/core/dates';
import { compareText } from '@dayfarer/core/text';
import { phaseOf, staysOf } from '@dayfarer/core/trips';
import { excerptOf } from '../excerpt';
import { sortByDescending } from '../lists';
import { listOf } from '../words';
import type { TripSnapshot } from '../tripSnapshot';
import { describePlan } from './describePlan';
import { formatMonthDay, spanText, spellOutCount, type Sentences } from './wording';

/** A stretch of the trip that gets a paragraph of its own. */
interface Chapter extends DateRange {
  /** "Kyoto", or "The first half". Null when it is the whole trip. */
  subject: string | null;
  isPlace: boolean;
}

const MAX_CHAPTERS = 4;
/** A longer stay in one place is told in two halves. */
const MAX_DAYS_A_CHAPTER = 7;
const MOST = { lodgings: 3, rides: 2, quotes: 2 };
const QUOTE_LENGTH = 220;

export function chapters(snapshot: TripSnapshot): Sentences[] {
  return chaptersOf(snapshot).map((chapter, index, all) => {
    const isOver = phaseOf(chapter, snapshot.today) === 'past';
    const body = [
      ridesSentence(snapshot, chapter, isOver),
      lodgingSentence(snapshot, chapter, isOver),
      ...describePlan(snapshot, chapter, isOver),
      ...quotes(snapshot, chapter),
    ];
    return body.some(Boolean) ? [lead(chapter, index, all.length, isOver), ...body] : [];
  });
}

function chaptersOf({ trip, destinations }: TripSnapshot): Chapter[] {
  const stays = staysOf(trip, destinations);
  if (stays.length <= 1) return chaptersOfOneStay(trip);
  const staysEach = Math.ceil(stays.length / MAX_CHAPTERS);
  return stays.flatMap(({ startDate, endDate }, index) => {
    if (index % staysEach !== 0) return [];
    const group = stays.slice(index, index + staysEach);
    const subject = listOf(group.map(({ destination }) => destination.name));
    return { startDate, endDate: group.at(-1)?.endDate ?? endDate, subject, isPlace: true };
  });
}

function chaptersOfOneStay({ startDate, endDate }: DateRange): Chapter[] {
  const days = dayCount({ startDate, endDate });
  if (days <= MAX_DAYS_A_CHAPTER) return [{ startDate, endDate, subject: null, isPlace: false }];
  const middle = addDays(startDate, Math.ceil(days / 2));
  return [
    { startDate, endDate: addDays(middle, -1), subject: 'The first half', isPlace: false },
    { startDate: middle, endDate, subject: 'The second half', isPlace: false },
  ];
}

function lead(chapter: Chapter, index: number, count: number, isOver: boolean): string | null {
  const { subject, isPlace } = chapter;
  const span = spanText(chapter);
  const comes = isOver ? 'came' : 'comes';
  if (subject === null) return null;
  if (!isPlace) return `${subject} ${isOver ? 'ran' : 'runs'} ${span}.`;
  if (index === 0) return `It ${isOver ? 'began' : 'begins'} in ${subject}, ${span}.`;
  if (index === count - 1) return `It ${isOver ? 'ended' : 'ends'} in ${subject}, ${span}.`;
  return `${index % 2 === 1 ? 'Next' : 'After that'} ${comes} the stay in ${subject}, ${span}.`;
}

function ridesSentence(
  { itineraryItems }: TripSnapshot,
  chapter: Chapter,
  isOver: boolean
): string | null {
  const rides = itineraryItems
    .filter(
      ({ ride, dayDate, fromName, toName }) =>
        ride && fromName && toName && isWithin(dayDate, chapter)
    )
    .sort((a, b) => compareText(`${a.dayDate} ${a.time} ${a.id}`, `${b.dayDate} ${b.time} ${b.id}`))
    .map(
      ({ ride, fromName, toName }) =>
        `a ${ride === 'other' ? 'ride' : ride} from ${fromName} to ${toName}`
    );
  if (rides.length === 0) return null;
  return `The bookings ${isOver ? 'included' : 'include'} ${listOf(rides, MOST.rides)}.`;
}

function lodgingSentence(
  { lodgings, trip }: TripSnapshot,
  chapter: Chapter,
  isOver: boolean
): string | null {
  const bookings = lodgings
    .filter(({ checkIn, checkOut }) => {
      const firstNight = checkIn < trip.startDate ? trip.startDate : checkIn;
      return firstNight < checkOut && isWithin(firstNight, chapter);
    })
    .sort((a, b) => compareText(a.checkIn, b.checkIn) || compareText(a.id, b.id))
    .map(
      ({ name, checkIn, checkOut }) =>
        `${spellOutCount(daysBetween(checkIn, checkOut), 'night')} at ${name}`
    );
  if (bookings.length === 0) return null;
  return `The stay ${isOver ? 'included' : 'includes'} ${listOf(bookings, MOST.lodgings)}.`;
}

/** The days that were written about at most length, in the writer's own words. */
function quotes({ journalEntries }: TripSnapshot, chapter: Chapter): string[] {
  const entries = journalEntries
    .flatMap(({ dayDate, text, isAiSummary }) =>
      dayDate && isWithin(dayDate, chapter) && !isAiSummary && text.trim() ? { dayDate, text } : []
    )
    .sort((a, b) => compareText(a.dayDate, b.dayDate));
  const longest = sortByDescending(entries, ({ text }) => text.length).slice(0, MOST.quotes);
  return entries
    .filter((entry) => longest.includes(entry))
    .map(({ dayDate, text }, index) => {
      const source =
        index === 0
          ? `From the journal on ${formatMonthDay(dayDate)}`
          : `And on ${formatMonthDay(dayDate)}`;
      const excerpt = excerptOf(text, QUOTE_LENGTH);
      return `${source}: “${excerpt}”${/[\p{Sentence_Terminal}…]$/u.test(excerpt) ? '' : '.'}`;
    });
}
