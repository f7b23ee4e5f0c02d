import { decimalsOf } from '../currencies';
import type { Price, Settlement } from '../records';
import { compareText } from '../text';
import { rateInto } from './rates';
import { sharesOf, type SharedCost } from './splits';
import { fromUnits, toUnits } from './units';

/** In the home currency: above zero for someone who is owed, below for someone who owes. */
export interface Balance {
  travellerId: string;
  amount: string;
}

// As many as any currency and any stored rate have, so that their products are exact.
const AMOUNT_DECIMALS = 3;
const RATE_DECIMALS = 20;

type Debt = [travellerId: string, units: bigint];

// Records are never changed in place, so after an edit only that expense is shared out again.
const knownDebts = new WeakMap<SharedCost, Debt[]>();

/**
 * The balance of everyone who paid or was paid for, in order of id. They always sum to zero.
 * Expenses and payments that need a rate are left out.
 */
export function balancesOf(
  expenses: readonly (Price & SharedCost)[],
  settlements: readonly (Price & Pick<Settlement, 'fromId' | 'toId'>)[],
  homeCurrency: string
): Balance[] {
  const exact = new Map<string, bigint>();
  const rates = new Map<string, bigint>();

  function lend(lenderId: string, debts: readonly Debt[], price: Price): void {
    const rate = rateInto(price, homeCurrency) ?? '0';
    const rateUnits = rates.get(rate) ?? toUnits(rate, RATE_DECIMALS);
    rates.set(rate, rateUnits);
    for (const [borrowerId, units] of debts) {
      const value = units * rateUnits;
      exact.set(lenderId, (exact.get(lenderId) ?? 0n) + value);
      exact.set(borrowerId, (exact.get(borrowerId) ?? 0n) - value);
    }
  }

  for (const expense of expenses) lend(expense.payerId, debtsFor(expense), expense);
  for (const payment of settlements) {
    lend(payment.fromId, [[payment.toId, toUnits(payment.amount, AMOUNT_DECIMALS)]], payment);
  }
  return roundKeepingZeroSum(exact, decimalsOf(homeCurrency));
}

function debtsFor(expense: SharedCost): Debt[] {
  let debts = knownDebts.get(expense);
  if (!debts) {
    debts = sharesOf(expense).map((share) => [
      share.travellerId,
      toUnits(share.amount, AMOUNT_DECIMALS),
    ]);
    knownDebts.set(expense, debts);
  }
  return debts;
}

/**
 * Rounds every balance down, then hands the missing coins to those who lost most by it. Paying a
 * whole number of coins changes nobody's loss, so paying what is shown leaves exactly zero.
 */
function roundKeepingZeroSum(exact: ReadonlyMap<string, bigint>, decimals: number): Balance[] {
  const coin = toUnits('1', AMOUNT_DECIMALS + RATE_DECIMALS - decimals);
  const floored = [...exact]
    .sort(([a], [b]) => compareText(a, b))
    .map(([travellerId, value]) => {
      const loss = ((value % coin) + coin) % coin;
      return { travellerId, loss, coins: (value - loss) / coin };
    });
  const missingCoins = floored.reduce((sum, { coins }) => sum - coins, 0n);
  const byLoss = [...floored].sort((a, b) => Number(b.loss - a.loss));
  for (const balance of byLoss.slice(0, Number(missingCoins))) balance.coins += 1n;
  return floored.map(({ travellerId, coins }) => ({
    travellerId,
    amount: fromUnits(coins, decimals),
  }));
}
