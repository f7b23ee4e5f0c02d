import { rateInto, settlingPayments } from '@dayfarer/core/money';
import type { Expense, Settlement, Trip } from '@dayfarer/core/records';
import { useMemo, useState, type ReactNode } from 'react';
import type { PaymentDraft } from '../model/paymentForm';
import type { Person } from '../model/people';
import { standingsOf } from '../model/standings';
import { useTripCosts } from '../model/useTripCosts';
import { CompanionSheet } from './CompanionSheet';
import { ExpenseSheet } from './ExpenseSheet';
import { LatecomerBanner } from './LatecomerBanner';
import { NeedsRateBanner } from './NeedsRateBanner';
import { PaymentSheet } from './PaymentSheet';
import { RecordedPayments } from './RecordedPayments';
import { Standings } from './Standings';
import { SuggestedPayments } from './SuggestedPayments';
import { YourBalanceCard } from './YourBalanceCard';

type OpenSheet =
  | { type: 'payment'; payment: PaymentDraft | Settlement }
  | { type: 'companion'; companion?: Person }
  | { type: 'expense'; expense: Expense };

/** Who owes whom on a trip, and the payments that even it out. */
export function SharedCosts({ trip, canEdit }: { trip: Trip; canEdit: boolean }): ReactNode {
  const costs = useTripCosts(trip);
  const { people, settlements } = costs;
  const currency = trip.homeCurrency;
  const standings = useMemo(() => standingsOf(costs, currency), [costs, currency]);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const close = (): void => setSheet(null);
  const open = canEdit
    ? {
        payment: (payment: PaymentDraft | Settlement) => setSheet({ type: 'payment', payment }),
        companion: (companion?: Person) => setSheet({ type: 'companion', companion }),
        expense: (expense: Expense) => setSheet({ type: 'expense', expense }),
      }
    : null;

  return (
    <>
      <YourBalanceCard trip={trip} costs={costs} />
      <NeedsRateBanner
        lead="The balances leave out"
        noun="expense"
        needingRate={costs.spending.needingRate}
        onOpen={open?.expense}
      />
      <NeedsRateBanner
        lead="The balances leave out"
        noun="payment"
        needingRate={settlements.filter((payment) => rateInto(payment, currency) === null)}
        onOpen={open?.payment}
      />
      {canEdit && <LatecomerBanner costs={costs} />}
      <SuggestedPayments
        payments={settlingPayments(costs.balances, currency)}
        people={people}
        currency={currency}
        onRecord={open?.payment}
      />
      <Standings standings={standings} currency={currency} onOpenCompanion={open?.companion} />
      <RecordedPayments
        settlements={settlements}
        people={people}
        homeCurrency={currency}
        onOpen={open?.payment}
      />

      {sheet?.type === 'payment' && (
        <PaymentSheet trip={trip} payment={sheet.payment} onClose={close} />
      )}
      {sheet?.type === 'companion' && (
        <CompanionSheet tripId={trip.id} companion={sheet.companion} onClose={close} />
      )}
      {sheet?.type === 'expense' && (
        <ExpenseSheet trip={trip} expense={sheet.expense} onClose={close} />
      )}
    </>
  );
}
