import type { CalendarDate } from '@dayfarer/core/dates';
import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { tasksOn } from '@/shared/agenda';
import { formatWeekday, weekdaysInOrder } from '@/shared/format/dates';
import { deviceLocale } from '@/shared/format/deviceLocale';
import { usePlans } from '@/shared/sync';
import { classes } from '@/shared/ui/classes';
import { Text } from '@/shared/ui/Text';
import { barRows, monthOf, weeksOf, type Week } from '../model/months';
import { DayCell } from './DayCell';
import { TripBars } from './TripBars';

// In a shorter window, tall rows would push the selected day's list off the screen.
const MIN_HEIGHT_FOR_TALL_ROWS = 760;

interface MonthGridProps {
  /** Its month is the one shown. */
  selected: CalendarDate;
  today: CalendarDate;
  onSelect: (date: CalendarDate) => void;
  onOpenTrip: (tripId: string) => void;
}

/** Weeks and days are keyed by their place, so that a change of month reuses them. */
export function MonthGrid(props: MonthGridProps): ReactNode {
  const month = monthOf(props.selected);
  const weeks = useMemo(() => weeksOf(month, deviceLocale.firstWeekday), [month]);
  return (
    <View testID="calendar-month-grid">
      <View aria-hidden className="flex-row pb-1.5">
        {weekdaysInOrder().map((weekday) => (
          <Text
            key={weekday}
            variant="secondary"
            maxFontSizeMultiplier={1.3}
            className="flex-1 text-center"
          >
            {formatWeekday(weekday)}
          </Text>
        ))}
      </View>
      {weeks.map((week, index) => (
        <WeekRow key={index} week={week} {...props} />
      ))}
    </View>
  );
}

function WeekRow({
  week,
  selected,
  today,
  onSelect,
  onOpenTrip,
}: MonthGridProps & { week: Week }): ReactNode {
  const trips = usePlans((plans) => plans.trips());
  const counts = usePlans((plans) => week.dates.map((date) => tasksOn(plans, date, today).length));
  const hasTallRows = useWindowDimensions().height >= MIN_HEIGHT_FOR_TALL_ROWS;
  return (
    <View className={classes('border-t border-line', hasTallRows && 'min-h-[62px]')}>
      <View className="grow flex-row">
        {week.dates.map((date, index) => (
          <DayCell
            key={index}
            date={date}
            taskCount={counts[index] ?? 0}
            inMonth={monthOf(date) === monthOf(selected)}
            isToday={date === today}
            selected={date === selected}
            onSelect={onSelect}
          />
        ))}
      </View>
      {barRows(week, trips).map((bars, index) => (
        <TripBars key={index} bars={bars} onOpenTrip={onOpenTrip} />
      ))}
    </View>
  );
}
