import { budgetAtHome, homeValueOf, spendingOf } from '@dayfarer/core/money';
import type { Expense, PackingItem } from '@dayfarer/core/records';
import { countOf } from '@dayfarer/core/text';
import { formatDate } from '@/shared/format/dates';
import { formatAmount } from '@/shared/format/money';
import { CATEGORY_LABELS, expenseTitle } from '@/shared/money/expenseLabels';
import type { TripRecords } from '../tripRecords';
import { renderDayHeading, renderDetails, renderRow } from './elements';
import { safeHtml, type HtmlContent, type SafeHtml } from './html';

export function renderPacking({ packing }: TripRecords): HtmlContent {
  const categories = [...new Set(packing.map(({ category }) => category))];
  const sections = categories.map((category) => {
    const lines = packing.filter((item) => item.category === category).map(renderPackingItem);
    return safeHtml`<section><h3>${category}</h3>${lines}</section>`;
  });
  return safeHtml`<h2>Packing list</h2><div class="columns">${sections}</div>`;
}

function renderPackingItem({ name, qty, packed }: PackingItem): SafeHtml {
  const label = qty > 1 ? `${name} × ${qty}` : name;
  return safeHtml`<p class="checklist-item"><span class="checkbox">${packed && '✓'}</span>${label}</p>`;
}

export function renderExpenses({ trip, expenses, getTravellerName }: TripRecords): HtmlContent {
  const { homeCurrency } = trip;
  const { total, needingRate } = spendingOf(expenses, homeCurrency);
  const budget = budgetAtHome(trip);
  const hasMultiplePayers = new Set(expenses.map(({ payerId }) => payerId)).size > 1;

  function renderExpense(expense: Expense): SafeHtml {
    const { date, category, amount, currency, payerId } = expense;
    const homeValue = homeValueOf(expense, homeCurrency);
    const homeLabel = homeValue ? formatAmount(homeValue.toFixed(), homeCurrency) : 'Needs a rate';
    const payerLabel = hasMultiplePayers && `${getTravellerName(payerId)} paid`;
    return renderRow(
      formatDate(date, 'short'),
      [expenseTitle(expense), renderDetails(CATEGORY_LABELS[category], payerLabel)],
      [formatAmount(amount, currency), currency !== homeCurrency && renderDetails(homeLabel)]
    );
  }

  const totalRow = renderRow(
    safeHtml`<b>Total</b>`,
    renderDetails(
      budget && `Budget ${formatAmount(budget, homeCurrency)}`,
      needingRate.length > 0 && `Leaves out ${countOf(needingRate.length, 'expense')} with no rate`
    ),
    safeHtml`<b>${formatAmount(total, homeCurrency)}</b>`
  );
  return [safeHtml`<h2>Expenses</h2>`, expenses.map(renderExpense), totalRow];
}

export function renderJournal({ trip, journal }: TripRecords): HtmlContent {
  const entries = journal.map(({ dayDate, text }) => [
    dayDate ? renderDayHeading(trip, dayDate) : safeHtml`<h3>Summary</h3>`,
    safeHtml`<p class="multiline" dir="auto">${text}</p>`,
  ]);
  return safeHtml`<h2>Journal</h2>${entries}`;
}
