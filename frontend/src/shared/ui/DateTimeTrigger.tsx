import { localDate, localTime } from '@dayfarer/core/dates';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { deviceLocale } from '../format/deviceLocale';
import { usePalette, useScheme } from '../theme/usePalette';
import { Button } from './Button';
import type { DateTimeTriggerProps } from './dateTimeTriggerProps';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';
import { useSheet } from './useSheet';

// The pickers deal in local instants. No clock change falls on noon, or on that day in January.
const MODES = {
  date: { toInstant: (date: string) => dayjs(`${date}T12:00`).toDate(), toValue: localDate },
  time: { toInstant: (time: string) => dayjs(`2024-01-10T${time}`).toDate(), toValue: localTime },
};

interface PickerSettings {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

/** Opens the system's picker: a dialog on Android, and a sheet around it on iOS. */
export function DateTimeTrigger(props: DateTimeTriggerProps): ReactNode {
  const { mode, label, value, text, suggested, min, max, onChange, disabled, testID } = props;
  const [picking, setPicking] = useState(false);
  const { toInstant, toValue } = MODES[mode];
  const pick = (instant: Date): void => onChange(toValue(instant));
  const settings: PickerSettings = {
    mode,
    value: toInstant(clampToRange(value || suggested, min, max)),
    minimumDate: min ? toInstant(min) : undefined,
    maximumDate: max ? toInstant(max) : undefined,
  };

  function open(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'ios') return setPicking(true);
    DateTimePickerAndroid.open({
      ...settings,
      is24Hour: deviceLocale.uses24HourClock,
      onValueChange: (_, instant) => pick(instant),
    });
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={text}
        disabled={disabled}
        onPress={open}
        testID={testID}
      >
        {props.children}
      </Touchable>
      {picking && (
        <IosPickerSheet
          title={label}
          settings={settings}
          onPick={pick}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

/** iOS displays an out-of-range value as the nearest bound, without emitting a change event. */
function clampToRange(value: string, min?: string, max?: string): string {
  if (min && value < min) return min;
  return max && value > max ? max : value;
}

interface IosPickerSheetProps {
  title: string;
  settings: PickerSettings;
  onPick: (instant: Date) => void;
  onClose: () => void;
}

function IosPickerSheet({ title, settings, onPick, onClose }: IosPickerSheetProps): ReactNode {
  const sheet = useSheet(onClose);
  const scheme = useScheme();
  const palette = usePalette();
  const [instant, setInstant] = useState(settings.value);

  function finish(): void {
    onPick(instant);
    sheet.close();
  }

  return (
    <Sheet control={sheet} title={title} footer={<Button label="Done" onPress={finish} />}>
      <View className="items-center">
        <DateTimePicker
          {...settings}
          value={instant}
          display={settings.mode === 'date' ? 'inline' : 'spinner'}
          themeVariant={scheme}
          accentColor={palette.brand}
          onValueChange={(_, picked) => setInstant(picked)}
          testID="app-picker-wheel"
        />
      </View>
    </Sheet>
  );
}
