import { formatDate } from '@/shared/format/dates';
import type { Option } from '@/shared/ui/option';
import type { Day } from '../model/rows';

/** "Fri, Apr 16 · Kyoto". */
export function subtitleOf({ date, destination }: Day): string {
  return [date && formatDate(date), destination?.name].filter(Boolean).join(' · ');
}

export function dayOptions(days: readonly Day[]): Option<Day['date']>[] {
  return days.map((day) => ({ value: day.date, label: day.title, detail: subtitleOf(day) }));
}
