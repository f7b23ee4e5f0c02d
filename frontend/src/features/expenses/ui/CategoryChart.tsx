import type { Spending } from '@dayfarer/core/money';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { formatAmount } from '@/shared/format/money';
import { CATEGORY_LABELS } from '@/shared/money/expenseLabels';
import { useScheme } from '@/shared/theme/usePalette';
import { classes } from '@/shared/ui/classes';
import { Text } from '@/shared/ui/Text';
import { categoryColor } from './categoryStyles';

/** What a legend's column takes beside its text, and what each letter takes. */
const COLUMN_PX = 64;
const LETTER_PX = 7;

interface CategoryChartProps {
  spending: Spending;
  /** The whole bar stands for the budget, until more than that is spent. */
  budget: string | null;
  currency: string;
}

export function CategoryChart({ spending, budget, currency }: CategoryChartProps): ReactNode {
  const scheme = useScheme();
  const { width, fontScale } = useWindowDimensions();
  const whole = Math.max(Number(spending.total), Number(budget)) || 1;
  const parts = spending.byCategory.map(({ category, total }) => ({
    label: CATEGORY_LABELS[category],
    total,
    amount: formatAmount(total, currency),
    backgroundColor: categoryColor(category, scheme),
  }));
  const fitsTwoColumns = parts.every(
    ({ label, amount }) => COLUMN_PX + (label + amount).length * LETTER_PX * fontScale <= width / 2
  );
  if (parts.length === 0 && budget === null) return null;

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
          {parts.map(({ label, amount, backgroundColor }) => (
            <View
              key={label}
              className={classes(
                'flex-row items-center gap-2 px-2.5',
                fitsTwoColumns ? 'w-1/2' : 'w-full'
              )}
            >
              <View className="h-2.5 w-2.5 rounded-[3px]" style={{ backgroundColor }} />
              <Text variant="secondary" tone="text" numberOfLines={1} className="flex-1">
                {label}
              </Text>
              <Text variant="label">{amount}</Text>
            </View>
          ))}
        </View>
      )}
    </>
  );
}
