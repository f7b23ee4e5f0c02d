import type { ReactNode } from 'react';
import { GenerateWithAi } from '@/features/ai-packing/ui/GenerateWithAi';
import { PackingList } from '@/features/packing/ui/PackingList';
import { TabFrame } from './TabFrame';
import type { TripTabProps } from './tripTabProps';

export function PackingTab({ trip, canEdit }: TripTabProps): ReactNode {
  return (
    <TabFrame footer={canEdit && <GenerateWithAi trip={trip} />}>
      <PackingList tripId={trip.id} canEdit={canEdit} />
    </TabFrame>
  );
}
