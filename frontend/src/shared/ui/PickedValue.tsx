import type { ReactNode } from 'react';
import { ChipFace } from './ChipFace';
import { classes } from './classes';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { InputBox } from './InputBox';
import { Removable } from './Removable';
import { Text } from './Text';

export interface PickedFieldProps extends FieldProps {
  appearance?: 'field' | 'chip';
  placeholder?: string;
  icon?: IconName;
  /** Makes the value optional: a button beside it clears it. */
  onClear?: () => void;
}

interface PickedValueProps extends PickedFieldProps {
  /** The value in words, if there is one. */
  text: string | undefined;
  /** Wraps the drawn value in the control that opens its picker. */
  renderTrigger: (face: ReactNode) => ReactNode;
}

/** A value that is picked and not typed, drawn as an input or as a chip. */
export function PickedValue({
  appearance,
  placeholder,
  icon,
  onClear,
  text,
  renderTrigger,
  ...field
}: PickedValueProps): ReactNode {
  const isChip = appearance === 'chip';
  const clear = text && !field.disabled ? onClear : undefined;
  const face = isChip ? (
    <ChipFace
      label={text ?? placeholder ?? field.label}
      icon={icon}
      tint={text ? 'brand' : undefined}
      removable={!!clear}
    />
  ) : (
    <InputBox icon={icon} invalid={!!field.error} disabled={field.disabled}>
      <Text
        tone={text ? 'text' : 'quiet'}
        className={classes('flex-1 py-1 pl-3.5', clear ? 'pr-9' : 'pr-1')}
      >
        {text ?? placeholder ?? 'Choose'}
      </Text>
      {!icon && !clear && (
        <Text className="pr-3">
          <Icon name="chevron-down" size={20} tone="quiet" />
        </Text>
      )}
    </InputBox>
  );

  return (
    <Field hideLabel={isChip} {...field}>
      <Removable
        label={`Clear ${field.label}`}
        onRemove={clear}
        tone={isChip ? 'brandText' : 'quiet'}
      >
        {renderTrigger(face)}
      </Removable>
    </Field>
  );
}
