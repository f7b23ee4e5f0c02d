import type { CalendarDate } from '@dayfarer/core/dates';
import { KINDS, type Expense, type Trip } from '@dayfarer/core/records';
import { findDestinationByDate, staysOf } from '@dayfarer/core/trips';
import { z } from 'zod';
import type { Plans } from '@/shared/sync';
import type { Person } from './people';
import { lastRateText, lastSaved, priceFormSchema, priceValues, readPrice } from './priceForm';
import { readSplit, splitFormSchema, splitValues } from './splitForm';

const { fields } = KINDS.expense;

export const expenseFormSchema = z
  .object({
    ...priceFormSchema.shape,
    ...splitFormSchema.shape,
    category: fields.category.unwrap(),
    date: fields.date,
    note: fields.note.unwrap().trim(),
  })
  .transform((values, context) => ({
    ...readPrice(values, context),
    split: readSplit(values, context),
    payerId: values.payerId,
    category: values.category,
    date: values.date,
    note: values.note,
  }));

export type ExpenseValues = z.input<typeof expenseFormSchema>;
export type ExpenseFields = z.output<typeof expenseFormSchema>;

/** Leaves only the amount to type: today, in the day's currency at its last rate, for everyone. */
export function newExpenseValues(
  plans: Plans,
  trip: Trip,
  people: readonly Person[],
  today: CalendarDate
): ExpenseValues {
  const stays = staysOf(trip, plans.inTrip('destination', trip.id));
  const currency =
    findDestinationByDate(stays, today)?.currency ??
    lastSaved(plans.inTrip('expense', trip.id))?.currency ??
    trip.homeCurrency;
  return {
    amount: '',
    currency,
    rate: lastRateText(plans, trip, currency),
    homeCurrency: trip.homeCurrency,
    category: 'other',
    date: today,
    note: '',
    payerId: plans.account.id,
    splitMode: 'equal',
    sharerIds: people.filter(({ role }) => role !== 'former').map(({ id }) => id),
    shares: {},
  };
}

export function expenseValues(expense: Expense, homeCurrency: string): ExpenseValues {
  const { category, date, note } = expense;
  return { ...priceValues(expense, homeCurrency), ...splitValues(expense), category, date, note };
}

/** Only what the user changed, so that another device's edit to the rest is kept. */
export function editedExpense(
  { category, date, note, ...money }: ExpenseFields,
  dirty: Partial<Record<keyof ExpenseValues, unknown>>
): Partial<ExpenseFields> {
  const { category: isNewCategory, date: isNewDate, note: isNewNote, ...dirtyMoney } = dirty;
  return {
    ...(Object.values(dirtyMoney).some(Boolean) && money),
    ...(!!isNewCategory && { category }),
    ...(!!isNewDate && { date }),
    ...(!!isNewNote && { note }),
  };
}
