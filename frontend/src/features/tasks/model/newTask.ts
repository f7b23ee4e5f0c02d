import { localDate, type CalendarDate } from '@dayfarer/core/dates';
import { KINDS } from '@dayfarer/core/records';
import { z } from 'zod';
import { parseDateTime, withoutWords, type ParsedDateTime } from './parseDateTime';

const { title, dueDate, dueTime, reminderOffsetMin } = KINDS.task.fields;

export const newTaskSchema = z.object({
  title,
  dueDate: dueDate.unwrap(),
  dueTime: dueTime.unwrap(),
  reminderOffsetMin: reminderOffsetMin.unwrap(),
});
export type NewTask = z.output<typeof newTaskSchema>;

/** The form: the title as typed, and what was picked by hand. */
export interface TypedTask extends NewTask {
  /** Keys of what the user has said is no date or time, and so stays in the title. */
  dismissed: string[];
}

export function blankTask(date: CalendarDate | null): TypedTask {
  return { title: '', dueDate: date, dueTime: null, reminderOffsetMin: null, dismissed: [] };
}

/** The task that saving would make, and the parts of it that came from the title. */
export function parseTaskInput(
  typed: TypedTask,
  now: Date,
  isDayFirst: boolean
): ParsedDateTime & { task: NewTask } {
  const read = parseDateTime(typed.title, now, isDayFirst);
  const [date, time] = [read.date, read.time].map((part) =>
    part && !typed.dismissed.includes(part.key) ? part : undefined
  );
  const dueTime = time?.value ?? typed.dueTime;
  const needsDate = dueTime !== null || typed.reminderOffsetMin !== null;
  const task = {
    title: withoutWords(typed.title, [date, time]),
    dueDate: date?.value ?? typed.dueDate ?? (needsDate ? localDate(now) : null),
    dueTime,
    reminderOffsetMin: typed.reminderOffsetMin,
  };
  return { task, date, time };
}
