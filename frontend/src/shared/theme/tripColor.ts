import { TRIP_COLORS } from './tokens';

/** The colours for a trip's `colorIndex`. */
export function tripColor(colorIndex: number): (typeof TRIP_COLORS)[number] {
  return TRIP_COLORS[colorIndex] ?? TRIP_COLORS[0];
}
