import type { Spending } from '@dayfarer/core/money';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatAmount } from '@/shared/format/money';
import { CATEGORY_LABELS } from '@/shared/money/expenseLabels';
import { useScheme } from '@/shared/theme/usePalette';
import { Text } from '@/shared/ui/Text';
import { categoryColor } from './categoryLooks';

interface CategoryChartProps {
  spending: Spending;
  /** The whole bar stands for the budget, until more than that is spent. */
  budget: string | null;
  currency: string;
}

export function CategoryChart({ spending, budget, currency }: CategoryChartProps): ReactNode {
  const scheme = useScheme();
  const whole = Math.max(Number(spending.total), Number(budget)) || 1;
  const parts = spending.byCategory.map(({ category, total }) => ({
    label: CATEGORY_LABELS[category],
    total,
    backgroundColor: categoryColor(category, scheme),
  }));

  return (
    <>
      <View aria-hidden className="h-3 flex-row gap-0.5 overflow-hidden rounded-full bg-well">
        {parts.map(({ label, total, backgroundColor }) => (
          <View
            key={label}
            className="min-w-1 shrink"
            style={{ backgroundColor, width: `${(100 * Number(total)) / whole}%` }}
          />
        ))}
      </View>
      {parts.length > 0 && (
        <View className="-mx-2.5 flex-row flex-wrap gap-y-2">
          {parts.map(({ label, total, backgroundColor }) => (
            <View key={label} className="min-w-[50%] max-w-full flex-row items-center gap-2 px-2.5">
              <View className="h-2.5 w-2.5 rounded-[3px]" style={{ backgroundColor }} />
              <Text variant="secondary" tone="text" className="shrink grow">
                {label}
              </Text>
              <Text variant="label">{formatAmount(total, currency)}</Text>
            </View>
          ))}
        </View>
      )}
    </>
  );
}
