import type { CalendarDate } from '@dayfarer/core/dates';
import type { ReactNode } from 'react';
import { usePlans } from '@/shared/sync';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { describeResting } from '../model/describeRoutines';

export function RestingNote({ today }: { today: CalendarDate }): ReactNode {
  const routines = usePlans((plans) => plans.routines());
  const trips = usePlans((plans) => plans.trips());
  const note = describeResting(routines, trips, today);
  if (!note) return null;
  return (
    <Text variant="secondary" className="pt-2.5">
      <Icon name="sleep" size={15} tone="quiet" /> {note}
    </Text>
  );
}
