import type { CalendarDate } from '@dayfarer/core/dates';
import { budgetAtHome, remainingBudget, signOf, type Spending } from '@dayfarer/core/money';
import type { Trip } from '@dayfarer/core/records';
import { countOf } from '@dayfarer/core/text';
import { countdownOf, phaseOf } from '@dayfarer/core/trips';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatDate, formatDateRange } from '@/shared/format/dates';
import { formatAmount } from '@/shared/format/money';
import { Card } from '@/shared/ui/Card';
import { Cover } from '@/shared/ui/Cover';
import { Pill } from '@/shared/ui/Pill';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

interface TripOverviewCardProps {
  trip: Trip;
  today: CalendarDate;
  /** Null while the trip's expenses are being read. */
  spending: Spending | null;
  photoUri?: string | null;
  isRefused: boolean;
  onPress: () => void;
}

export function TripOverviewCard(props: TripOverviewCardProps): ReactNode {
  const { trip, today, spending, photoUri, isRefused, onPress } = props;
  const others = trip.memberIds.length - 1;
  const budget = budgetAtHome(trip);
  const remaining = spending && remainingBudget(trip, spending.total);
  const isOver = remaining !== null && signOf(remaining) < 0;
  const isPast = phaseOf(trip, today) === 'past';

  return (
    <Touchable onPress={onPress} className="mb-3 rounded-card" testID="trips-list-card">
      <Card>
        <Cover
          colorIndex={trip.colorIndex}
          photoUri={photoUri}
          shaded={false}
          className="min-h-[116px] flex-row flex-wrap items-start gap-2 px-3.5 py-3"
        >
          <Pill
            tint="white"
            label={isPast ? formatDate(trip.startDate, 'month') : countdownOf(trip, today)}
          />
          {trip.readOnly && <Pill tint="white" icon="lock-outline" label="Read-only" />}
          {isRefused && <Pill tint="warn" icon="cloud-alert-outline" label="Not synced" />}
        </Cover>
        <View className="gap-2 p-3.5 pt-3">
          <View className="flex-row flex-wrap justify-end gap-x-3">
            <View className="min-w-32 flex-1">
              <Text variant="section" numberOfLines={2}>
                {trip.name}
              </Text>
              <Text variant="secondary">
                {formatDateRange(trip, today)}
                {others > 0 && ` · shared with ${others}`}
              </Text>
            </View>
            {spending && (
              <View className="items-end gap-px pt-0.5">
                <Text weight="semibold" tone={isOver ? 'bad' : 'text'}>
                  {formatAmount(spending.total, trip.homeCurrency)}
                </Text>
                <Text variant="secondary">
                  {budget === null ? 'spent' : `of ${formatAmount(budget, trip.homeCurrency)}`}
                </Text>
              </View>
            )}
          </View>
          {spending && budget !== null && (
            <ProgressBar
              thin
              label="Budget spent"
              share={Number(spending.total) / Number(budget)}
              tone={isOver ? 'bad' : 'brand'}
            />
          )}
          {!!spending?.needingRate.length && (
            <Text variant="secondary" tone="warn">
              Leaves out {countOf(spending.needingRate.length, 'expense')} with no rate
            </Text>
          )}
        </View>
      </Card>
    </Touchable>
  );
}
