import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import type { ChoiceProps } from './option';
import { PickedValue, type PickedFieldProps } from './PickedValue';
import { PickerSheet } from './PickerSheet';
import { Touchable } from './Touchable';

export interface PickerFieldProps<Value> extends PickedFieldProps, ChoiceProps<Value> {
  searchable?: boolean;
  /** Shown in place of the chosen option's label, where room is short. */
  text?: string;
}

/** One choice out of many, picked in a sheet. */
export function PickerField<Value>({
  options,
  value,
  onChange,
  searchable,
  ...field
}: PickerFieldProps<Value>): ReactNode {
  const [picking, setPicking] = useState(false);
  const text = field.text ?? options.find((option) => option.value === value)?.label;

  function open(): void {
    Keyboard.dismiss();
    setPicking(true);
  }

  return (
    <>
      <PickedValue
        {...field}
        text={text}
        renderTrigger={(face) => (
          <Touchable
            aria-label={text ? `${field.label}, ${text}` : field.label}
            disabled={field.disabled}
            onPress={open}
            className="rounded-control"
            testID={field.testID}
          >
            {face}
          </Touchable>
        )}
      />
      {picking && (
        <PickerSheet
          title={field.label}
          options={options}
          value={value}
          searchable={searchable}
          onChange={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
