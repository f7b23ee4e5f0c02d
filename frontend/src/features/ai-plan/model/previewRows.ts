import { hasCoordinates, type Coordinates } from '@dayfarer/core/geo';
import { kmBetweenStops } from '@dayfarer/core/trips';
import type { Draft, DraftDay, Slot } from './draft';

export type PreviewRow = { key: string } & (
  | { type: 'heading'; day: DraftDay; dayNumber: number }
  | { type: 'sketch'; route: Coordinates[] }
  | { type: 'stop'; slot: Slot; marker: number | null; kmFromLast: number | null }
  | { type: 'foot'; day: DraftDay }
);

export function previewRows({ days }: Draft): PreviewRow[] {
  return days.flatMap((day, index) => rowsOf(day, index + 1));
}

function rowsOf(day: DraftDay, dayNumber: number): PreviewRow[] {
  const { date, slots, removedPositions } = day;
  const located = slots.map(({ stop }) => stop).filter(hasCoordinates);
  const route = located.length > 1 ? located : [];

  const rows: PreviewRow[] = [{ type: 'heading', key: `heading-${date}`, day, dayNumber }];
  if (route.length > 0) rows.push({ type: 'sketch', key: `sketch-${date}`, route });
  slots.forEach((slot, index) => {
    const marker = route.findIndex((stop) => stop === slot.stop) + 1 || null;
    const kmFromLast = kmBetweenStops(slots[index - 1]?.stop, slot.stop);
    rows.push({ type: 'stop', key: slot.id, slot, marker, kmFromLast });
  });
  if (slots.length === 0 || removedPositions.length > 0) {
    rows.push({ type: 'foot', key: `foot-${date}`, day });
  }
  return rows;
}
