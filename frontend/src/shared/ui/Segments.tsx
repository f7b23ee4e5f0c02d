import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_FONT_SCALES } from '../theme/largeText';
import type { Action } from './action';
import { classes } from './classes';
import { memoizeControl } from './memoizeControl';
import type { ChoiceProps } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentsProps<Value> extends ChoiceProps<Value> {
  label: string;
  /** Tabs switch what the screen shows; radios set a value. */
  role?: 'tab' | 'radio';
  className?: string;
}

export function Segments<Value>({
  label,
  options,
  value,
  onChange,
  role = 'tab',
  className,
}: SegmentsProps<Value>): ReactNode {
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className={classes('flex-row flex-wrap rounded-control bg-well px-1', className)}
    >
      {options.map((option) => (
        <Segment
          key={String(option.value)}
          role={role}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

interface SegmentProps extends Action {
  role: 'tab' | 'radio';
  isSelected: boolean;
}

const Segment = memoizeControl(function Segment(props: SegmentProps): ReactNode {
  const { role, label, isSelected, onPress } = props;
  return (
    <Touchable
      role={role}
      {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
      onPress={onPress}
      className="grow rounded-control py-1"
    >
      <View
        className={classes(
          'min-h-9 items-center justify-center rounded-[9px] px-1.5',
          isSelected && 'bg-brand'
        )}
      >
        <Text
          variant="label"
          tone={isSelected ? 'onBrand' : 'quiet'}
          maxFontSizeMultiplier={role === 'tab' ? MAX_FONT_SCALES.tab : undefined}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
});
