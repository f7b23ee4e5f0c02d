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

/** As many as a stored amount or rate can have, so that their products are exact. */
const EXACT_DECIMALS = 20;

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
  function lend(lenderId: string, borrowerId: string, amount: string, rate: bigint): void {
    const value = toUnits(amount, EXACT_DECIMALS) * rate;
    exact.set(lenderId, (exact.get(lenderId) ?? 0n) + value);
    exact.set(borrowerId, (exact.get(borrowerId) ?? 0n) - value);
  }
  const rateOf = (price: Price): bigint =>
    toUnits(rateInto(price, homeCurrency) ?? '0', EXACT_DECIMALS);

  for (const expense of expenses) {
    const rate = rateOf(expense);
    for (const share of sharesOf(expense)) {
      lend(expense.payerId, share.travellerId, share.amount, rate);
    }
  }
  for (const payment of settlements) {
    lend(payment.fromId, payment.toId, payment.amount, rateOf(payment));
  }
  return roundKeepingZeroSum(exact, decimalsOf(homeCurrency));
}

/**
 * Rounds every balance down, then hands the missing coins to those who lost most by it. Paying a
 * whole number of coins changes nobody's loss, so paying what is shown leaves exactly zero.
 */
function roundKeepingZeroSum(exact: ReadonlyMap<string, bigint>, decimals: number): Balance[] {
  const coin = toUnits('1', 2 * EXACT_DECIMALS - decimals);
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
