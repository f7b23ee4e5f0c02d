import type { CalendarDate } from '@dayfarer/core/dates';
import type { Payment } from '@dayfarer/core/money';
import { KINDS, type Settlement } from '@dayfarer/core/records';
import type { z } from 'zod';
import { amountText } from '@/shared/money/typedMoney';
import { asRefinement } from '@/shared/ui/form/asRefinement';
import { priceFormSchema, priceValues, readPrice } from './priceForm';

const { fields, check } = KINDS.settlement;

export const paymentFormSchema = priceFormSchema
  .extend({ fromId: fields.fromId, toId: fields.toId, date: fields.date })
  .transform(({ fromId, toId, date, ...price }, context) => ({
    ...readPrice(price, context),
    fromId,
    toId,
    date,
  }))
  .superRefine(asRefinement(check));

/** A suggested payment, or just two people when the user starts one of their own. */
export type PaymentDraft = Omit<Payment, 'amount'> & { amount: string | null };

export type PaymentValues = z.input<typeof paymentFormSchema>;

export function paymentValues(
  payment: PaymentDraft | Settlement,
  homeCurrency: string,
  today: CalendarDate
): PaymentValues {
  const { fromId, toId } = payment;
  if ('id' in payment) {
    return { fromId, toId, date: payment.date, ...priceValues(payment, homeCurrency) };
  }
  const amount = amountText(payment.amount, homeCurrency);
  return { fromId, toId, date: today, amount, currency: homeCurrency, rate: '', homeCurrency };
}
