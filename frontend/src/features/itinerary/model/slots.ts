import type { ItineraryRow } from './rows';
import type { StopTarget } from './stopEdits';

// A slot is the gap above a stop or a day's foot, and is known by that row's index.

export interface DragPosition {
  /** The index of the dragged row. */
  from: number;
  height: number;
  slot: number;
}

const EDGE_PX = 56;
const TOP_SPEED_PX_PER_MS = 0.9;

/** The slot that would put the dragged row's top nearest to `top`. */
export function nearestSlot(
  rows: readonly ItineraryRow[],
  { from, height }: Omit<DragPosition, 'slot'>,
  top: number,
  topOfRow: (index: number) => number
): number {
  let nearest = { slot: from + 1, distance: Infinity };
  rows.forEach((row, slot) => {
    if (row.type === 'heading' || slot === from) return;
    const distance = Math.abs(topOfRow(slot) - (slot > from ? height : 0) - top);
    if (distance < nearest.distance) nearest = { slot, distance };
  });
  return nearest.slot;
}

/** The next slot above or below a stop, which may be in another day. */
export function adjacentSlot(rows: readonly ItineraryRow[], from: number, step: -1 | 1): number {
  const slot = step < 0 ? from - 1 : from + 2;
  return rows[slot]?.type === 'heading' ? slot + step : slot;
}

/** Where the stop at `from` goes when dropped in `slot`, or null if that is where it is. */
export function targetOf(
  rows: readonly ItineraryRow[],
  from: number,
  slot: number
): StopTarget | null {
  const [dragged, below] = [rows[from], rows[slot]];
  if (dragged?.type !== 'stop' || !below) return null;
  // Within Unscheduled a stop keeps its date, so it moves only among those that share it.
  const dayDate = below.day === dragged.day ? dragged.item.dayDate : below.day.date;
  const nextStopFrom = (index: number): string | null =>
    rows
      .slice(index)
      .find((row) => row.type === 'stop' && row !== dragged && row.item.dayDate === dayDate)?.key ??
    null;

  const beforeId = nextStopFrom(slot);
  const stays = dayDate === dragged.item.dayDate && beforeId === nextStopFrom(from);
  return stays ? null : { dayDate, beforeId };
}

/** How far a row steps aside to open the slot. */
export function shiftOf({ from, height, slot }: DragPosition, index: number): number {
  if (index > from && index < slot) return -height;
  return index >= slot && index < from ? height : 0;
}

/** The auto-scroll speed in px/ms, negative upwards, for a row dragged by `translationY`. */
export function edgeScrollSpeed(
  middle: number,
  translationY: number,
  viewportHeight: number
): number {
  const depth = translationY < 0 ? EDGE_PX - middle : middle - (viewportHeight - EDGE_PX);
  const reach = Math.min(Math.max(0, depth), Math.abs(translationY), EDGE_PX) / EDGE_PX;
  return Math.sign(translationY) * reach ** 2 * TOP_SPEED_PX_PER_MS;
}
