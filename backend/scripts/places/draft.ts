import type { Place } from '@dayfarer/core/api';

/** A place on its way into the index. */
export interface Draft extends Pick<Place, 'name' | 'kind' | 'lat' | 'lng' | 'countryCode' | 'tz'> {
  /** Trips store it, so a place keeps its id from one build to the next. */
  id: string;
  /** The id of the region that it lies in. */
  regionId: string | null;
  population: number;
  elevationM: number;
  fame: number;
  radiusKm: number;
  /** As good as its name: "Köln", "UK". */
  ownNames: string[];
  otherNames: string[];
  /** Of the country, the state or the airport. */
  codes: string[];
}

export function countryId(countryCode: string): string {
  return `country-${countryCode}`;
}

/** From GeoNames' code, such as "US.TX". */
export function regionId(code: string): string {
  return `region-${code}`;
}

export function byFame(a: Draft, b: Draft): number {
  return b.fame - a.fame;
}

export function groupBy(
  drafts: Draft[],
  field: 'countryCode' | 'regionId'
): Map<string | null, Draft[]> {
  const groups = new Map<string | null, Draft[]>();
  for (const draft of drafts) {
    const group = groups.get(draft[field]) ?? [];
    group.push(draft);
    groups.set(draft[field], group);
  }
  return groups;
}
