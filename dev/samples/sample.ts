import { randomUUID } from 'node:crypto';
import type { Change } from '@dayfarer/core/api';
import { addDays, dateAtOffset, type CalendarDate, type ClockTime } from '@dayfarer/core/dates';
import { orderAfter } from '@dayfarer/core/order';
import { tickAt, type Tick } from '@dayfarer/core/progress';
import { definitionOf, type Kind, type NewFields } from '@dayfarer/core/records';
import { MINUTE_MS, utcOffsetIn } from '../../backend/src/common/time';

/** Collects sample records. Days count from today, and lists keep the order of adding. */
export class Sample {
  readonly changes: Change[] = [];
  private readonly utcOffsetMin: number;

  constructor(
    readonly userId: string,
    tz: string,
    private readonly now: Date
  ) {
    this.utcOffsetMin = utcOffsetIn(tz, now);
  }

  date(daysFromToday: number): CalendarDate {
    return addDays(dateAtOffset(this.now.toISOString(), this.utcOffsetMin), daysFromToday);
  }

  tick(daysFromToday: number, time: ClockTime, xp: number): Tick {
    const { utcOffsetMin } = this;
    const at = Date.parse(`${this.date(daysFromToday)}T${time}Z`) - utcOffsetMin * MINUTE_MS;
    const instant = new Date(Math.min(at, this.now.getTime())).toISOString();
    return tickAt({ instant, utcOffsetMin }, xp, new Map());
  }

  add<K extends Kind>(
    kind: K,
    given: NewFields<K>,
    { id = randomUUID(), tripId }: { id?: string; tripId?: string } = {}
  ): string {
    const order = orderAfter([], this.changes.length);
    const values = 'order' in definitionOf(kind).fields ? { order, ...given } : given;
    // The seeding calls `push` directly, so no JSON encoding removes `undefined` values.
    const fields = Object.fromEntries(
      Object.entries(values).filter(([, value]) => value !== undefined)
    );
    this.changes.push({ kind, id, tripId, fields, updatedAt: this.now.toISOString() });
    return id;
  }
}
