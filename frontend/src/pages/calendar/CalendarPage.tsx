import type { ReactNode } from 'react';
import { formatDate } from '@/shared/format/dates';
import { useToday } from '@/shared/time/useToday';
import { EmptyState } from '@/shared/ui/EmptyState';
import { TabScreen } from '@/shared/ui/TabScreen';

export function CalendarPage(): ReactNode {
  const today = useToday();
  return (
    <TabScreen title={formatDate(today, 'monthAndYear')}>
      <EmptyState icon="calendar-month-outline" title="Nothing planned this month" />
    </TabScreen>
  );
}
