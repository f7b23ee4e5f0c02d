import { daysBetween, type CalendarDate } from '@dayfarer/core/dates';
import type { Plans } from '@/shared/sync';
import { fold, type Folded } from './matching';
import { SEARCH_KINDS, SOURCES, type Searchable, type SearchKind, type Source } from './sources';

export interface Entry<Item> extends Folded {
  item: Item;
  /** Among equally good matches, the lowest comes first. */
  rank: number;
  series: string | null;
}

const ITEMS_PER_SLICE = 2000;
/** More than the days between any two dates that can be stored. */
const RANK_STEP = 1_000_000;

// A record keeps its identity until it changes, so a new index folds only what has changed.
const foldedRecords = new WeakMap<object, Folded>();

/** All that a query needs to know of the plans at one moment, so that it reads no record. */
export class SearchIndex {
  private readonly entries = new Map<SearchKind, Entry<unknown>[]>();
  private readonly dateRanks = new Map<CalendarDate, number>();
  private readonly slices = this.build();

  constructor(
    readonly plans: Plans,
    readonly today: CalendarDate
  ) {}

  /** Builds the index in short slices, while the user starts to type. Returns a way to stop. */
  buildAhead(): () => void {
    const buildSlice = (): void => {
      if (!this.slices.next().done) timer = setTimeout(buildSlice);
    };
    let timer = setTimeout(buildSlice);
    return () => clearTimeout(timer);
  }

  entriesOf<K extends SearchKind>(kind: K): readonly Entry<Searchable[K]>[] {
    while (!this.slices.next().done);
    return this.entries.get(kind) as Entry<Searchable[K]>[];
  }

  private *build(): Generator<undefined> {
    for (const kind of SEARCH_KINDS) yield* this.buildKind(kind);
  }

  private *buildKind<K extends SearchKind>(kind: K): Generator<undefined> {
    const source = SOURCES[kind];
    const entries: Entry<Searchable[K]>[] = [];
    for (const item of source.list(this.plans)) {
      if (source.isReachable?.(item, this.plans) === false) continue;
      entries.push(this.entryFor(item, source));
      if (entries.length % ITEMS_PER_SLICE === 0) yield;
    }
    this.entries.set(kind, entries);
  }

  private entryFor<Item extends object>(item: Item, source: Source<Item>): Entry<Item> {
    let folded = foldedRecords.get(item);
    if (!folded) {
      folded = fold(source.title(item), source.details?.(item));
      foldedRecords.set(item, folded);
    }
    const dateRank = this.rankOf(source.date(item, this.plans) ?? this.today);
    return {
      item,
      text: folded.text,
      titleLength: folded.titleLength,
      rank: source.isOver?.(item, this.today) ? dateRank + 2 * RANK_STEP : dateRank,
      series: source.series?.(item) ?? null,
    };
  }

  /** What comes soonest ranks first, and then the past from the most recent. */
  private rankOf(date: CalendarDate): number {
    let rank = this.dateRanks.get(date);
    if (rank === undefined) {
      const daysAhead = daysBetween(this.today, date);
      rank = daysAhead >= 0 ? daysAhead : RANK_STEP - daysAhead;
      this.dateRanks.set(date, rank);
    }
    return rank;
  }
}
