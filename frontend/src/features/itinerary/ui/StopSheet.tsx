import { RIDE_KINDS, type ItineraryItem } from '@dayfarer/core/records';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Button } from '@/shared/ui/Button';
import { changedValues } from '@/shared/ui/form/changedValues';
import { FormTextField } from '@/shared/ui/form/FormTextField';
import { SaveOrDelete } from '@/shared/ui/form/SaveOrDelete';
import { Segments } from '@/shared/ui/Segments';
import { Sheet } from '@/shared/ui/Sheet';
import { useSheet } from '@/shared/ui/useSheet';
import type { Day } from '../model/rows';
import {
  newStopValues,
  RIDE_NAMES,
  stopFormSchema,
  stopValuesOf,
  withoutHiddenFields,
  type StopValues,
} from '../model/stopForm';
import type { Itinerary } from '../model/useItinerary';
import { RideFields } from './RideFields';
import { VisitFields } from './VisitFields';

const KINDS = [
  { value: null, label: 'Stop' },
  ...RIDE_KINDS.map((value) => ({ value, label: RIDE_NAMES[value] })),
];

interface StopSheetProps {
  /** Left out for a new stop, which starts on `date`. */
  item?: ItineraryItem;
  date?: Day['date'];
  itinerary: Itinerary;
  onClose: () => void;
}

export function StopSheet({ item, date = null, itinerary, onClose }: StopSheetProps): ReactNode {
  const { days, actions } = itinerary;
  const sheet = useSheet(onClose);
  const [opened] = useState(() => (item ? stopValuesOf(item) : newStopValues(date)));
  const form = useForm<StopValues>({
    resolver: zodResolver(stopFormSchema),
    defaultValues: opened,
  });
  const { control, formState } = form;
  const { field: kind } = useController({ control, name: 'ride' });
  const noun = kind.value ? RIDE_NAMES[kind.value].toLowerCase() : 'stop';

  const save = form.handleSubmit((typed) => {
    const values = withoutHiddenFields(typed, opened);
    if (item) actions.edit(item, changedValues(opened, values));
    else actions.add(values);
    sheet.close();
  });

  function remove(stop: ItineraryItem): void {
    actions.remove(stop);
    sheet.close();
  }

  return (
    <Sheet
      control={sheet}
      title={item ? `Edit ${noun}` : `New ${noun}`}
      dirty={formState.isDirty}
      testID="itinerary-stop-sheet"
      footer={
        item ? (
          <SaveOrDelete onSave={save} onDelete={() => remove(item)} />
        ) : (
          <Button label={`Add ${noun}`} onPress={save} />
        )
      }
    >
      <Segments
        role="radio"
        label="Kind"
        options={KINDS}
        value={kind.value}
        onChange={kind.onChange}
      />
      {kind.value ? (
        <RideFields form={form} />
      ) : (
        <VisitFields form={form} days={days} autoFocus={!item} onSubmit={save} />
      )}
      <FormTextField control={control} name="note" label="Note" multiline />
    </Sheet>
  );
}
