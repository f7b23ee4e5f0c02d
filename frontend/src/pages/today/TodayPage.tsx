import type { ReactNode } from 'react';
import { formatDate } from '@/shared/format/dates';
import { useToday } from '@/shared/time/useToday';
import { EmptyState } from '@/shared/ui/EmptyState';
import { TabScreen } from '@/shared/ui/TabScreen';

export function TodayPage(): ReactNode {
  const today = useToday();
  return (
    <TabScreen title="Today" overline={formatDate(today, 'long')}>
      <EmptyState icon="white-balance-sunny" title="Nothing planned — add a task." />
    </TabScreen>
  );
}
