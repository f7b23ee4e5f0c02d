import type { Routine } from '@dayfarer/core/records';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useController, useForm, useWatch, type Control } from 'react-hook-form';
import { ReminderField } from '@/shared/notifications/ReminderField';
import { ReminderNotice } from '@/shared/notifications/ReminderNotice';
import { SAME_DAY_OFFSETS } from '@/shared/notifications/reminderOffsets';
import { useWorkspace } from '@/shared/sync';
import { useToday } from '@/shared/time/useToday';
import { Button } from '@/shared/ui/Button';
import { FormChipsField } from '@/shared/ui/form/FormChipsField';
import { FormTextField } from '@/shared/ui/form/FormTextField';
import { FormTimeField } from '@/shared/ui/form/FormTimeField';
import { SaveOrDelete } from '@/shared/ui/form/SaveOrDelete';
import { Sheet } from '@/shared/ui/Sheet';
import { useSheet } from '@/shared/ui/useSheet';
import { useRemoveWithUndo } from '@/shared/undo/useRemoveWithUndo';
import { RUNS_LABELS } from '../model/describeRoutines';
import {
  editRoutine,
  NEW_ROUTINE,
  routineFormSchema,
  type RoutineForm,
} from '../model/routineForm';
import { WeekdaysField } from './WeekdaysField';

const RUNS_OPTIONS = routineFormSchema.shape.runs.options.map((value) => ({
  value,
  label: RUNS_LABELS[value],
}));

interface RoutineSheetProps {
  /** As it was when the sheet opened. Without one, the sheet makes a new routine. */
  routine?: Routine;
  onClose: () => void;
}

export function RoutineSheet({ routine, onClose }: RoutineSheetProps): ReactNode {
  const workspace = useWorkspace();
  const today = useToday();
  const removeWithUndo = useRemoveWithUndo();
  const sheet = useSheet(onClose);
  const { control, handleSubmit, formState } = useForm<RoutineForm>({
    resolver: zodResolver(routineFormSchema),
    defaultValues: routine ?? NEW_ROUTINE,
  });

  const save = handleSubmit((form) => {
    if (routine) editRoutine(workspace, routine, form, today);
    else workspace.write.create('routine', form);
    sheet.close();
  });

  function remove(removed: Routine): void {
    removeWithUndo('routine', removed, 'Routine deleted');
    sheet.close();
  }

  return (
    <Sheet
      control={sheet}
      title={routine ? 'Edit routine' : 'New routine'}
      dirty={formState.isDirty}
      footer={
        routine ? (
          <SaveOrDelete onSave={save} onDelete={() => remove(routine)} />
        ) : (
          <Button label="Save routine" onPress={save} />
        )
      }
    >
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="Morning run"
        autoFocus={!routine}
      />
      <Controller
        control={control}
        name="weekdays"
        render={({ field, fieldState }) => (
          <WeekdaysField
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormTimeField control={control} name="time" label="Time" placeholder="Any time" clearable />
      <RoutineReminder control={control} />
      <FormChipsField control={control} name="runs" label="Runs" options={RUNS_OPTIONS} />
    </Sheet>
  );
}

function RoutineReminder({ control }: { control: Control<RoutineForm> }): ReactNode {
  const time = useWatch({ control, name: 'time' });
  const { value, onChange } = useController({ control, name: 'reminderOffsetMin' }).field;
  if (!time) return null;
  return (
    <>
      <ReminderField value={value} time={time} offsets={SAME_DAY_OFFSETS} onChange={onChange} />
      {value !== null && <ReminderNotice />}
    </>
  );
}
