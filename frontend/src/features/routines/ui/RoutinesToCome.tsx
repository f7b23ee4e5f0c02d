import type { CalendarDate } from '@dayfarer/core/dates';
import type { Routine } from '@dayfarer/core/records';
import type { ReactNode } from 'react';
import { routinesToCome } from '@/shared/agenda';
import { formatTime } from '@/shared/format/times';
import { usePlans } from '@/shared/sync';
import { Card } from '@/shared/ui/Card';
import { ListRow } from '@/shared/ui/ListRow';
import { SectionHeading } from '@/shared/ui/SectionHeading';

interface RoutinesToComeProps {
  date: CalendarDate;
  today: CalendarDate;
  onOpen: (routine: Routine) => void;
}

export function RoutinesToCome({ date, today, onOpen }: RoutinesToComeProps): ReactNode {
  const routines = usePlans((plans) => routinesToCome(plans, date, today));
  if (routines.length === 0) return null;
  return (
    <>
      <SectionHeading title="Routines to come" />
      <Card divided>
        {routines.map((routine) => (
          <ListRow
            key={routine.id}
            icon="repeat"
            title={routine.title}
            subtitle={routine.time && formatTime(routine.time)}
            chevron
            onPress={() => onOpen(routine)}
          />
        ))}
      </Card>
    </>
  );
}
