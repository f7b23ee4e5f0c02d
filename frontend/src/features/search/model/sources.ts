import type { CalendarDate } from '@dayfarer/core/dates';
import type { Entity, Trip, TripPartKind } from '@dayfarer/core/records';
import { CATEGORY_LABELS, expenseTitle } from '@/shared/money/expenseLabels';
import type { Plans } from '@/shared/sync';

export interface Searchable {
  trip: Trip & { placeNames: string };
  task: Entity<'task'>;
  subtask: Entity<'subtask'>;
  itineraryItem: Entity<'itineraryItem'>;
  lodging: Entity<'lodging'>;
  packingItem: Entity<'packingItem'>;
  expense: Entity<'expense'>;
  journalEntry: Entity<'journalEntry'>;
}

export type SearchKind = keyof Searchable;

/** How one kind of record is searched. */
export interface Source<Item> {
  list(plans: Plans): readonly Item[];
  title(item: Item): string;
  /** Its other texts, where a match counts for less than one in the title. */
  details?(item: Item): (string | null)[];
  date(item: Item, plans: Plans): CalendarDate | null;
  /** What is over ranks below what is still to do. */
  isOver?(item: Item, today: CalendarDate): boolean;
  /** Of the items that share a series, only the best match is shown. */
  series?(item: Item): string | null;
  isReachable?(item: Item, plans: Plans): boolean;
}

function inEveryTrip<K extends TripPartKind>(kind: K): (plans: Plans) => Entity<K>[] {
  return (plans) => plans.trips().flatMap((trip) => plans.inTrip(kind, trip.id));
}

/** Equally good matches are shown in this order. */
export const SOURCES: { [K in SearchKind]: Source<Searchable[K]> } = {
  trip: {
    list: (plans) =>
      plans.trips().map((trip) => {
        const names = plans.inTrip('destination', trip.id).map(({ name }) => name);
        return { ...trip, placeNames: names.join(', ') };
      }),
    title: (trip) => trip.name,
    details: (trip) => [trip.placeNames],
    date: (trip) => trip.endDate,
  },
  task: {
    list: (plans) => plans.all('task'),
    title: (task) => task.title,
    details: (task) => [task.notes],
    date: (task) => task.dueDate,
    isOver: (task, today) => task.done || (task.routineId !== null && task.dueDate !== today),
    series: (task) => (task.notes ? null : task.routineId),
  },
  subtask: {
    list: (plans) => plans.all('subtask'),
    title: (subtask) => subtask.title,
    date: (subtask) => subtask.doneAt?.slice(0, 10) ?? null,
    isOver: (subtask) => subtask.done,
    isReachable: (subtask, plans) => plans.find('task', { id: subtask.taskId }) !== undefined,
  },
  itineraryItem: {
    list: inEveryTrip('itineraryItem'),
    title: (item) => item.title,
    details: (item) => [
      item.placeName,
      item.fromName,
      item.toName,
      item.confirmationCode,
      item.note,
    ],
    date: (item) => item.dayDate,
  },
  lodging: {
    list: inEveryTrip('lodging'),
    title: (lodging) => lodging.name,
    details: (lodging) => [lodging.address, lodging.confirmationCode],
    date: (lodging) => lodging.checkOut,
  },
  packingItem: {
    list: inEveryTrip('packingItem'),
    title: (item) => item.name,
    details: (item) => [item.category],
    date: (item, plans) => plans.find('trip', { id: item.tripId })?.endDate ?? null,
  },
  expense: {
    list: inEveryTrip('expense'),
    title: expenseTitle,
    details: (expense) => [CATEGORY_LABELS[expense.category]],
    date: (expense) => expense.date,
  },
  journalEntry: {
    list: inEveryTrip('journalEntry'),
    title: () => '',
    details: (entry) => [entry.text, ...entry.otherTexts.map(({ text }) => text)],
    date: (entry) => entry.dayDate,
  },
};

export const SEARCH_KINDS = Object.keys(SOURCES) as SearchKind[];
