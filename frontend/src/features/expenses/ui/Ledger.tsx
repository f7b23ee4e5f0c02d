import type { CalendarDate } from '@dayfarer/core/dates';
import { spendingOf } from '@dayfarer/core/money';
import type { Expense } from '@dayfarer/core/records';
import { memo, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { formatDate } from '@/shared/format/dates';
import { formatAmount } from '@/shared/format/money';
import { expenseTitle } from '@/shared/money/expenseLabels';
import { CardRow } from '@/shared/ui/CardRow';
import { IconTile } from '@/shared/ui/IconTile';
import { ListRow } from '@/shared/ui/ListRow';
import { ScreenList } from '@/shared/ui/ScreenList';
import { SectionHeading } from '@/shared/ui/SectionHeading';
import { ledgerRows, type LedgerRow } from '../model/ledger';
import { nameOf, type Person } from '../model/people';
import { expenseSubtitle } from '../model/labels';
import { CATEGORY_ICONS } from './categoryStyles';
import { PriceTag } from './PriceTag';

interface LedgerProps {
  expenses: readonly Expense[];
  people: readonly Person[];
  homeCurrency: string;
  /** The day to open at. */
  firstDate?: CalendarDate;
  header: ReactElement;
  /** Hidden while `expenses` is empty. */
  footer: ReactElement;
  empty: ReactElement;
  onOpen: (expense: Expense) => void;
}

/** A trip's expenses, day by day. */
export function Ledger({
  expenses,
  people,
  homeCurrency,
  firstDate,
  header,
  footer,
  empty,
  onOpen,
}: LedgerProps): ReactNode {
  const rows = useMemo(() => ledgerRows(expenses), [expenses]);
  const [firstIndex] = useState(() => rows.findIndex(({ key }) => key === firstDate));

  function renderRow({ item: row }: { item: LedgerRow }): ReactElement {
    if (row.type === 'day') {
      const { total } = spendingOf(row.expenses, homeCurrency);
      return (
        <SectionHeading title={formatDate(row.date)} detail={formatAmount(total, homeCurrency)} />
      );
    }
    return (
      <ExpenseRow
        expense={row.expense}
        first={row.first}
        last={row.last}
        payer={people.length > 1 ? nameOf(people, row.expense.payerId, 'you') : null}
        homeCurrency={homeCurrency}
        onOpen={onOpen}
      />
    );
  }

  return (
    <ScreenList
      data={rows}
      initialIndex={firstIndex}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListFooterComponent={rows.length > 0 ? footer : null}
      ListEmptyComponent={empty}
    />
  );
}

interface ExpenseRowProps extends Pick<LedgerProps, 'homeCurrency' | 'onOpen'> {
  expense: Expense;
  first: boolean;
  last: boolean;
  /** Null on a trip for one. */
  payer: string | null;
}

const ExpenseRow = memo(function ExpenseRow(props: ExpenseRowProps): ReactNode {
  const { expense, first, last, payer, homeCurrency, onOpen } = props;

  return (
    <CardRow first={first} last={last}>
      <ListRow
        title={expenseTitle(expense)}
        subtitle={expenseSubtitle(expense, payer)}
        leading={<IconTile icon={CATEGORY_ICONS[expense.category]} />}
        trailing={<PriceTag price={expense} homeCurrency={homeCurrency} />}
        onPress={() => onOpen(expense)}
      />
    </CardRow>
  );
});
