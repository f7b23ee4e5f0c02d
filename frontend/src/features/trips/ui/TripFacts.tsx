import { CURRENCIES } from '@dayfarer/core/currencies';
import type { CalendarDate } from '@dayfarer/core/dates';
import type { Trip } from '@dayfarer/core/records';
import type { ReactNode } from 'react';
import { formatDateRange } from '@/shared/format/dates';
import { formatAmount } from '@/shared/format/money';
import { Card } from '@/shared/ui/Card';
import { ListRow } from '@/shared/ui/ListRow';

/** The trip's own fields, for someone who cannot change them. */
export function TripFacts({ trip, today }: { trip: Trip; today: CalendarDate }): ReactNode {
  const budget = trip.budget === null ? 'No limit' : formatAmount(trip.budget, trip.currency);
  return (
    <Card divided>
      <ListRow icon="bag-suitcase-outline" title={trip.name} strong />
      <ListRow icon="calendar-outline" title="Dates" value={formatDateRange(trip, today)} />
      <ListRow icon="wallet-outline" title="Budget" value={budget} />
      <ListRow
        icon="home-outline"
        title="Home currency"
        value={CURRENCIES.get(trip.homeCurrency)?.name}
      />
    </Card>
  );
}
