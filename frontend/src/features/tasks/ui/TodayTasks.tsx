import type { CalendarDate } from '@dayfarer/core/dates';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePlans, useIsOnline } from '@/shared/sync';
import { EmptyState } from '@/shared/ui/EmptyState';
import { SectionHeading } from '@/shared/ui/SectionHeading';
import { Spinner } from '@/shared/ui/Spinner';
import { useJustTicked } from '../model/justTicked';
import { formatDoneCount, todayLists } from '../model/taskLists';
import { useTaskActions } from '../model/useTaskActions';
import { TaskList, type TaskListSlots } from './TaskList';

interface TodayTasksProps extends TaskListSlots {
  today: CalendarDate;
  onAdd: () => void;
}

export function TodayTasks({ today, onAdd, ...slots }: TodayTasksProps): ReactNode {
  const plans = usePlans((current) => current);
  const { move } = useTaskActions();
  const { overdue, day, anytime } = todayLists(plans, today, useJustTicked());
  const late = overdue.filter(({ done }) => !done);
  const moveLate =
    late.length > 0 ? { label: 'Move to today', onPress: () => move(late, today) } : undefined;

  return (
    <TaskList
      {...slots}
      today={today}
      listDate={today}
      sections={[
        {
          key: 'overdue',
          heading: <SectionHeading title="Overdue" tone="bad" action={moveLate} />,
          tasks: overdue,
        },
        {
          key: 'day',
          heading: <SectionHeading title="Your day" detail={`${formatDoneCount(day)} done`} />,
          tasks: day,
        },
        { key: 'anytime', heading: <SectionHeading title="Anytime" />, tasks: anytime },
      ]}
      empty={
        <View className="pt-12">
          {plans.hasPulled ? <NothingPlanned onAdd={onAdd} /> : <FirstPull />}
        </View>
      }
    />
  );
}

function NothingPlanned({ onAdd }: { onAdd: () => void }): ReactNode {
  return (
    <EmptyState
      icon="white-balance-sunny"
      title="Nothing planned — add a task."
      message="Tick off one a day to build a streak."
      action={{ label: 'Plan your day', onPress: onAdd }}
    />
  );
}

function FirstPull(): ReactNode {
  if (useIsOnline()) return <Spinner label="Loading your plans" />;
  return (
    <EmptyState
      icon="cloud-off-outline"
      tint="neutral"
      title="Your plans aren’t on this device yet"
      message="They arrive once you are online. You can add tasks meanwhile."
    />
  );
}
