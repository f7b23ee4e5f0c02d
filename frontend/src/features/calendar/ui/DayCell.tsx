import type { CalendarDate } from '@dayfarer/core/dates';
import { countOf } from '@dayfarer/core/text';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { formatDate } from '@/shared/format/dates';
import { classes } from '@/shared/ui/classes';
import { Text } from '@/shared/ui/Text';
import type { Tone } from '@/shared/ui/tones';
import { Touchable } from '@/shared/ui/Touchable';

const MAX_DOTS = 3;

interface DayCellProps {
  date: CalendarDate;
  taskCount: number;
  inMonth: boolean;
  isToday: boolean;
  selected: boolean;
  onSelect: (date: CalendarDate) => void;
}

export const DayCell = memo(function DayCell(props: DayCellProps): ReactNode {
  const { date, taskCount, isToday, selected, onSelect } = props;
  const label = [
    formatDate(date, 'long'),
    isToday && 'today',
    taskCount > 0 && countOf(taskCount, 'task'),
    selected && 'selected',
  ];
  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => onSelect(date)}
      className="min-h-[48px] flex-1 items-center rounded-control pt-[3px]"
    >
      <View
        className={classes(
          'h-[34px] w-[34px] items-center justify-center rounded-full',
          selected ? 'bg-brand' : 'bg-page',
          isToday && 'border-[1.5px] border-brand'
        )}
      >
        <Text
          tone={toneOf(props)}
          weight={selected || isToday ? 'bold' : 'medium'}
          maxFontSizeMultiplier={1.4}
        >
          {Number(date.slice(8))}
        </Text>
      </View>
      <Text tone="quiet" weight="bold" allowFontScaling={false} className="-my-[5px]">
        {'•'.repeat(Math.min(taskCount, MAX_DOTS))}
      </Text>
    </Touchable>
  );
});

function toneOf({ selected, isToday, inMonth }: DayCellProps): Tone {
  if (selected) return 'onBrand';
  if (isToday) return 'brandText';
  return inMonth ? 'text' : 'quiet';
}
