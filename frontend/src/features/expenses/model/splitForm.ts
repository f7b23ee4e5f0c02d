import { LIMITS } from '@dayfarer/core/limits';
import { amountLeft, signOf, withoutSign, type Reading } from '@dayfarer/core/money';
import { idSchema, type Expense, type Split } from '@dayfarer/core/records';
import { z } from 'zod';
import { formatAmount } from '@/shared/format/money';
import { amountText, readTypedAmount, valueOrIssue } from '@/shared/money/typedMoney';
import { sharerIds } from './people';
import type { PriceValues } from './priceForm';

export const splitFormSchema = z.object({
  payerId: idSchema,
  splitMode: z.enum(['equal', 'amounts']),
  /** Who shares it, when it is split equally. */
  sharerIds: z.array(idSchema),
  /** Each person's amount as typed, by their id, when it is split by amounts. */
  shares: z.record(z.string(), z.string().optional()),
});

type SplitValues = z.input<typeof splitFormSchema>;
type TypedShares = Pick<SplitValues, 'shares'> & Pick<PriceValues, 'amount' | 'currency'>;

export function splitValues(expense: Expense): SplitValues {
  const { payerId, split, currency } = expense;
  const shares = split?.mode === 'amounts' ? split.shares : [];
  return {
    payerId,
    splitMode: split?.mode ?? 'equal',
    sharerIds: sharerIds(expense),
    shares: Object.fromEntries(
      shares.map(({ travellerId, amount }) => [travellerId, amountText(amount, currency)])
    ),
  };
}

/** What is wrong with the split as a whole is reported beside `splitMode`. */
export function readSplit(
  values: SplitValues & PriceValues,
  context: z.RefinementCtx
): Split | null {
  const refuse = (message: string): void =>
    context.addIssue({ code: 'custom', path: ['splitMode'], message });
  const tooMany = `Share it among at most ${LIMITS.splitTravellers} people.`;

  if (values.splitMode === 'equal') {
    const travellerIds = values.sharerIds;
    if (travellerIds.length === 0) refuse('Pick at least one person.');
    if (travellerIds.length > LIMITS.splitTravellers) refuse(tooMany);
    const isPayerAlone = travellerIds.every((id) => id === values.payerId);
    return isPayerAlone ? null : { mode: 'equal', travellerIds };
  }

  const shares = readShares(values).flatMap(([travellerId, reading]) => {
    const amount = valueOrIssue(reading, context, `shares.${travellerId}`);
    return reading.ok && signOf(amount) > 0 ? { travellerId, amount } : [];
  });
  const gap = describeGap(values);
  if (gap) refuse(`The shares must add up to the amount: ${gap}.`);
  if (shares.length > LIMITS.splitTravellers) refuse(tooMany);
  return { mode: 'amounts', shares };
}

/** "€2.00 left to share". Null when the shares add up, and while a number cannot be read. */
export function describeGap(values: TypedShares): string | null {
  const { currency } = values;
  const total = readTypedAmount(values.amount, currency);
  const readings = readShares(values).map(([, reading]) => reading);
  if (!total.ok || !readings.every((reading) => reading.ok)) return null;

  const parts = readings.map(({ value }) => value);
  const left = amountLeft(total.value, parts, currency);
  if (signOf(left) === 0) return null;
  const gap = formatAmount(withoutSign(left), currency);
  return signOf(left) > 0 ? `${gap} left to share` : `${gap} too much`;
}

function readShares({ shares, currency }: TypedShares): [string, Reading][] {
  return Object.entries(shares).map(([travellerId, text]) => [
    travellerId,
    readTypedAmount(text?.trim() || '0', currency, { allowZero: true }),
  ]);
}
