import type { ReactNode } from 'react';
import { EmptyState } from '@/shared/ui/EmptyState';
import { TabScreen } from '@/shared/ui/TabScreen';

export function TripsPage(): ReactNode {
  return (
    <TabScreen title="Trips">
      <EmptyState icon="bag-suitcase-outline" title="No trips yet" />
    </TabScreen>
  );
}
