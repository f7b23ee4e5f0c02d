import type { CalendarDate } from '@dayfarer/core/dates';
import type { Expense } from '@dayfarer/core/records';
import { compareText } from '@dayfarer/core/text';

export type LedgerRow =
  | { type: 'day'; key: string; date: CalendarDate; expenses: Expense[] }
  | { type: 'expense'; key: string; expense: Expense; first: boolean; last: boolean };

type Dated = Pick<Expense, 'date' | 'updatedAt'>;

export function newestFirst(a: Dated, b: Dated): number {
  return compareText(b.date, a.date) || compareText(b.updatedAt, a.updatedAt);
}

/** Each day's heading and then its expenses, the latest day first. */
export function ledgerRows(all: readonly Expense[]): LedgerRow[] {
  const days = new Map<CalendarDate, Expense[]>();
  for (const expense of [...all].sort(newestFirst)) {
    const day = days.get(expense.date);
    if (day) day.push(expense);
    else days.set(expense.date, [expense]);
  }
  return [...days].flatMap(([date, expenses]): LedgerRow[] => [
    { type: 'day', key: date, date, expenses },
    ...expenses.map((expense, index) => ({
      type: 'expense' as const,
      key: expense.id,
      expense,
      first: index === 0,
      last: index === expenses.length - 1,
    })),
  ]);
}
