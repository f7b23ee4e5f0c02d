import { amountLeft, balancesOf, spendingOf, type Balance } from '@dayfarer/core/money';
import type { Person } from './people';
import type { TripCosts } from './useTripCosts';

/** Where one person stands, in the home currency. */
export interface Standing {
  person: Person;
  /** Expenses only, without payments between people. */
  paid: string;
  /** What the trip has cost them. */
  share: string;
  /** Payments made minus payments received. */
  netPayments: string;
  balance: string;
}

export function standingsOf(
  { people, expenses, balances }: Pick<TripCosts, 'people' | 'expenses' | 'balances'>,
  homeCurrency: string
): Standing[] {
  const beforePayments = balancesOf(expenses, [], homeCurrency);
  return people.map((person) => {
    const amountIn = (list: readonly Balance[]): string =>
      list.find(({ travellerId }) => travellerId === person.id)?.amount ?? '0';
    const own = expenses.filter(({ payerId }) => payerId === person.id);
    const paid = spendingOf(own, homeCurrency).total;
    return {
      person,
      paid,
      // Derived from the other two, so that the three agree to the cent.
      share: amountLeft(paid, [amountIn(beforePayments)], homeCurrency),
      netPayments: amountLeft(amountIn(balances), [amountIn(beforePayments)], homeCurrency),
      balance: amountIn(balances),
    };
  });
}
