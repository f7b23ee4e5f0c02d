import { randomUUID } from 'node:crypto';
import type { CalendarDate, ClockTime } from '@dayfarer/core/dates';
import { XP } from '@dayfarer/core/progress';
import {
  journalDayId,
  type Expense,
  type NewFields,
  type TripPartKind,
} from '@dayfarer/core/records';
import type { Sample } from './sample';

const HOME_CURRENCY = 'EUR';

interface Outline extends Pick<NewFields<'trip'>, 'name' | 'budget' | 'colorIndex'> {
  startsInDays: number;
  days: number;
}

type Stop = [time: ClockTime, title: string, lat: number, lng: number, note?: string];
type Spending = [day: number, note: string, amount: string, category: Expense['category']];

/** Adds a sample trip and what is in it. Day 1 is its first. */
export class SampleTrip {
  private readonly id: string;
  private readonly startsInDays: number;

  constructor(
    private readonly sample: Sample,
    { startsInDays, days, ...fields }: Outline
  ) {
    this.startsInDays = startsInDays;
    this.id = sample.add('trip', {
      ...fields,
      startDate: this.day(1),
      endDate: this.day(days),
      currency: HOME_CURRENCY,
      homeCurrency: HOME_CURRENCY,
    });
  }

  day(number: number): CalendarDate {
    return this.sample.date(this.startsInDays + number - 1);
  }

  add<K extends TripPartKind>(kind: K, fields: NewFields<K>, id?: string): string {
    return this.sample.add(kind, fields, { id, tripId: this.id });
  }

  plan(day: number, stops: Stop[]): void {
    for (const [time, title, lat, lng, note] of stops) {
      this.add('itineraryItem', { dayDate: this.day(day), time, title, lat, lng, note });
    }
  }

  /** Each list holds quantities by name. */
  pack(category: string, packed: Record<string, number>, left: Record<string, number> = {}): void {
    for (const [name, qty] of Object.entries({ ...packed, ...left })) {
      this.add('packingItem', { name, category, qty, packed: name in packed });
    }
  }

  spend(common: Partial<NewFields<'expense'>>, spendings: Spending[]): void {
    const atHome = { currency: HOME_CURRENCY, rateToHome: '1', rateHomeCurrency: HOME_CURRENCY };
    const fields = { ...atHome, payerId: this.sample.userId, ...common };
    for (const [day, note, amount, category] of spendings) {
      this.add('expense', { ...fields, date: this.day(day), note, amount, category });
    }
  }

  write(day: number, text: string): void {
    const dayDate = this.day(day);
    this.add(
      'journalEntry',
      { dayDate, text, textId: randomUUID() },
      journalDayId(this.id, dayDate)
    );
  }

  toDo(title: string, daysBeforeTrip: number, { done = false } = {}): void {
    const dueInDays = this.startsInDays - daysBeforeTrip;
    this.sample.add('task', {
      title,
      forTripId: this.id,
      daysBeforeTrip,
      dueDate: this.sample.date(dueInDays),
      ...(done && this.sample.tick(dueInDays, '18:00', XP.task)),
    });
  }
}
