import type { CalendarDate } from '@dayfarer/core/dates';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { z } from 'zod';
import { formatDate } from '@/shared/format/dates';
import { MOTION_MS } from '@/shared/theme/tokens';
import { useNow } from '@/shared/time/useNow';
import { blankTask, newTaskSchema, parseTaskInput, type NewTask, type TypedTask } from './newTask';
import { warmUpParser, withoutWords } from './parseDateTime';

// After the sheet's animation, and usually before the first keystroke.
const WARM_UP_DELAY_MS = 2 * MOTION_MS;

interface NewTaskForm {
  control: Control<TypedTask, unknown, NewTask>;
  /** What saving would make. */
  task: NewTask;
  typedTitle: string;
  pick: (field: 'dueDate' | 'dueTime', value: string) => void;
  clear: (field: 'dueDate' | 'dueTime') => void;
  setReminder: (offsetMin: number | null) => void;
  /** Saves, and makes the form ready for the next task. */
  submit: () => void;
}

export function useNewTaskForm(date: CalendarDate, onSave: (task: NewTask) => void): NewTaskForm {
  const now = useNow();
  const isDayFirst = formatDate('2000-01-31', 'short').startsWith('31');
  const { control, getValues, handleSubmit, reset, setFocus, setValue } = useForm<
    TypedTask,
    unknown,
    NewTask
  >({
    defaultValues: blankTask(date),
    resolver: zodResolver(
      z
        .transform((form: TypedTask) => parseTaskInput(form, now, isDayFirst).task)
        .pipe(newTaskSchema)
    ),
  });
  const typed = useWatch({ control, compute: (form) => form });
  const parsed = parseTaskInput(typed, now, isDayFirst);
  const fromTitle = { dueDate: parsed.date, dueTime: parsed.time };

  useEffect(() => {
    const timer = setTimeout(warmUpParser, WARM_UP_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  // `date` changes at midnight. A stale default would make the next task overdue on creation.
  const previousDate = useRef(date);
  useEffect(() => {
    if (getValues('dueDate') === previousDate.current) setValue('dueDate', date);
    previousDate.current = date;
  }, [date, getValues, setValue]);

  return {
    control,
    task: parsed.task,
    typedTitle: typed.title,
    pick(field, value) {
      setValue('title', withoutWords(typed.title, [fromTitle[field]]));
      setValue(field, value);
    },
    clear(field) {
      const part = fromTitle[field];
      if (part) return setValue('dismissed', [...typed.dismissed, part.key]);
      setValue(field, null);
      if (field === 'dueTime') return;
      // A time or a reminder would imply today's date again.
      if (parsed.time) setValue('dismissed', [...typed.dismissed, parsed.time.key]);
      setValue('dueTime', null);
      setValue('reminderOffsetMin', null);
    },
    setReminder: (offsetMin) => setValue('reminderOffsetMin', offsetMin),
    submit: () =>
      void handleSubmit((task) => {
        onSave(task);
        setFocus('title');
        reset(blankTask(typed.dueDate), { keepFieldsRef: true });
      })(),
  };
}
