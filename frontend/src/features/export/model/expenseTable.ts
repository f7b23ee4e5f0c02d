import { homeValueOf, rateInto, sharesOf } from '@dayfarer/core/money';
import type { Expense } from '@dayfarer/core/records';
import { compareText } from '@dayfarer/core/text';
import { CATEGORY_LABELS } from '@/shared/money/expenseLabels';
import type { Cell } from './csv';
import type { TripRecords } from './tripRecords';

/** The app rounds the total once, so the column needs sub-cent precision to sum to the same value. */
const HOME_AMOUNT_DECIMALS = 6;

/** A header row and one row per expense. If any expense is split, each traveller has a share column. */
export function buildExpenseTable({ trip, expenses, getTravellerName }: TripRecords): Cell[][] {
  const { homeCurrency } = trip;
  const travellerIds = expenses.some(({ split }) => split)
    ? [...new Set(expenses.flatMap(sharesOf).map(({ travellerId }) => travellerId))]
    : [];
  travellerIds.sort((a, b) => compareText(getTravellerName(a), getTravellerName(b)));

  function buildRow(expense: Expense): Cell[] {
    const shares = sharesOf(expense);
    return [
      expense.date,
      CATEGORY_LABELS[expense.category],
      expense.note,
      toDecimalCell(expense.amount),
      expense.currency,
      toDecimalCell(rateInto(expense, homeCurrency)) ?? 'Needs a rate',
      toDecimalCell(homeValueOf(expense, homeCurrency)?.round(HOME_AMOUNT_DECIMALS).toFixed()),
      getTravellerName(expense.payerId),
      ...travellerIds.map((id) =>
        toDecimalCell(shares.find(({ travellerId }) => travellerId === id)?.amount)
      ),
    ];
  }

  const header = [
    'Date',
    'Category',
    'Note',
    'Amount',
    'Currency',
    `Rate to ${homeCurrency}`,
    `Amount in ${homeCurrency}`,
    'Paid by',
    ...travellerIds.map((id) => `Share of ${getTravellerName(id)}`),
  ];
  return [header, ...expenses.map(buildRow)];
}

function toDecimalCell(decimal: string | null | undefined): Cell {
  return decimal ? { decimal } : null;
}
