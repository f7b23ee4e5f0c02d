import type { CalendarDate, DateRange } from '@dayfarer/core/dates';
import { compareText, countOf } from '@dayfarer/core/text';
import { useState, type ReactNode } from 'react';
import { listNightsToBook } from '@/shared/lodging/nightsToBook';
import { usePlans } from '@/shared/sync';
import { Card } from '@/shared/ui/Card';
import { ListRow } from '@/shared/ui/ListRow';
import { SectionHeading } from '@/shared/ui/SectionHeading';
import {
  newLodgingValues,
  type LodgingActions,
  type LodgingEntry,
  type TypedLodging,
} from '../model/lodgingForm';
import { LodgingRow } from './LodgingRow';
import { LodgingSheet } from './LodgingSheet';
import { stayLabel } from './stayLabels';

interface LodgingSectionProps {
  /** Undefined for a new trip. */
  tripId: string | undefined;
  /** Null until a new trip has its dates. */
  dates: DateRange | null;
  today: CalendarDate;
  lodgings: readonly LodgingEntry[];
  /** Null on a trip that cannot be edited. */
  actions: LodgingActions | null;
}

export function LodgingSection({
  tripId,
  dates,
  today,
  lodgings,
  actions,
}: LodgingSectionProps): ReactNode {
  const [opened, setOpened] = useState<LodgingEntry | TypedLodging | null>(null);
  const inOrder = [...lodgings].sort((a, b) => compareText(a.checkIn, b.checkIn));
  const openNights = usePlans((plans) =>
    dates ? listNightsToBook(plans, { ...dates, id: tripId }, lodgings) : []
  );
  if (!actions && lodgings.length === 0) return null;

  return (
    <>
      <SectionHeading
        title="Lodging"
        detail={openNights.length > 0 ? `${countOf(openNights.length, 'night')} to book` : ''}
      />
      <Card divided>
        {inOrder.map((lodging) => (
          <LodgingRow
            key={lodging.id}
            lodging={lodging}
            when={stayLabel(lodging, today)}
            onPress={actions ? () => setOpened(lodging) : undefined}
          />
        ))}
        {actions && (
          <ListRow
            icon="plus"
            title="Add lodging"
            tone="brandText"
            strong
            onPress={() => setOpened(newLodgingValues(dates, openNights))}
          />
        )}
      </Card>
      {actions && opened && (
        <LodgingSheet opened={opened} actions={actions} onClose={() => setOpened(null)} />
      )}
    </>
  );
}
