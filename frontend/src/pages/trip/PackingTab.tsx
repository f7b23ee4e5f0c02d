import type { ReactNode } from 'react';
import { PackingList } from '@/features/packing/ui/PackingList';
import { TabFrame } from './TabFrame';
import type { TripTabProps } from './tripTabProps';

export function PackingTab({ trip, canEdit }: TripTabProps): ReactNode {
  return (
    <TabFrame>
      <PackingList tripId={trip.id} canEdit={canEdit} />
    </TabFrame>
  );
}
