import type { CalendarDate } from '@dayfarer/core/dates';
import { memo, useCallback, useDeferredValue, useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { formatDate } from '@/shared/format/dates';
import { formatNumber } from '@/shared/format/numbers';
import { Chip } from '@/shared/ui/Chip';
import type { Day } from '../model/rows';

/** Leaves the chip before the chosen one in view. */
const LEAD_IN_PX = 120;
/** What a phone shows at once. The rest follow after the first frame. */
const FIRST_CHIPS = 6;

interface DayChipsProps {
  days: readonly Day[];
  today: CalendarDate;
  chosen: Day['date'];
  onChoose: (date: Day['date']) => void;
}

export function DayChips({ days, today, chosen, onChoose }: DayChipsProps): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const row = useRef<View>(null);
  const shownDays = useDeferredValue(days, days.slice(0, FIRST_CHIPS));
  const animated = !useReducedMotion();
  const reveal = useCallback(
    (chip: View) => {
      if (!row.current) return;
      chip.measureLayout(row.current, (left) =>
        scroller.current?.scrollTo({ x: Math.max(0, left - LEAD_IN_PX), animated })
      );
    },
    [animated]
  );

  return (
    <View role="radiogroup" aria-label="Jump to a day">
      <ScrollView ref={scroller} horizontal showsHorizontalScrollIndicator={false}>
        <View ref={row} collapsable={false} className="flex-row gap-2 px-4">
          {shownDays.map(({ date, title }) => (
            <JumpToDayChip
              key={`${title} ${date}`}
              date={date}
              label={date ? chipLabel(date, today) : title}
              isChosen={date === chosen}
              onChoose={onChoose}
              onReveal={reveal}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

function chipLabel(date: CalendarDate, today: CalendarDate): string {
  if (date === today) return 'Today';
  return `${formatDate(date, 'weekdayShort')} ${formatNumber(Number(date.slice(8)))}`;
}

interface JumpToDayChipProps extends Pick<DayChipsProps, 'onChoose'> {
  date: Day['date'];
  label: string;
  isChosen: boolean;
  onReveal: (chip: View) => void;
}

const JumpToDayChip = memo(function JumpToDayChip(props: JumpToDayChipProps): ReactNode {
  const { date, label, isChosen, onChoose, onReveal } = props;
  const chip = useRef<View>(null);

  useEffect(() => {
    if (isChosen && chip.current) onReveal(chip.current);
  }, [isChosen, onReveal]);

  return (
    <View ref={chip} collapsable={false}>
      <Chip role="radio" label={label} selected={isChosen} onPress={() => onChoose(date)} />
    </View>
  );
});
