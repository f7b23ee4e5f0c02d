import { TRIP_PALETTES } from './tokens';

/** The colours for a trip's `colorIndex`. */
export function tripColor(colorIndex: number): (typeof TRIP_PALETTES)[number] {
  return TRIP_PALETTES[colorIndex] ?? TRIP_PALETTES[0];
}
