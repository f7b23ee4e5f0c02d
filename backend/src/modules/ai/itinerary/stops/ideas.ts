import type { SightKind } from '../../../guide';
import type { SightTraits, Town } from '../types';

const MONDAY = 1;

interface Idea extends SightTraits {
  /** Reads well both alone and followed by "in Braga". */
  title: string;
  /** At United States prices. */
  priceUsd: number;
  minDayInTown: number;
}

type Row = [
  title: string,
  kind: SightKind,
  minutes: number,
  usd: number,
  setting: 'in' | 'out',
  time?: SightTraits['timeOfDay'],
  minDayInTown?: number,
];

/** What the guide does better, where it covers the town. */
const FIRST_LOOK: Row[] = [
  ['Get your bearings on foot', 'district', 90, 0, 'out'],
  ['Browse a food market', 'food', 60, 0, 'in', 'morning'],
  ['Learn the local story at a museum', 'museum', 90, 10, 'in'],
  ['Find a spot for the evening light', 'views', 45, 0, 'out', 'sunset'],
  ['Seek out the oldest buildings', 'history', 75, 0, 'out'],
  ['Unwind at a park or garden', 'nature', 75, 0, 'out'],
  ['Look for local crafts', 'shopping', 60, 0, 'in'],
  ['Step inside a historic place of worship', 'sacred', 45, 0, 'in'],
];

const PASTIMES: Row[] = [
  ['Try a local sweet at a café', 'food', 45, 7, 'in'],
  ['Follow a marked walking trail', 'hike', 150, 0, 'out'],
  ['See work by local artists', 'art', 75, 8, 'in'],
  ['Join a guided walk', 'history', 120, 18, 'out'],
  ['Hire a bicycle for a few hours', 'nature', 150, 18, 'out'],
  ['Hear some live music', 'show', 90, 18, 'in', 'evening'],
  ['Wander the back streets', 'district', 120, 0, 'out'],
  ['Take a cooking class', 'food', 180, 60, 'in'],
  ['Swim at a public pool', 'spa', 90, 8, 'in', null, 3],
  ['Walk up to a high point for the view', 'views', 90, 0, 'out'],
  ['Hunt through second-hand shops', 'shopping', 90, 0, 'in'],
  ['Take a morning photo walk', 'district', 90, 0, 'out', 'morning'],
  ['Do the laundry and rest', 'spa', 120, 6, 'in', null, 5],
  ['Taste regional produce at its maker', 'food', 90, 20, 'in'],
  ['Visit a place that your host recommends', 'landmark', 120, 0, 'out'],
  ['Browse a bookshop', 'shopping', 60, 0, 'in'],
  ['Watch a local team play', 'show', 120, 15, 'out'],
  ['Try a craft workshop', 'art', 150, 40, 'in'],
  ['Look for murals and public art', 'art', 90, 0, 'out'],
  ['Ride a local bus to the end of its line', 'district', 120, 5, 'out'],
  ['Write and send postcards', 'art', 60, 5, 'in'],
  ['Watch for birds and wildlife', 'nature', 120, 0, 'out', 'morning'],
  ['Book a massage or a bath', 'spa', 90, 50, 'in'],
  ['Spend an hour at the library', 'museum', 60, 0, 'in'],
  ['See a film', 'show', 120, 12, 'in', 'evening'],
  ['Sketch a street scene', 'art', 75, 0, 'out'],
  ['Compare two bakeries', 'food', 60, 8, 'in', 'morning'],
  ['Walk out to the edge of town', 'hike', 150, 0, 'out'],
  ['Go to a free talk or exhibition', 'museum', 90, 0, 'in'],
  ['Drop in on a yoga or fitness class', 'spa', 75, 15, 'in'],
  ['Explore the shelves of a grocery store', 'shopping', 45, 0, 'in'],
  ['Track down monuments and plaques', 'history', 90, 0, 'out'],
  ['Take a dance lesson', 'show', 90, 20, 'in'],
  ['Read a local author outdoors', 'nature', 90, 0, 'out'],
  ['Sample street snacks', 'food', 75, 10, 'out'],
  ['Volunteer for a morning', 'district', 150, 0, 'in', 'morning'],
  ['Learn a local card or board game', 'family', 90, 0, 'in'],
  ['Go for a run or a brisk walk', 'hike', 60, 0, 'out', 'morning'],
  ['Visit a farm or a plant nursery', 'nature', 120, 8, 'out'],
  ['See a play or a dance performance', 'show', 120, 30, 'in', 'evening'],
  ['Watch the world go by from a bench', 'landmark', 60, 0, 'out'],
  ['Join a language exchange or a meet-up', 'show', 90, 0, 'in', 'evening'],
  ['Try a sport that is new to you', 'family', 120, 25, 'in'],
  ['Compare old photographs with the streets today', 'history', 90, 0, 'out'],
  ['Linger over a late breakfast', 'food', 75, 14, 'in', 'morning'],
  ['Go geocaching', 'family', 120, 0, 'out'],
  ['Look for music by local bands', 'shopping', 60, 0, 'in'],
  ['Take an evening stroll', 'district', 60, 0, 'out', 'evening'],
  ['Look at the newest architecture', 'landmark', 90, 0, 'out'],
  ['Shop for a local recipe and cook it', 'food', 150, 12, 'in'],
  ['Sort your photos and catch up on the journal', 'art', 90, 0, 'in', null, 3],
  ['Look at the night sky', 'views', 60, 0, 'out', 'dark'],
  ['Pick out gifts to take home', 'shopping', 90, 0, 'in'],
  ['Go back to your favourite spot', 'landmark', 90, 0, 'out', null, 3],
];

/** Things to do in nearly any town, the most useful first: one for each day of the longest trip. */
export function ideasFor({ guide }: Town): Idea[] {
  const rows = guide ? PASTIMES : [...FIRST_LOOK, ...PASTIMES];
  return rows.map(
    ([title, kind, durationMin, priceUsd, setting, timeOfDay = null, minDayInTown = 0]) => ({
      title,
      kind,
      durationMin,
      priceUsd,
      indoors: setting === 'in',
      timeOfDay,
      minDayInTown,
      months: null,
      closedWeekdays: kind === 'museum' ? [MONDAY] : [],
    })
  );
}
