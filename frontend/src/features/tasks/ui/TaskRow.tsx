import type { CalendarDate } from '@dayfarer/core/dates';
import { byOrder } from '@dayfarer/core/order';
import type { Subtask, Task } from '@dayfarer/core/records';
import { memo, useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import { formatRelativeDate } from '@/shared/format/dates';
import { formatTime } from '@/shared/format/times';
import { describeOffset } from '@/shared/notifications/reminderOffsets';
import { usePlans } from '@/shared/sync';
import { CardRow } from '@/shared/ui/CardRow';
import { Checkbox } from '@/shared/ui/Checkbox';
import { classes } from '@/shared/ui/classes';
import { factsLine } from '@/shared/ui/factsLine';
import { IconButton } from '@/shared/ui/IconButton';
import { ListRow } from '@/shared/ui/ListRow';
import { SwipeToDelete } from '@/shared/ui/SwipeToDelete';
import { Text } from '@/shared/ui/Text';
import { formatDoneCount, isOverdue } from '../model/taskLists';
import { tripOf } from '../model/tripTodos';
import { useTaskActions } from '../model/useTaskActions';
import { EarnedXp } from './EarnedXp';

export interface TaskRowContext {
  today: CalendarDate;
  /** The date and the trip that the list is about, which its rows need not repeat. */
  listDate?: CalendarDate;
  listTripId?: string;
  /** Returns controls that replace the subtask toggle of `task`, or null to keep it. */
  renderActions?: (task: Task) => ReactNode;
  onOpen: (taskId: string) => void;
}

interface TaskRowProps extends TaskRowContext {
  taskId: string;
  first: boolean;
  last: boolean;
  expanded: boolean;
  onToggle: (taskId: string) => void;
}

export const TaskRow = memo(function TaskRow(props: TaskRowProps): ReactNode {
  const { first, last, ...content } = props;
  const { taskId, expanded } = content;
  const { remove } = useTaskActions();
  const removeTask = useCallback(() => remove('task', taskId), [remove, taskId]);
  return (
    <CardRow first={first} last={last}>
      <SwipeToDelete id={taskId} onDelete={removeTask}>
        <TaskRowContent {...content} />
      </SwipeToDelete>
      {expanded && <SubtaskChecklist taskId={taskId} />}
    </CardRow>
  );
});

/** Subscribes to the task itself, so that an edit does not re-render the swipe gesture around it. */
function TaskRowContent(props: Omit<TaskRowProps, 'first' | 'last'>): ReactNode {
  const { taskId, expanded, renderActions, onOpen, onToggle } = props;
  const { tick } = useTaskActions();
  const task = usePlans((plans) => plans.find('task', { id: taskId }));
  const subtasks = usePlans((plans) => plans.subtasksOf(taskId));
  const tripName = usePlans((plans) => task && tripOf(task, plans)?.name);
  if (!task) return null;
  const hasSubtasks = subtasks.length > 0;

  return (
    <ListRow
      title={task.title}
      subtitle={factsOf(task, props, subtasks, tripName)}
      done={task.done}
      trailing={<EarnedXp tick={task} />}
      onPress={() => onOpen(task.id)}
      startControl={
        <Checkbox
          label={task.title}
          checked={task.done}
          onChange={(done) => tick('task', task.id, done)}
        />
      }
      endControl={
        renderActions?.(task) ??
        (hasSubtasks && (
          <IconButton
            icon={expanded ? 'chevron-up' : 'chevron-down'}
            size={20}
            tone="quiet"
            label={`${expanded ? 'Hide' : 'Show'} subtasks of ${task.title}`}
            onPress={() => onToggle(task.id)}
          />
        ))
      }
      testID="tasks-list-row"
    />
  );
}

function factsOf(
  task: Task,
  { today, listDate, listTripId }: TaskRowContext,
  subtasks: readonly Subtask[],
  tripName: string | undefined
): ReactNode {
  const { dueDate, dueTime, reminderOffsetMin } = task;
  const showsDate = dueDate !== null && dueDate !== listDate;
  const showsReminder = reminderOffsetMin !== null && !task.done;
  const showsTrip = tripName !== undefined && task.forTripId !== listTripId;
  return factsLine([
    showsDate && {
      text: formatRelativeDate(dueDate, today),
      tone: isOverdue(task, today) ? 'bad' : undefined,
    },
    dueTime !== null && { text: formatTime(dueTime) },
    showsReminder && { icon: 'bell-outline', text: describeOffset(reminderOffsetMin, dueTime) },
    subtasks.length > 0 && { icon: 'format-list-checks', text: formatDoneCount(subtasks) },
    task.routineId !== null && { icon: 'repeat', text: 'Routine' },
    showsTrip && { icon: 'bag-suitcase-outline', text: tripName },
    task.notes !== '' && { icon: 'text', text: 'Notes' },
  ]);
}

function SubtaskChecklist({ taskId }: { taskId: string }): ReactNode {
  const { tick } = useTaskActions();
  const subtasks = usePlans((plans) => plans.subtasksOf(taskId));
  if (subtasks.length === 0) return null;
  return (
    <View className="pb-1.5 pl-10 pr-3.5">
      {[...subtasks].sort(byOrder).map((subtask) => (
        <View key={subtask.id} className="flex-row items-center gap-0.5">
          <Checkbox
            label={subtask.title}
            checked={subtask.done}
            onChange={(done) => tick('subtask', subtask.id, done)}
          />
          <Text
            tone={subtask.done ? 'quiet' : 'text'}
            numberOfLines={3}
            className={classes('flex-1 py-1 pr-2', subtask.done && 'line-through')}
          >
            {subtask.title}
          </Text>
          <EarnedXp tick={subtask} />
        </View>
      ))}
    </View>
  );
}
