import { decimalsOf } from '../currencies';
import type { Balance } from './balances';
import { fromUnits, toUnits } from './units';

/** In the home currency. */
export interface Payment {
  fromId: string;
  toId: string;
  amount: string;
}

interface Party {
  id: string;
  open: bigint;
}

/**
 * Payments that bring every balance to zero, and always fewer than there are people. Those whose
 * amounts match pay each other. The rest are paired in the order given and not by size, so that
 * recording one payment does not reshuffle those that others are about to make.
 */
export function settlingPayments(balances: readonly Balance[], homeCurrency: string): Payment[] {
  const decimals = decimalsOf(homeCurrency);
  const partiesWithSign = (sign: bigint): Party[] =>
    balances
      .map(({ travellerId, amount }) => ({
        id: travellerId,
        open: sign * toUnits(amount, decimals),
      }))
      .filter(({ open }) => open > 0n);
  const debtors = partiesWithSign(-1n);
  const creditors = partiesWithSign(1n);

  const payments: Payment[] = [];
  function pay(debtor: Party, creditor: Party): void {
    const units = debtor.open < creditor.open ? debtor.open : creditor.open;
    if (units === 0n) return;
    debtor.open -= units;
    creditor.open -= units;
    payments.push({ fromId: debtor.id, toId: creditor.id, amount: fromUnits(units, decimals) });
  }

  for (const debtor of debtors) {
    const match = creditors.find(({ open }) => open === debtor.open);
    if (match) pay(debtor, match);
  }
  for (const debtor of debtors) {
    for (const creditor of creditors) pay(debtor, creditor);
  }
  return payments;
}
