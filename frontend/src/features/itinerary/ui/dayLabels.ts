import { formatDate } from '@/shared/format/dates';
import { joinFacts } from '@/shared/format/joinFacts';
import type { Option } from '@/shared/ui/option';
import type { Day } from '../model/rows';

/** "Fri, Apr 16 · Kyoto". */
export function subtitleOf({ date, destination }: Day): string {
  return joinFacts([date && formatDate(date), destination?.name]);
}

export function dayOptions(days: readonly Day[]): Option<Day['date']>[] {
  return days.map((day) => ({ value: day.date, label: day.title, detail: subtitleOf(day) }));
}
