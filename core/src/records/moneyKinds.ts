import Big from 'big.js';
import { z } from 'zod';
import { CURRENCIES, decimalsOf } from '../currencies';
import { LIMITS } from '../limits';
import { defineKind, type CreationContext, type FieldErrors } from './defineKind';
import {
  currencySchema,
  dateSchema,
  decimalSchema,
  idSchema,
  labelSchema,
  positiveDecimalSchema,
  textSchema,
} from './values';

export const EXPENSE_CATEGORIES = ['lodging', 'transport', 'food', 'activity', 'other'] as const;

const PRICE = ['amount', 'currency', 'rateToHome', 'rateHomeCurrency'] as const;
const priceFields = {
  amount: positiveDecimalSchema,
  currency: currencySchema,
  rateToHome: positiveDecimalSchema,
  /** The home currency that `rateToHome` converts to. */
  rateHomeCurrency: currencySchema,
};
export type Price = Record<(typeof PRICE)[number], string>;

const splitSchema = z.discriminatedUnion('mode', [
  z.object({
    mode: z.literal('equal'),
    travellerIds: z.array(idSchema).min(1, 'Pick at least one person.').max(LIMITS.splitTravellers),
  }),
  z.object({
    mode: z.literal('amounts'),
    /** In the expense's own currency. */
    shares: z
      .array(z.object({ travellerId: idSchema, amount: decimalSchema }))
      .min(1)
      .max(LIMITS.splitTravellers),
  }),
]);
export type Split = z.output<typeof splitSchema>;

/** One of a trip's people. A member's id is their user id, and their name follows their account. */
export const traveller = defineKind({
  scope: 'trip',
  fields: { name: labelSchema(LIMITS.nameLength, 'Enter a name.') },
  serverFields: { role: z.enum(['member', 'former', 'companion']).default('companion') },
});

export const expense = defineKind({
  scope: 'trip',
  fields: {
    ...priceFields,
    category: z.enum(EXPENSE_CATEGORIES).default('other'),
    date: dateSchema,
    note: textSchema(LIMITS.noteLength).default(''),
    payerId: idSchema,
    /** Whom it was for; null means the payer alone. */
    split: splitSchema.nullable().default(null),
  },
  serverFields: {},
  together: [[...PRICE, 'split']],
  listReferences: ({ payerId, split }) => [
    { field: 'payerId', kind: 'traveller', id: payerId },
    ...(split ? listTravellerIds(split) : []).map((id) => ({
      field: 'split' as const,
      kind: 'traveller',
      id,
    })),
  ],
  contextDefaults: (given, context) => ({
    ...priceDefaults(given, context),
    payerId: context.userId,
  }),
  check: (record) => checkPrice(record) ?? checkSplit(record.split, record),
});

/** A payment that evens out balances. It is not spending. */
export const settlement = defineKind({
  scope: 'trip',
  fields: { ...priceFields, fromId: idSchema, toId: idSchema, date: dateSchema },
  serverFields: {},
  together: [PRICE, ['fromId', 'toId']],
  listReferences: ({ fromId, toId }) => [
    { field: 'fromId', kind: 'traveller', id: fromId },
    { field: 'toId', kind: 'traveller', id: toId },
  ],
  contextDefaults: priceDefaults,
  check: (record) =>
    record.fromId === record.toId ? { toId: 'Pick two different people.' } : checkPrice(record),
});

export function listTravellerIds(split: Split): string[] {
  return split.mode === 'equal' ? split.travellerIds : split.shares.map((each) => each.travellerId);
}

export function checkDecimals(
  field: string,
  amount: string | null,
  currency: string
): FieldErrors | null {
  const decimals = decimalsOf(currency);
  if (amount === null || new Big(amount).round(decimals).eq(amount)) return null;
  const allowed = decimals === 0 ? 'no decimals' : `at most ${decimals} decimals`;
  return { [field]: `Amounts in ${CURRENCIES.get(currency)?.name ?? currency} have ${allowed}.` };
}

/** A foreign rate is never assumed, so only the home currency gets one. */
function priceDefaults(given: Partial<Price>, context: CreationContext): Partial<Price> {
  const rateHomeCurrency = given.rateHomeCurrency ?? context.homeCurrency;
  return { rateHomeCurrency, rateToHome: given.currency === rateHomeCurrency ? '1' : undefined };
}

function checkPrice({ amount, currency }: Price): FieldErrors | null {
  return checkDecimals('amount', amount, currency);
}

function checkSplit(split: Split | null, { amount, currency }: Price): FieldErrors | null {
  if (split?.mode !== 'amounts') return null;
  if (new Set(listTravellerIds(split)).size < split.shares.length) {
    return { split: 'Give each person one share.' };
  }
  for (const share of split.shares) {
    const errors = checkDecimals('split', share.amount, currency);
    if (errors) return errors;
  }
  const shared = split.shares.reduce((sum, share) => sum.plus(share.amount), new Big(0));
  return shared.eq(amount) ? null : { split: 'The shares must add up to the amount.' };
}
