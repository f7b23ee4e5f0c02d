import type { Price } from '@dayfarer/core/records';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatAmount } from '@/shared/format/money';
import { Text } from '@/shared/ui/Text';
import { formatHomeValue } from '../model/labels';

/** An amount at the end of a row, with its home value under it when it is foreign. */
export function PriceTag({
  price,
  homeCurrency,
}: {
  price: Price;
  homeCurrency: string;
}): ReactNode {
  const homeValue = formatHomeValue(price, homeCurrency);
  return (
    <View className="max-w-[55%] items-end">
      <Text weight="semibold" className="max-w-full">
        {formatAmount(price.amount, price.currency)}
      </Text>
      {price.currency !== homeCurrency && (
        <Text
          variant={homeValue ? 'secondary' : 'label'}
          tone={homeValue ? 'quiet' : 'warn'}
          className="max-w-full"
        >
          {homeValue ?? 'Needs a rate'}
        </Text>
      )}
    </View>
  );
}
