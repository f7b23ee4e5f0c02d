// The judge imports only types, so that it cannot share a mistake with the planner.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { ItineraryParameters, ItineraryResult } from '@dayfarer/core/api';
import type { TripSnapshot } from '../../../backend/src/modules/ai/tripSnapshot';

export interface Case {
  snapshot: TripSnapshot;
  parameters: ItineraryParameters;
  plan: ItineraryResult;
}

export interface Point {
  lat: number | string | null;
  lng: number | string | null;
}

export type GuideSight = Point & Record<string, string>;

const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];

export function km(a: Point, b: Point) {
  const [latA, lngA, latB, lngB] = [a.lat, a.lng, b.lat, b.lng].map(
    (degrees) => (Number(degrees) * Math.PI) / 180
  );
  const cosine =
    Math.sin(latA) * Math.sin(latB) + Math.cos(latA) * Math.cos(latB) * Math.cos(lngA - lngB);
  return 6371 * Math.acos(Math.min(1, cosine));
}

export function minutesOf(item: { time: string | null; durationMin: number | null }) {
  const [hours, minutes] = item.time!.split(':').map(Number);
  const from = hours * 60 + minutes;
  return { from, to: from + (item.durationMin ?? 60) };
}

function readTable(file: string) {
  const text = readFileSync(path.join(__dirname, '../../../backend/data/guide', file), 'utf8');
  const [header, ...rows] = text
    .trim()
    .split('\n')
    .map((line) => line.split(','));
  return rows.map((row) =>
    Object.fromEntries(header.map((column, index) => [column, row[index] ?? '']))
  );
}

export const GUIDE = readTable('towns.csv').map((town) => ({
  id: town.id,
  name: town.name,
  lat: Number(town.lat),
  lng: Number(town.lng),
  sights: readTable(`sights/${town.country}/${town.id}.csv`) as GuideSight[],
}));

/** Each stop of an outing, with the season and closing days of that outing. */
export const OUTING_STOPS = readTable('outings.csv').map((stop) => ({
  ...GUIDE.find(({ id }) => id === stop.town)!.sights.find(({ name }) => name === stop.outing)!,
  ...stop,
})) as GuideSight[];

export function isOpen(sight: GuideSight, date: string) {
  const month = Number(date.slice(5, 7));
  const [first, last] = (sight.months || '1-12').split('-').map(Number);
  const inSeason =
    first <= last ? month >= first && month <= last : month >= first || month <= last;
  return inSeason && !sight.closed.includes(WEEKDAYS[new Date(date).getUTCDay()]);
}

/** Each date with its items, and with its destination when the days are shared out in order. */
export function daysOf({ snapshot, plan }: Case) {
  const { trip, destinations, itineraryItems } = snapshot;
  const count = (Date.parse(trip.endDate) - Date.parse(trip.startDate)) / 86_400_000 + 1;
  const turns = Array.from({ length: count }, (_, index) => index % destinations.length).sort();
  return turns.map((turn, index) => {
    const date = new Date(Date.parse(trip.startDate) + index * 86_400_000)
      .toISOString()
      .slice(0, 10);
    const destination = destinations.at(turn);
    return {
      date,
      destination,
      guide: GUIDE.find(({ name, lat }) => name === destination?.name && lat === destination.lat),
      items: plan.items.filter((item) => item.dayDate === date),
      own: itineraryItems.filter((item) => item.dayDate === date),
    };
  });
}

export type Day = ReturnType<typeof daysOf>[number];
