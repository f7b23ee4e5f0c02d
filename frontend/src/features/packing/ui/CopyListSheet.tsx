import type { Trip } from '@dayfarer/core/records';
import { countOf } from '@dayfarer/core/text';
import type { ReactNode } from 'react';
import { formatDateRange } from '@/shared/format/dates';
import { usePlans } from '@/shared/sync';
import { useToday } from '@/shared/time/useToday';
import { ActionMenu, type MenuAction } from '@/shared/ui/ActionMenu';

interface CopyListSheetProps {
  trips: readonly Trip[];
  onCopy: (tripId: string) => void;
  onClose: () => void;
}

export function CopyListSheet({ trips, onCopy, onClose }: CopyListSheetProps): ReactNode {
  const today = useToday();
  const counts = usePlans((plans) => trips.map(({ id }) => plans.inTrip('packingItem', id).length));
  const actions = trips.map((trip, index): MenuAction => ({
    icon: 'bag-suitcase-outline',
    label: trip.name,
    detail: `${formatDateRange(trip, today)} · ${countOf(counts[index] ?? 0, 'item')}`,
    onPress: () => onCopy(trip.id),
  }));
  return <ActionMenu title="Copy the list of" actions={actions} onClose={onClose} />;
}
