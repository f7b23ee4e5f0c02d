import type { ItineraryResult, SuggestedItem } from '@dayfarer/core/api';

/** A stop on the first day of `newTrip()`. */
export function createSuggestedItem(fields: Partial<SuggestedItem> = {}): SuggestedItem {
  return {
    dayDate: '2027-04-05',
    time: '09:00',
    title: 'Kiyomizu-dera',
    placeName: null,
    note: '',
    lat: null,
    lng: null,
    durationMin: 60,
    estimatedCost: '0',
    kind: 'sight',
    label: null,
    unverified: false,
    alternatives: [],
    ...fields,
  };
}

export function createItineraryResult(
  items: SuggestedItem[],
  fields: Partial<ItineraryResult> = {}
): ItineraryResult {
  const dates = [...new Set(items.map(({ dayDate }) => dayDate))];
  const total = items.reduce((sum, { estimatedCost }) => sum + Number(estimatedCost), 0);
  return {
    items,
    days: dates.map((dayDate) => ({ dayDate, placeName: 'Kyoto' })),
    estimatedTotal: total.toFixed(2),
    currency: 'EUR',
    budget: null,
    notices: [],
    ...fields,
  };
}
