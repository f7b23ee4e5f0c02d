import type { JournalResult } from '@dayfarer/core/api';
import { phaseOf, type TravelPhase } from '@dayfarer/core/trips';
import type { TripSnapshot } from '../tripSnapshot';
import { chapters } from './chapters';
import { describeExtras } from './describeExtras';
import { opening } from './opening';
import { spending } from './spending';
import { type Sentences } from './wording';

const WHEN_BLANK: Record<TravelPhase, string> = {
  upcoming: 'Nothing is on the itinerary yet, so the time is still wide open.',
  current: 'Nothing is on the itinerary, so the rest of the time is wide open.',
  past: 'No plans or notes were kept, so its story is still to be written.',
};
const ADD_MORE =
  'There is little to tell yet. Add plans, photos or journal entries for a fuller summary.';

/** An account of the trip in which every statement comes from one of its records. */
export function summarizeTrip(snapshot: TripSnapshot): JournalResult {
  const days = chapters(snapshot);
  const kept = describeExtras(snapshot);
  const isThin = ![...days.flat(), ...kept].some(Boolean);
  const isBlank = isThin && snapshot.itineraryItems.length === 0;
  const paragraphs: Sentences[] = [
    opening(snapshot),
    ...days,
    [isBlank && WHEN_BLANK[phaseOf(snapshot.trip, snapshot.today)]],
    spending(snapshot),
    kept,
  ];
  const text = paragraphs
    .map((sentences) => sentences.filter(Boolean).join(' '))
    .filter(Boolean)
    .join('\n\n');
  return { text, notices: isThin ? [ADD_MORE] : [] };
}
