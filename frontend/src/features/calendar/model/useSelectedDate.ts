import { addMonths, type CalendarDate } from '@dayfarer/core/dates';
import { useCallback, useState } from 'react';
import { monthOf } from './months';

interface Selection {
  selected: CalendarDate;
  select: (date: CalendarDate) => void;
  turn: (months: number) => void;
}

export function useSelectedDate(today: CalendarDate): Selection {
  // Null follows today over midnight.
  const [picked, setPicked] = useState<CalendarDate | null>(null);
  const select = useCallback(
    (date: CalendarDate) => setPicked(date === today ? null : date),
    [today]
  );
  const selected = picked ?? today;

  function turn(months: number): void {
    const month = addMonths(monthOf(selected), months);
    select(month === monthOf(today) ? today : month);
  }

  return { selected, select, turn };
}
