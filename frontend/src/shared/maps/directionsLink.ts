export type MapsApp = 'apple' | 'android' | 'browser';

export interface DirectionsTarget {
  /** A name or an address, which is searched for when there are no coordinates. */
  text: string;
  lat?: number | null;
  lng?: number | null;
}

export function directionsLink(
  app: MapsApp,
  { text, lat = null, lng = null }: DirectionsTarget
): string {
  const point = lat !== null && lng !== null ? `${lat},${lng}` : null;
  const query = point ?? encodeURIComponent(text);
  switch (app) {
    case 'apple':
      return `maps://?daddr=${query}`;
    case 'android':
      return `geo:0,0?q=${query}`;
    case 'browser':
      return `https://www.openstreetmap.org/directions?to=${query}`;
  }
}
