import { addDays } from '@dayfarer/core/dates';
import type { Lodging } from '@dayfarer/core/records';
import { lodgingForNight } from '@dayfarer/core/trips';
import type { ReactNode } from 'react';
import { formatDate } from '@/shared/format/dates';
import { listNightsToBook } from '@/shared/lodging/nightsToBook';
import { DirectionsButton } from '@/shared/maps/DirectionsButton';
import { usePlans } from '@/shared/sync';
import type { TripDayProps } from './tripDayProps';
import { TripRow } from './TripRow';

const ICON_COLUMN_PX = 34;

interface TonightProps extends TripDayProps {
  onOpen: (lodging: Lodging) => void;
  onBook: () => void;
}

/** The lodging to leave today, and the one to sleep at. */
export function Tonight({ trip, today, onOpen, onBook }: TonightProps): ReactNode {
  const lodgings = usePlans((plans) => plans.inTrip('lodging', trip.id));
  const needsBooking = usePlans((plans) => listNightsToBook(plans, trip).includes(today));
  const leaving = lodgings.find(({ checkOut }) => checkOut === today);
  const staying = lodgingForNight(lodgings, today);
  const checkOut = ({ checkOut: date }: Lodging): string =>
    date === addDays(today, 1) ? 'tomorrow' : formatDate(date, 'short');

  return (
    <>
      {leaving && (
        <TripRow
          icon="door-open"
          title={leaving.name}
          subtitle="Check out today"
          onPress={() => onOpen(leaving)}
        />
      )}
      {staying && (
        <TripRow
          icon="bed-outline"
          title={staying.name}
          subtitle={`Tonight · check out ${checkOut(staying)}`}
          endControl={<DirectionsButton to={{ text: staying.address || staying.name }} />}
          code={
            staying.checkIn === today
              ? { text: staying.confirmationCode, indent: ICON_COLUMN_PX }
              : undefined
          }
          onPress={() => onOpen(staying)}
        />
      )}
      {needsBooking && (
        <TripRow
          icon="bed-outline"
          tone="warn"
          title="No lodging for tonight"
          chevron
          onPress={onBook}
        />
      )}
    </>
  );
}
