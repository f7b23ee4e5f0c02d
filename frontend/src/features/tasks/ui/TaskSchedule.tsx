import { addDays, type CalendarDate } from '@dayfarer/core/dates';
import type { Task } from '@dayfarer/core/records';
import type { ReactNode } from 'react';
import { formatRelativeDate } from '@/shared/format/dates';
import { ReminderField } from '@/shared/notifications/ReminderField';
import { useWorkspace } from '@/shared/sync';
import { useToday } from '@/shared/time/useToday';
import { Banner } from '@/shared/ui/Banner';
import { Chip } from '@/shared/ui/Chip';
import { ChipRow } from '@/shared/ui/ChipRow';
import { DateField } from '@/shared/ui/DateField';
import { Field } from '@/shared/ui/Field';
import { TimeField } from '@/shared/ui/TimeField';
import { moveTasks, setTiming } from '../model/taskEdits';
import { TaskReminderNotice } from './TaskReminderNotice';

const QUICK_MOVES = [
  { label: 'Today', days: 0 },
  { label: 'Tomorrow', days: 1 },
  { label: 'In a week', days: 7 },
];

interface TaskScheduleProps {
  task: Task;
  /** Undefined if the task has no routine, or its routine was deleted. */
  onEditRoutine: (() => void) | undefined;
}

export function TaskSchedule({ task, onEditRoutine }: TaskScheduleProps): ReactNode {
  const workspace = useWorkspace();
  const today = useToday();
  const moveTo = (date: CalendarDate | null): void => moveTasks(workspace, [task], date);
  // A routine has one task a date, so that task keeps its date.
  const canMove = task.routineId === null;

  return (
    <>
      <ChipRow>
        {canMove && (
          <DateField
            appearance="chip"
            label="Date"
            placeholder="Anytime"
            value={task.dueDate}
            onChange={moveTo}
            onClear={() => moveTo(null)}
          />
        )}
        <TimeField
          appearance="chip"
          label="Time"
          value={task.dueTime}
          onChange={(dueTime) => setTiming(workspace, task, { dueTime }, today)}
          onClear={() => setTiming(workspace, task, { dueTime: null }, today)}
        />
        <ReminderField
          appearance="chip"
          value={task.reminderOffsetMin}
          time={task.dueTime}
          onChange={(reminderOffsetMin) => setTiming(workspace, task, { reminderOffsetMin }, today)}
        />
      </ChipRow>
      {!task.done && <TaskReminderNotice task={task} />}
      {!canMove && (
        <Banner
          icon="repeat"
          message={`${formatRelativeDate(task.dueDate ?? today, today)}, from a routine. Changes here are for this day only.`}
          action={onEditRoutine && { label: 'Edit routine', onPress: onEditRoutine }}
        />
      )}
      {canMove && !task.done && (
        <Field label="Move to">
          <ChipRow role="group" aria-label="Move to">
            {QUICK_MOVES.filter(({ days }) => addDays(today, days) !== task.dueDate).map(
              ({ label, days }) => (
                <Chip
                  key={label}
                  label={label}
                  tint="neutral"
                  onPress={() => moveTo(addDays(today, days))}
                />
              )
            )}
          </ChipRow>
        </Field>
      )}
    </>
  );
}
