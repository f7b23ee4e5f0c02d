import type { Trip } from '@dayfarer/core/records';

export interface PreviewProps {
  trip: Trip;
  /** Returns to the trip, after accepting, discarding or cancelling. */
  onLeave: () => void;
}
