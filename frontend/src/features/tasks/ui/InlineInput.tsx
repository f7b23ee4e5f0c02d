import type { ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { usePalette } from '@/shared/theme/usePalette';
import { classes } from '@/shared/ui/classes';
import { Field } from '@/shared/ui/Field';
import { useLeaveGuard } from '@/shared/ui/useLeaveGuard';

const SIZES = {
  heading: 'py-[7px] font-inter-bold text-heading',
  section: 'py-2.5 font-inter-bold text-section',
  body: 'py-3 font-inter-regular text-body',
};

interface InlineInputProps extends TextInputProps {
  label: string;
  error: string | undefined;
  done: boolean;
  size?: keyof typeof SIZES;
}

/** A title that is edited where it stands. It wraps, but holds no line breaks. */
export function InlineInput({
  label,
  error,
  done,
  size = 'body',
  onChangeText,
  ...input
}: InlineInputProps): ReactNode {
  const hasUnsavedText = !!error && !!input.value?.trim();
  useLeaveGuard(hasUnsavedText);
  return (
    <Field label={label} hideLabel error={error} className={classes('flex-1', !!error && 'pb-2')}>
      <TextInput
        {...input}
        aria-label={label}
        aria-invalid={!!error}
        multiline
        scrollEnabled={false}
        returnKeyType="done"
        blurOnSubmit
        cursorColor={usePalette().brand}
        onChangeText={(text) => onChangeText?.(text.replace(/\r?\n/g, ' '))}
        className={classes(
          'border-b-[1.5px] border-transparent px-0.5 focus:border-brand web:[field-sizing:content]',
          SIZES[size],
          done ? 'text-quiet line-through' : 'text-text'
        )}
      />
    </Field>
  );
}
