import type { CalendarDate } from '@dayfarer/core/dates';
import type { Task, Trip } from '@dayfarer/core/records';
import { countOf } from '@dayfarer/core/text';
import { useCallback, type ReactNode } from 'react';
import { usePlans } from '@/shared/sync';
import { Chip } from '@/shared/ui/Chip';
import { ChipRow } from '@/shared/ui/ChipRow';
import { EmptyState } from '@/shared/ui/EmptyState';
import { SectionHeading } from '@/shared/ui/SectionHeading';
import { useJustTicked } from '../model/justTicked';
import { formatDoneCount, inListOrder } from '../model/taskLists';
import { datesAround, tasksDuring } from '../model/tripTodos';
import { useTaskActions } from '../model/useTaskActions';
import { MoveTaskButtons } from './MoveTaskButtons';
import { TaskList } from './TaskList';

interface TripTodosProps {
  trip: Trip;
  today: CalendarDate;
  onOpen: (taskId: string) => void;
  onAdd: () => void;
}

export function TripTodos({ trip, today, onOpen, onAdd }: TripTodosProps): ReactNode {
  const justTicked = useJustTicked();
  const todos = usePlans((plans) => plans.tasksForTrip(trip.id));
  const clashing = usePlans((plans) => tasksDuring(trip, plans.openTasks()));

  const renderActions = useCallback(
    (task: Task) =>
      clashing.length > 1 && clashing.includes(task) ? (
        <MoveTaskButtons task={task} {...datesAround(trip, today)} />
      ) : null,
    [clashing, trip, today]
  );

  const invitation = (
    <EmptyState
      icon="checkbox-marked-circle-plus-outline"
      title="Nothing to do before you go"
      message="To-dos show on Today when they are due, and move with the trip. Only you see them."
      action={{ label: 'Add the first one', onPress: onAdd }}
    />
  );

  return (
    <TaskList
      today={today}
      listTripId={trip.id}
      renderActions={renderActions}
      onOpen={onOpen}
      header={todos.length === 0 ? invitation : undefined}
      sections={[
        {
          key: 'todos',
          heading: (
            <SectionHeading first title={trip.name} detail={`${formatDoneCount(todos)} done`} />
          ),
          tasks: inListOrder(todos, justTicked),
        },
        {
          key: 'clashing',
          heading: <ClashingHeading trip={trip} today={today} tasks={clashing} />,
          tasks: inListOrder(clashing, justTicked),
        },
      ]}
    />
  );
}

interface ClashingHeadingProps extends Pick<TripTodosProps, 'trip' | 'today'> {
  tasks: readonly Task[];
}

function ClashingHeading({ trip, today, tasks }: ClashingHeadingProps): ReactNode {
  const { move } = useTaskActions();
  const { before, after } = datesAround(trip, today);
  return (
    <>
      <SectionHeading title="Due while you’re away" detail={countOf(tasks.length, 'task')} />
      <ChipRow className="pb-3">
        {before && (
          <Chip
            label={tasks.length > 1 ? 'Move all before' : 'Move before the trip'}
            icon="calendar-arrow-left"
            tint="brand"
            onPress={() => move(tasks, before)}
          />
        )}
        <Chip
          label={tasks.length > 1 ? 'Move all after' : 'Move after the trip'}
          icon="calendar-arrow-right"
          tint="brand"
          onPress={() => move(tasks, after)}
        />
      </ChipRow>
    </>
  );
}
