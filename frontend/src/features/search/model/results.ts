import type { CalendarDate } from '@dayfarer/core/dates';
import { formatDateRange, formatRelativeDate } from '@/shared/format/dates';
import { joinFacts } from '@/shared/format/joinFacts';
import { formatAmount } from '@/shared/format/money';
import type { StackRoutes } from '@/shared/navigation/routes';
import type { Plans } from '@/shared/sync';
import { highlight, mentions, type Span } from './highlight';
import { searchIndex, type Found, type Search } from './search';
import type { SearchIndex } from './SearchIndex';
import { SOURCES, type Searchable, type SearchKind } from './sources';

export type ResultTarget =
  { name: 'Task'; params: StackRoutes['Task'] } | { name: 'Trip'; params: StackRoutes['Trip'] };

export interface Result {
  key: string;
  title: Span[];
  /** The text around a word that is not in the title. */
  excerpt: Span[] | null;
  /** Where and when it is, such as "Spring in Kyoto · Fri, Apr 16". */
  context: string;
  isDone: boolean;
  target: ResultTarget;
}

export interface ResultGroup {
  kind: SearchKind;
  results: Result[];
  /** Of all matches, shown or not. */
  count: number;
}

interface ResultLocation {
  target: ResultTarget;
  /** For a record with no title of its own. */
  title?: string;
  within?: string;
  date?: CalendarDate | null;
  detail?: string;
}

type Locator<Item> = (item: Item, plans: Plans, today: CalendarDate) => ResultLocation;

function onTrip(plans: Plans, params: StackRoutes['Trip']): ResultLocation {
  return {
    target: { name: 'Trip', params },
    within: plans.find('trip', { id: params.tripId })?.name,
  };
}

const LOCATORS: { [K in SearchKind]: Locator<Searchable[K]> } = {
  trip: (trip, _, today) => ({
    target: { name: 'Trip', params: { tripId: trip.id } },
    detail: formatDateRange(trip, today),
  }),
  task: (task) => ({
    target: { name: 'Task', params: { taskId: task.id } },
    within: task.dueDate ? undefined : 'Anytime',
    date: task.dueDate,
    detail: task.routineId ? 'Routine' : undefined,
  }),
  subtask: ({ taskId }, plans) => ({
    target: { name: 'Task', params: { taskId } },
    within: plans.find('task', { id: taskId })?.title,
  }),
  itineraryItem: ({ tripId, dayDate }, plans) => ({
    ...onTrip(plans, { tripId, tab: 'itinerary', date: dayDate ?? undefined }),
    date: dayDate,
  }),
  lodging: ({ tripId, checkIn, checkOut }, plans, today) => ({
    ...onTrip(plans, { tripId, tab: 'itinerary', date: checkIn }),
    detail: formatDateRange({ startDate: checkIn, endDate: checkOut }, today),
  }),
  packingItem: ({ tripId }, plans) => onTrip(plans, { tripId, tab: 'packing' }),
  expense: ({ tripId, date, amount, currency }, plans) => ({
    ...onTrip(plans, { tripId, tab: 'expenses', date }),
    date,
    detail: formatAmount(amount, currency),
  }),
  journalEntry: ({ tripId, dayDate }, plans, today) => ({
    ...onTrip(plans, { tripId, tab: 'journal', date: dayDate ?? undefined }),
    title: dayDate ? formatRelativeDate(dayDate, today) : 'Trip summary',
  }),
};

export function resultsFor(index: SearchIndex, search: Search): ResultGroup[] {
  return searchIndex(index, search).map((found) => ({
    kind: found.kind,
    count: found.count,
    results: describe(found, index, search),
  }));
}

function describe<K extends SearchKind>(
  { kind, items }: Found<K>,
  { plans, today }: SearchIndex,
  { words }: Search
): Result[] {
  return items.map((item) => {
    const { target, title: heading, within, date, detail } = LOCATORS[kind](item, plans, today);
    const title = SOURCES[kind].title(item);
    const elsewhere = words.filter((word) => !mentions(title, word));
    const details = SOURCES[kind].details?.(item) ?? [];
    const matching = details.filter((text) => elsewhere.some((word) => mentions(text ?? '', word)));
    return {
      key: `${'tripId' in item ? item.tripId : kind}/${item.id}`,
      title: heading ? highlight(heading, []) : highlight(title, words),
      excerpt: matching.length > 0 ? highlight(joinFacts(matching), elsewhere) : null,
      context: joinFacts([within, date && formatRelativeDate(date, today), detail]),
      isDone: 'done' in item && item.done,
      target,
    };
  });
}
