import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { usePalette } from '../theme/usePalette';
import { classes } from './classes';
import { Field, type FieldProps } from './Field';
import type { IconName } from './Icon';
import { InputBox } from './InputBox';
import { useAutoFocus } from './useAutoFocus';

export interface TextFieldProps extends FieldProps, TextInputProps {
  icon?: IconName;
  /** Sits inside the outline, at the right. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  disabled,
  className,
  icon,
  trailing,
  onFocus,
  onBlur,
  ref,
  ...input
}: TextFieldProps): ReactNode {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  const autoFocus = useAutoFocus(inputRef, input.autoFocus);
  useImperativeHandle(ref, () => inputRef.current as TextInput, []);
  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error} className={className}>
      <InputBox icon={icon} focused={focused} invalid={!!error} disabled={disabled}>
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          readOnly={disabled}
          placeholderTextColor={palette.quiet}
          cursorColor={palette.brand}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          // iOS scrolls a multiline input clear of the keyboard only if it does not scroll itself.
          scrollEnabled={input.multiline ? false : undefined}
          {...input}
          ref={inputRef}
          autoFocus={autoFocus}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          className={classes(
            'min-w-0 flex-1 self-stretch p-3.5 font-inter-regular text-body text-text',
            input.multiline && 'min-h-24 web:[field-sizing:content]'
          )}
        />
        {trailing}
      </InputBox>
    </Field>
  );
}
