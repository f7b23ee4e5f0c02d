import type { CalendarDate } from '@dayfarer/core/dates';
import { countOf } from '@dayfarer/core/text';
import type { ReactNode } from 'react';
import { tasksOn } from '@/shared/agenda';
import { formatDate } from '@/shared/format/dates';
import { usePlans } from '@/shared/sync';
import { Card } from '@/shared/ui/Card';
import { ListRow } from '@/shared/ui/ListRow';
import { SectionHeading } from '@/shared/ui/SectionHeading';
import { useJustTicked } from '../model/justTicked';
import { inListOrder } from '../model/taskLists';
import { TaskList, type TaskListSlots } from './TaskList';

interface DayTasksProps extends TaskListSlots {
  date: CalendarDate;
  today: CalendarDate;
  onAdd: () => void;
}

export function DayTasks({ date, today, onAdd, ...slots }: DayTasksProps): ReactNode {
  const tasks = inListOrder(
    usePlans((plans) => tasksOn(plans, date, today)),
    useJustTicked()
  );
  const isKnown = usePlans((plans) => plans.hasPulled && (plans.hasHistory || date >= today));
  const count = tasks.length > 0 ? countOf(tasks.length, 'task') : 'No tasks';
  const heading = (
    <SectionHeading title={formatDate(date, 'long')} detail={isKnown ? count : 'Loading…'} />
  );

  return (
    <TaskList
      {...slots}
      today={today}
      listDate={date}
      sections={[{ key: 'day', heading, tasks }]}
      empty={
        <>
          {heading}
          <Card>
            <ListRow icon="plus" title="Plan this day" tone="brandText" strong onPress={onAdd} />
          </Card>
        </>
      }
    />
  );
}
