import { stopsOn } from '@dayfarer/core/trips';
import { createItineraryResult, createSuggestedItem } from '../../../../../test/support/aiResults';
import { newTrip } from '../../../../../test/support/changes';
import { openOfflinePlans } from '../../../../../test/support/offlinePlans';
import { acceptDraft } from './acceptDraft';
import { withRemoved, withSwap } from './choices';
import { draftOf } from './draft';
import { previewRows } from './previewRows';

const DATE = '2027-04-05';
const PLAN = createItineraryResult([
  createSuggestedItem({
    title: 'Temple',
    estimatedCost: '6.10',
    lat: 34.99,
    lng: 135.78,
    alternatives: [createSuggestedItem({ title: 'Garden', estimatedCost: '2.00' })],
  }),
  createSuggestedItem({ title: 'Lunch', time: '12:30', estimatedCost: '20.20' }),
  createSuggestedItem({ title: 'Gion', time: '17:30', lat: 35, lng: 135.78 }),
]);

const getTitles = (draft) => draft.days[0].slots.map(({ stop }) => stop.title);

async function createTripWithItem() {
  const { plans, write } = await openOfflinePlans();
  const tripId = write.create('trip', newTrip().fields);
  write.create('itineraryItem', { tripId, title: 'Tea', dayDate: DATE, time: '15:00' });
  const getItems = () => stopsOn(plans().inTrip('itineraryItem', tripId), DATE);
  const acceptPlan = () => acceptDraft(write, tripId, draftOf(PLAN, {}, getItems()), 'EUR');
  return { getItems, acceptPlan };
}

describe('draftOf', () => {
  test('a swap replaces the stop and its cost', () => {
    const draft = draftOf(PLAN, withSwap({}, 0), []);
    expect(getTitles(draft)).toEqual(['Garden', 'Lunch', 'Gion']);
    expect(draft.cost).toBe('22.20');
  });

  test('a swap after the last alternative restores the original stop', () => {
    const draft = draftOf(PLAN, withSwap(withSwap({}, 0), 0), []);
    expect(getTitles(draft)).toEqual(['Temple', 'Lunch', 'Gion']);
  });

  test('a removed stop is excluded from the count and the cost', () => {
    const draft = draftOf(PLAN, withRemoved({}, [1], true), []);
    expect(draft).toMatchObject({ newStopCount: 2, cost: '6.10' });
  });

  test.each([
    ['kept', {}, 'Lunch near Temple'],
    ['swapped', withSwap({}, 0), 'Lunch'],
    ['removed', withRemoved({}, [0], true), 'Lunch'],
  ])('a meal title follows the stop that it names when that stop is %s', (_, choices, expected) => {
    const meal = createSuggestedItem({
      title: 'Lunch near Temple',
      time: '12:30',
      titleDependency: { stopTitle: 'Temple', fallbackTitle: 'Lunch' },
    });
    const plan = createItineraryResult([PLAN.items[0], meal]);
    expect(getTitles(draftOf(plan, choices, [])).at(-1)).toBe(expected);
  });

  test('a restored stop keeps its swap', () => {
    const removed = withRemoved(withSwap({}, 0), [0], true);
    expect(getTitles(draftOf(PLAN, withRemoved(removed, [0], false), []))).toContain('Garden');
  });
});

describe('draftOf with an outing', () => {
  const outing = { title: 'Reef boat trip', durationMin: 480 };
  const plan = createItineraryResult([
    createSuggestedItem({ title: 'Reef boat trip', estimatedCost: '149.00', outing }),
    createSuggestedItem({ title: 'Green Island', time: '10:00', outing }),
    createSuggestedItem({
      title: 'Lunch near Green Island',
      time: '12:00',
      estimatedCost: '20.00',
      titleDependency: { stopTitle: 'Green Island', fallbackTitle: 'Lunch' },
    }),
    createSuggestedItem({ title: 'Moore Reef', time: '14:00', outing }),
  ]);

  test('removing the first stop removes the stops that its cost covers', () => {
    const draft = draftOf(plan, withRemoved({}, [0], true), []);
    expect(getTitles(draft)).toEqual(['Lunch']);
    expect(draft.cost).toBe('20.00');
  });

  test('removing a later stop keeps the other stops and the cost', () => {
    const draft = draftOf(plan, withRemoved({}, [3], true), []);
    expect(draft).toMatchObject({ newStopCount: 3, cost: '169.00' });
  });

  test('restoring the removed positions restores the whole outing', () => {
    const removed = withRemoved({}, [0], true);
    const { removedPositions } = draftOf(plan, removed, []).days[0];
    const draft = draftOf(plan, withRemoved(removed, removedPositions, false), []);
    expect(draft).toEqual(draftOf(plan, {}, []));
  });
});

describe('acceptDraft', () => {
  test('inserts items with source ai around the existing ones, by time', async () => {
    const { getItems, acceptPlan } = await createTripWithItem();
    acceptPlan();
    expect(getItems()).toMatchObject([
      { title: 'Temple', source: 'ai', estimatedCurrency: 'EUR' },
      { title: 'Lunch', source: 'ai' },
      { title: 'Tea', source: 'user' },
      { title: 'Gion', source: 'ai' },
    ]);
  });

  test('is idempotent for the same plan', async () => {
    const { getItems, acceptPlan } = await createTripWithItem();
    acceptPlan();
    acceptPlan();
    expect(getItems()).toHaveLength(4);
  });

  test('undo removes only the added items', async () => {
    const { getItems, acceptPlan } = await createTripWithItem();
    const undo = acceptPlan();
    undo();
    expect(getItems()).toMatchObject([{ title: 'Tea' }]);
  });
});

describe('previewRows', () => {
  test('numbers only the stops that have coordinates', () => {
    const stopRows = previewRows(draftOf(PLAN, {}, [])).filter((row) => row.type === 'stop');
    expect(stopRows.map(({ marker }) => marker)).toEqual([1, null, 2]);
  });

  test('omits the sketch when one located stop remains', () => {
    const rows = previewRows(draftOf(PLAN, withRemoved({}, [0], true), []));
    expect(rows.map(({ type }) => type)).toEqual(['heading', 'stop', 'stop', 'foot']);
  });
});
