import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatWeekday, weekdaysInOrder } from '@/shared/format/dates';
import { Chip } from '@/shared/ui/Chip';
import { ChipRow } from '@/shared/ui/ChipRow';
import { classes } from '@/shared/ui/classes';
import { Field } from '@/shared/ui/Field';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { findWeekdayPreset, WEEKDAY_PRESETS } from '../model/describeRoutines';

interface WeekdaysFieldProps {
  value: readonly number[];
  error: string | undefined;
  onChange: (weekdays: number[]) => void;
}

export function WeekdaysField({ value, error, onChange }: WeekdaysFieldProps): ReactNode {
  const selectedPreset = findWeekdayPreset(value);
  return (
    <Field label="Repeats on" error={error}>
      <ChipRow>
        {WEEKDAY_PRESETS.map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            selected={preset === selectedPreset}
            onPress={() => onChange(preset === selectedPreset ? [] : preset.weekdays)}
          />
        ))}
      </ChipRow>
      <View role="group" aria-label="Repeats on" className="-mx-0.5 flex-row">
        {weekdaysInOrder().map((weekday) => {
          const chosen = value.includes(weekday);
          const others = value.filter((other) => other !== weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={formatWeekday(weekday, 'weekday')}
              aria-checked={chosen}
              onPress={() => onChange(chosen ? others : [...others, weekday].sort())}
              className="flex-1 rounded-control px-0.5"
            >
              <View
                className={classes(
                  'h-11 items-center justify-center rounded-control',
                  chosen ? 'bg-brand-wash' : 'border border-line'
                )}
              >
                <Text
                  variant="pill"
                  tone={chosen ? 'brandText' : 'quiet'}
                  weight={chosen ? 'bold' : 'regular'}
                  maxFontSizeMultiplier={1.2}
                >
                  {formatWeekday(weekday)}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}
