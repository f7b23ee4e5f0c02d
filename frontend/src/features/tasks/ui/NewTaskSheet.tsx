import type { CalendarDate } from '@dayfarer/core/dates';
import type { Trip } from '@dayfarer/core/records';
import type { ReactNode } from 'react';
import { formatRelativeDate } from '@/shared/format/dates';
import { ReminderField } from '@/shared/notifications/ReminderField';
import { useWorkspace } from '@/shared/sync';
import { useToday } from '@/shared/time/useToday';
import { Button } from '@/shared/ui/Button';
import { ChipRow } from '@/shared/ui/ChipRow';
import { DateField } from '@/shared/ui/DateField';
import { FormTextField } from '@/shared/ui/form/FormTextField';
import { Sheet } from '@/shared/ui/Sheet';
import { TimeField } from '@/shared/ui/TimeField';
import { useSheet } from '@/shared/ui/useSheet';
import { useToast } from '@/shared/ui/useToast';
import { addTask } from '../model/taskEdits';
import { useNewTaskForm } from '../model/useNewTaskForm';
import { LeadField } from './LeadField';
import { TaskReminderNotice } from './TaskReminderNotice';

interface NewTaskSheetProps {
  /** When the task is due, unless the user says otherwise. */
  date: CalendarDate;
  /** Makes it a to-do of this trip. */
  trip?: Trip;
  onClose: () => void;
}

/** Stays open after a task is added, for the next one. */
export function NewTaskSheet({ date, trip, onClose }: NewTaskSheetProps): ReactNode {
  const workspace = useWorkspace();
  const today = useToday();
  const toast = useToast();
  const sheet = useSheet(onClose);
  const { control, task, typedTitle, pick, clear, setReminder, submit } = useNewTaskForm(
    date,
    (added) => {
      addTask(workspace, added, trip);
      toast(`Added to ${added.dueDate ? formatRelativeDate(added.dueDate, today) : 'Anytime'}`);
    }
  );

  return (
    <Sheet
      control={sheet}
      title={trip ? 'New to-do' : 'New task'}
      dirty={typedTitle.trim() !== ''}
      footer={<Button label={trip ? 'Add to-do' : 'Add task'} onPress={submit} />}
      testID="tasks-new-sheet"
    >
      <FormTextField
        control={control}
        name="title"
        label="Title"
        hideLabel
        placeholder={trip ? 'Check in online' : 'Call the bank tomorrow 9am'}
        hint={task.title && task.title !== typedTitle ? `Saves as “${task.title}”` : undefined}
        autoFocus
        returnKeyType="done"
        blurOnSubmit={false}
        onSubmitEditing={submit}
      />
      <ChipRow>
        {trip && (
          <LeadField
            appearance="chip"
            trip={trip}
            dueDate={task.dueDate}
            onChange={(picked) => pick('dueDate', picked)}
          />
        )}
        <DateField
          appearance="chip"
          label="Date"
          placeholder="Anytime"
          value={task.dueDate}
          onChange={(picked) => pick('dueDate', picked)}
          onClear={() => clear('dueDate')}
        />
        <TimeField
          appearance="chip"
          label="Time"
          value={task.dueTime}
          onChange={(picked) => pick('dueTime', picked)}
          onClear={() => clear('dueTime')}
        />
        <ReminderField
          appearance="chip"
          value={task.reminderOffsetMin}
          time={task.dueTime}
          onChange={setReminder}
        />
      </ChipRow>
      <TaskReminderNotice task={task} />
    </Sheet>
  );
}
