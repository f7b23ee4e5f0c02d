import type { CalendarDate } from '@dayfarer/core/dates';
import type { TickDays } from '@dayfarer/core/progress';
import type {
  Account,
  Entity,
  Kind,
  Ref,
  Routine,
  Subtask,
  Task,
  Trip,
  TripPartKind,
} from '@dayfarer/core/records';
import type { Address } from '../localRecord';
import { LIST, type RecordIndex } from './RecordIndex';
import type { TickTotals } from './TickTotals';

/**
 * Everything that an account has planned, as the user sees it. Lists are unsorted and leave out
 * deleted records. Each call is cheap, and returns the same value until that value changes.
 */
export interface Plans {
  account: Account;
  /** False on a new device, until its first pull has ended. */
  hasPulled: boolean;
  /** False for a moment after a start, while old months and past trips' contents are read. */
  hasHistory: boolean;
  /** Until this is true, shortly after the first paint, `tickDays` has only the recent days. */
  hasTickTotals: boolean;
  find<K extends Kind>(kind: K, ref: Ref<K>): Entity<K> | undefined;
  findEvenIfDeleted<K extends Kind>(kind: K, ref: Ref<K>): Entity<K> | undefined;
  /** True for a deleted record too. */
  everExisted<K extends Kind>(kind: K, ref: Ref<K>): boolean;
  isOnServer<K extends Kind>(kind: K, ref: Ref<K>): boolean;
  trips(): readonly Trip[];
  inTrip<K extends TripPartKind>(kind: K, tripId: string): readonly Entity<K>[];
  routines(): readonly Routine[];
  /** Unticked, with any date or none, and without routine instances. */
  openTasks(): readonly Task[];
  /** Ticked or not, with routine instances. */
  tasksDueOn(date: CalendarDate): readonly Task[];
  tasksFinishedOn(date: CalendarDate): readonly Task[];
  tasksForTrip(tripId: string): readonly Task[];
  subtasksOf(taskId: string): readonly Subtask[];
  /** Tens of thousands after some years: for search, not for drawing. */
  all<K extends 'task' | 'subtask'>(kind: K): readonly Entity<K>[];
  tickDays(): TickDays;
}

interface Sources extends Pick<Plans, 'account' | 'hasPulled' | 'hasHistory' | 'hasTickTotals'> {
  index: RecordIndex;
  ticks: TickTotals;
  isOnServer(address: Address): boolean;
}

/** While this is false, a missing record may only be one that has not been pulled or loaded yet. */
export function isFullyLoaded({ hasPulled, hasHistory }: Plans): boolean {
  return hasPulled && hasHistory;
}

export function createAddress<K extends Kind>(
  kind: K,
  ref: { id: string; tripId?: string }
): Address & { kind: K } {
  return ref.tripId ? { kind, id: ref.id, tripId: ref.tripId } : { kind, id: ref.id };
}

export function createPlans({ index, ticks, isOnServer, ...facts }: Sources): Plans {
  return {
    ...facts,
    find(kind, ref) {
      const entity = index.get(createAddress(kind, ref));
      return entity && 'deleted' in entity && entity.deleted ? undefined : entity;
    },
    findEvenIfDeleted: (kind, ref) => index.get(createAddress(kind, ref)),
    everExisted: (kind, ref) => index.get(createAddress(kind, ref)) !== undefined,
    isOnServer: (kind, ref) => isOnServer(createAddress(kind, ref)),
    trips: () => index.list('trip', LIST.all),
    inTrip: (kind, tripId) => index.list(kind, LIST.under(tripId)),
    routines: () => index.list('routine', LIST.all),
    openTasks: () => index.list('task', LIST.open),
    tasksDueOn: (date) => index.list('task', LIST.due(date)),
    tasksFinishedOn: (date) => index.list('task', LIST.finished(date)),
    tasksForTrip: (tripId) => index.list('task', LIST.under(tripId)),
    subtasksOf: (taskId) => index.list('subtask', LIST.under(taskId)),
    all: (kind) => index.list(kind, LIST.all),
    tickDays: () => ticks.read(index),
  };
}
