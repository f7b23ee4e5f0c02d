import type { CalendarDate } from '@dayfarer/core/dates';
import { KINDS, routineInstanceId, type Routine } from '@dayfarer/core/records';
import { z } from 'zod';
import type { Workspace } from '@/shared/sync';

const { title, weekdays, time, reminderOffsetMin, runs } = KINDS.routine.fields;

export const routineFormSchema = z
  .object({
    title,
    weekdays,
    time: time.unwrap(),
    reminderOffsetMin: reminderOffsetMin.unwrap(),
    runs: runs.unwrap(),
  })
  .overwrite((form) => (form.time ? form : { ...form, reminderOffsetMin: null }));
export type RoutineForm = z.output<typeof routineFormSchema>;

export const NEW_ROUTINE: RoutineForm = {
  title: '',
  weekdays: [1, 2, 3, 4, 5, 6, 7],
  time: null,
  reminderOffsetMin: null,
  runs: 'always',
};

/** Saves what differs from the routine as the form opened it, also to today's unticked task. */
export function editRoutine(
  workspace: Workspace,
  opened: Routine,
  form: RoutineForm,
  today: CalendarDate
): void {
  const { write } = workspace;
  const changed: Partial<RoutineForm> = Object.fromEntries(
    Object.entries(form).filter(
      ([name, value]) => String(value) !== String(opened[name as keyof RoutineForm])
    )
  );
  const instance = workspace.plans().find('task', { id: routineInstanceId(opened.id, today) });
  write.batch(() => {
    write.update('routine', opened, changed);
    if (!instance || instance.done) return;
    write.update('task', instance, {
      title: changed.title,
      dueTime: changed.time,
      reminderOffsetMin: changed.reminderOffsetMin,
    });
  });
}
