import { dateSchema, timeSchema } from '@dayfarer/core/records';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from './classes';
import type { DateTimeTriggerProps } from './dateTimeTriggerProps';

const SCHEMAS = { date: dateSchema, time: timeSchema };

/**
 * The browser's own input lies unseen over the drawn value, so a tap opens the browser's picker.
 * It shows itself to someone who uses the keyboard.
 */
export function DateTimeTrigger(props: DateTimeTriggerProps): ReactNode {
  const { mode, label, value, min, max, onChange, onClear, disabled, testID } = props;
  const [typing, setTyping] = useState(false);
  // A year on its way to 2027 passes through 0002, which must not be saved.
  const [unfinished, setUnfinished] = useState<string | null>(null);

  function change({ value: entered, validity }: HTMLInputElement): void {
    const isComplete = validity.valid && SCHEMAS[mode].safeParse(entered).success;
    setUnfinished(isComplete ? null : entered);
    if (isComplete) onChange(entered);
    else if (entered === '' && !validity.badInput) onClear?.();
  }

  return (
    <View className="active:opacity-60">
      <View aria-hidden className={classes(typing && 'min-w-44 opacity-0')}>
        {props.children}
      </View>
      <input
        type={mode}
        aria-label={label}
        value={unfinished ?? value ?? ''}
        min={min}
        max={max}
        disabled={disabled}
        data-testid={testID}
        onChange={(event) => change(event.currentTarget)}
        onClick={(event) => event.currentTarget.showPicker()}
        onKeyUp={() => setTyping(true)}
        onBlur={() => {
          setTyping(false);
          setUnfinished(null);
        }}
        className={classes(
          'absolute inset-0 box-border h-full w-full appearance-none rounded-control border-2 border-solid border-brand bg-transparent py-0 pl-3 pr-9 font-inter-regular text-body text-text enabled:cursor-pointer',
          !typing && 'opacity-0'
        )}
      />
    </View>
  );
}
