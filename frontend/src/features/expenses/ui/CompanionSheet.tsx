import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { useWorkspace } from '@/shared/sync';
import { Button } from '@/shared/ui/Button';
import { FormTextField } from '@/shared/ui/form/FormTextField';
import { Sheet } from '@/shared/ui/Sheet';
import { useSheet } from '@/shared/ui/useSheet';
import { useToast } from '@/shared/ui/useToast';
import { useRemoveWithUndo } from '@/shared/undo/useRemoveWithUndo';
import { companionFormSchema } from '../model/companionForm';
import type { Person } from '../model/people';
import { usePeople } from '../model/useTripCosts';

interface CompanionSheetProps {
  tripId: string;
  /** The one to rename or remove. Without it the sheet adds one. */
  companion?: Person;
  onClose: () => void;
}

export function CompanionSheet({ tripId, companion, onClose }: CompanionSheetProps): ReactNode {
  const sheet = useSheet(onClose);
  const { write } = useWorkspace();
  const toast = useToast();
  const removeWithUndo = useRemoveWithUndo();
  const others = usePeople(tripId).filter(({ id }) => id !== companion?.id);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { name: companion?.name ?? '' },
    resolver: zodResolver(companionFormSchema(others)),
  });
  const { isDirty } = formState;

  const save = handleSubmit(({ name }) => {
    if (!companion) {
      write.create('traveller', { tripId, name });
      toast(`New expenses are shared with ${name}`);
    } else if (isDirty) {
      write.update('traveller', { tripId, id: companion.id }, { name });
    }
    sheet.close();
  });

  function remove({ id, name }: Person): void {
    removeWithUndo('traveller', { tripId, id }, `${name} removed`);
    sheet.close();
  }

  const footer = (
    <View className="flex-row gap-2">
      {companion && !companion.isInCosts && (
        <Button
          variant="danger"
          label="Remove"
          onPress={() => remove(companion)}
          className="flex-1"
        />
      )}
      <Button label={companion ? 'Save' : 'Add companion'} onPress={save} className="flex-[2]" />
    </View>
  );

  return (
    <Sheet
      control={sheet}
      title={companion ? 'Edit companion' : 'New companion'}
      dirty={isDirty}
      footer={footer}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoFocus={!companion}
        autoCapitalize="words"
        onSubmitEditing={() => save()}
        hint={
          companion?.isInCosts
            ? 'They are part of this trip’s costs, so they cannot be removed.'
            : 'A companion is only a name. They need no account.'
        }
      />
    </Sheet>
  );
}
