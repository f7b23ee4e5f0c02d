import type { ItineraryItem } from '@dayfarer/core/records';
import { compareText, foldText } from '@dayfarer/core/text';
import type { SightKind } from '../../guide';
import { excerptOf } from '../excerpt';
import { guideSightOf } from '../guideSight';
import type { TripSnapshot } from '../tripSnapshot';

const SIGNS = {
  beach: /\b(beach|playa|praia|plage)\b/,
  swim: /\b(swim(ming)?|pool|spa|hot springs?|thermal baths?|sauna|water ?park|surf(ing)?)\b/,
  snorkel: /\b(snorkel\w*|scuba|diving)\b/,
  boat: /\b(ferry|sailing|boat (trip|tour)|whale watching|catamaran)\b/,
  paddle: /\b(kayak\w*|canoe\w*|rafting|paddle\w*)\b/,
  hike: /\b(hik(e|es|ing)|trek(king)?)\b/,
  ski: /\b(ski(ing)?|snowboard\w*)\b/,
  workout: /\b(gym|jog(ging)?|(morning|evening|trail) run|parkrun|marathon|yoga|workout)\b/,
  camp: /\b(camping|campsite|campground)\b/,
  wildlife: /\b(safari|game drive|bird ?watching|whale watching)\b/,
  worship: /\b(temple(?! bar)|mosque|cathedral|basilica|monastery|synagogue|vatican|wat)\b/,
  ceremony: /\b(wedding|gala|graduation|black tie)\b/,
  eveningOut: /\b(opera|ballet|theat(re|er)|fine dining|michelin|tasting menu)\b/,
  work: /\b(conference|(client|team|board) meeting|presentation|trade (show|fair))\b/,
  drive: /\b((rental|hire) car|car (rental|hire)|(rent|hire) a car|road trip|drive to|campervan)\b/,
  fly: /\b(flight|fly (to|home|back))\b/,
};
type Activity = keyof typeof SIGNS;

/** For each planned activity, a reason that names the first item with it. */
export type Activities = Partial<Record<Activity, { reason: string }>>;

const ACTIVITY_BY_SIGHT: Partial<Record<SightKind, Activity>> = {
  beach: 'beach',
  hike: 'hike',
  sacred: 'worship',
  spa: 'swim',
};
/** Japanese and Korean baths are taken naked. */
const NO_SWIMWEAR = /\b(onsen|sento|jjimjilbang)\b/i;
const ONLY_NEARBY = / near .*/i;
const ON_WATER = /\b(jet|water)[ -]?ski\w*/g;
const TITLE_LENGTH = 60;

/** The trip's name counts too, as in "Anna's wedding". */
export function activitiesIn({ trip, itineraryItems }: TripSnapshot): Activities {
  const plans = itineraryItems
    .toSorted((a, b) => compareText(a.dayDate ?? '', b.dayDate ?? '') || compareText(a.id, b.id))
    .map((item) => ({ title: item.title, found: activitiesOf(item) }));
  plans.push({ title: trip.name, found: activitiesNamedIn(trip.name) });

  const activities: Activities = {};
  for (const { title, found } of plans) {
    for (const activity of found) {
      activities[activity] ??= { reason: `For “${excerptOf(title, TITLE_LENGTH)}”` };
    }
  }
  return activities;
}

function activitiesOf(item: ItineraryItem): Activity[] {
  if (item.ride === 'flight') return ['fly'];
  if (NO_SWIMWEAR.test(item.title)) return [];
  // The guide knows that the Temple of Zeus is a ruin, where its name alone would mislead.
  const sight = guideSightOf(item);
  if (sight) return [ACTIVITY_BY_SIGHT[sight.kind] ?? []].flat();
  return activitiesNamedIn(item.title.replace(ONLY_NEARBY, ''));
}

function activitiesNamedIn(text: string): Activity[] {
  const title = foldText(text).replace(ON_WATER, 'swim');
  return (Object.keys(SIGNS) as Activity[]).filter((activity) => SIGNS[activity].test(title));
}
