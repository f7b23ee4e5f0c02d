import { KINDS } from '@dayfarer/core/records';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { usePalette } from '@/shared/theme/usePalette';
import { Field } from '@/shared/ui/Field';
import { Icon } from '@/shared/ui/Icon';
import { useLeaveGuard } from '@/shared/ui/useLeaveGuard';

/** Adds on Enter, and also when it is left, so that nothing typed is lost. */
export function NewSubtaskField({ onAdd }: { onAdd: (title: string) => void }): ReactNode {
  const palette = usePalette();
  const [text, setText] = useState('');
  const title = KINDS.subtask.fields.title.safeParse(text);
  const error = text.trim() ? title.error?.issues[0]?.message : undefined;
  useLeaveGuard(error !== undefined);

  function add(): void {
    if (!title.success) return;
    onAdd(title.data);
    setText('');
  }

  const addOnLeaving = useEffectEvent(add);
  useEffect(() => () => addOnLeaving(), []);

  return (
    <View className="flex-row items-center gap-3 px-3.5">
      <Icon name="plus" size={24} tone="brandText" />
      <Field label="Add a subtask" hideLabel error={error} className="flex-1 py-1">
        <TextInput
          aria-label="Add a subtask"
          aria-invalid={!!error}
          placeholder="Add a subtask"
          placeholderTextColor={palette.brandText}
          cursorColor={palette.brand}
          value={text}
          onChangeText={setText}
          returnKeyType="next"
          blurOnSubmit={false}
          onSubmitEditing={add}
          onBlur={add}
          className="border-b-[1.5px] border-transparent py-3 font-inter-regular text-body text-text focus:border-brand"
        />
      </Field>
    </View>
  );
}
