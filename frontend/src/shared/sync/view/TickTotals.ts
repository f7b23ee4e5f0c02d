import type { CalendarDate } from '@dayfarer/core/dates';
import { addDayTicks, tallyTicks, type DayTicks, type TickDays } from '@dayfarer/core/progress';
import { isSameValue } from '../localRecord';
import { LIST, type RecordIndex } from './RecordIndex';

/** Each day's ticks: counted from the records in memory, plus stored totals for those still to load. */
export class TickTotals {
  private days: TickDays = new Map();
  private readonly outdated = new Set<CalendarDate>();
  private storedTotals = new Map<string, TickDays>();
  private readonly chunkNamesByDate = new Map<CalendarDate, string[]>();

  invalidate(date: CalendarDate): void {
    this.outdated.add(date);
  }

  /** Takes the stored totals of chunks, by chunk name. */
  setStoredTotals(totals: Map<string, TickDays>): void {
    this.storedTotals = totals;
    const days = new Map(this.days);
    for (const [name, chunkDays] of totals) {
      for (const [date, day] of chunkDays) {
        addDayTicks(days, date, day);
        this.chunkNamesByDate.set(date, [...(this.chunkNamesByDate.get(date) ?? []), name]);
      }
    }
    this.days = days;
  }

  retainStoredTotals(unloaded: ReadonlySet<string>): void {
    for (const [name, days] of this.storedTotals) {
      if (unloaded.has(name)) continue;
      this.storedTotals.delete(name);
      for (const date of days.keys()) this.invalidate(date);
    }
  }

  /** The same map until a total changes. */
  read(index: RecordIndex): TickDays {
    let changed: Map<CalendarDate, DayTicks> | undefined;
    for (const date of this.outdated) {
      const day = this.count(date, index);
      if (isSameValue(day, this.days.get(date))) continue;
      changed ??= new Map(this.days);
      if (day) changed.set(date, day);
      else changed.delete(date);
    }
    this.outdated.clear();
    this.days = changed ?? this.days;
    return this.days;
  }

  private count(date: CalendarDate, index: RecordIndex): DayTicks | undefined {
    const list = LIST.ticked(date);
    const days = new Map(tallyTicks(index.list('task', list), index.list('subtask', list)));
    for (const name of this.chunkNamesByDate.get(date) ?? []) {
      const stored = this.storedTotals.get(name)?.get(date);
      if (stored) addDayTicks(days, date, stored);
    }
    return days.get(date);
  }
}
