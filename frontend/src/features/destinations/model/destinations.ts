import type { Place } from '@dayfarer/core/api';
import { KINDS, type Destination } from '@dayfarer/core/records';
import { z } from 'zod';

const destinationSchema = z.object(KINDS.destination.fields).omit({ deleted: true });

const KIND_PREFIXES = { town: '', island: 'Island in ', region: 'Region of ' };

export type DestinationValues = z.output<typeof destinationSchema>;
/** A saved destination, or one that waits in the trip editor. */
export type DestinationEntry = DestinationValues & Pick<Destination, 'id'>;

export interface DestinationActions {
  add(values: DestinationValues): void;
  edit(destination: Pick<Destination, 'id'>, changes: Partial<DestinationValues>): void;
  remove(destination: DestinationEntry): void;
}

export function destinationAt(place: Place): DestinationValues {
  return destinationSchema.parse({ ...place, placeKind: place.kind });
}

/** A name with no coordinates, for a place that the search does not know or cannot reach. */
export function typedDestination(name: string): z.ZodSafeParseResult<DestinationValues> {
  return destinationSchema.safeParse({ name });
}

/** "Kansai, Japan", without repeating the place's own name. */
export function formatPlaceRegion({ name, region, country, kind }: Place): string {
  if (kind === 'country') return 'Country';
  const where = [region === name ? null : region, country].filter(Boolean).join(', ');
  return KIND_PREFIXES[kind] + where;
}
