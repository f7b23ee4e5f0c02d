import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { formatAmount } from '@/shared/format/money';
import { Text } from '@/shared/ui/Text';
import { typedPriceSchema } from '../model/priceForm';
import { formatHomeValue } from '../model/labels';

/** "¥3,200 is €19.20": what a form with a foreign price is about to save. */
export function HomeValue(): ReactNode {
  const price = typedPriceSchema.safeParse(useWatch()).data;
  if (!price || price.currency === price.rateHomeCurrency) return null;
  return (
    <Text tone="quiet" className="text-center">
      {formatAmount(price.amount, price.currency)} is{' '}
      <Text weight="semibold">{formatHomeValue(price, price.rateHomeCurrency)}</Text>
    </Text>
  );
}
