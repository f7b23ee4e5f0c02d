import { addDays, daysBetween } from '@dayfarer/core/dates';
import { KINDS } from '@dayfarer/core/records';
import { countOf } from '@dayfarer/core/text';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';
import { Button } from '@/shared/ui/Button';
import { DateField } from '@/shared/ui/DateField';
import { FieldPair } from '@/shared/ui/FieldPair';
import { changedValues } from '@/shared/ui/form/changedValues';
import { FormCodeField } from '@/shared/ui/form/FormCodeField';
import { FormTextField } from '@/shared/ui/form/FormTextField';
import { SaveOrDelete } from '@/shared/ui/form/SaveOrDelete';
import { Sheet } from '@/shared/ui/Sheet';
import { useSheet } from '@/shared/ui/useSheet';
import {
  lodgingFormSchema,
  type LodgingActions,
  type LodgingEntry,
  type LodgingValues,
  type TypedLodging,
} from '../model/lodgingForm';

interface LodgingSheetProps {
  /** The lodging to edit, or the first values of a new one. */
  opened: LodgingEntry | TypedLodging;
  actions: LodgingActions;
  onClose: () => void;
}

export function LodgingSheet({ opened, actions, onClose }: LodgingSheetProps): ReactNode {
  const sheet = useSheet(onClose);
  const lodging = 'id' in opened ? opened : null;
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(lodgingFormSchema),
    defaultValues: opened,
  });

  const save = handleSubmit((values) => {
    if (lodging) actions.edit(lodging, changedValues(lodging, values, KINDS.lodging.together));
    else actions.add(values);
    sheet.close();
  });

  function remove(entry: LodgingEntry): void {
    actions.remove(entry);
    sheet.close();
  }

  return (
    <Sheet
      control={sheet}
      title={lodging ? 'Edit lodging' : 'New lodging'}
      dirty={formState.isDirty}
      footer={
        lodging ? (
          <SaveOrDelete onSave={save} onDelete={() => remove(lodging)} />
        ) : (
          <Button label="Add lodging" onPress={save} />
        )
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="A hotel, a flat, a friend’s place"
        autoFocus={!lodging}
      />
      <FormTextField control={control} name="address" label="Address" icon="map-marker-outline" />
      <StayFields control={control} />
      <FormCodeField control={control} name="confirmationCode" />
    </Sheet>
  );
}

interface StayFieldsProps {
  control: Control<TypedLodging, unknown, LodgingValues>;
}

function StayFields({ control }: StayFieldsProps): ReactNode {
  const arrival = useController({ control, name: 'checkIn' });
  const departure = useController({ control, name: 'checkOut' });
  const [checkIn, checkOut] = [arrival.field.value, departure.field.value];
  const nights = checkIn && checkOut ? daysBetween(checkIn, checkOut) : 0;

  function pickCheckIn(date: string): void {
    arrival.field.onChange(date);
    departure.field.onChange(checkOut && checkOut > date ? checkOut : addDays(date, 1));
  }

  return (
    <FieldPair>
      <DateField
        label="Check-in"
        value={checkIn}
        error={arrival.fieldState.error?.message}
        onChange={pickCheckIn}
      />
      <DateField
        label="Check-out"
        value={checkOut}
        error={departure.fieldState.error?.message}
        hint={nights > 0 ? countOf(nights, 'night') : undefined}
        onChange={departure.field.onChange}
      />
    </FieldPair>
  );
}
