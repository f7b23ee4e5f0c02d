import { itineraryResultSchema } from '@dayfarer/core/api';
import type { Case } from './judge/basics';
import { countNamedSights, getFullDays } from './judge/fullDays';
import { routeRatios } from './judge/routes';
import { RULES } from './judge/rules';
import { seededTrips } from './seededTrips';
import { accepting, planOf } from './trips';

const TRIP_COUNT = Number(process.env.SEEDED_TRIPS ?? 48);
const SEED = Number(process.env.TRIP_SEED ?? 1);
const TIME_LIMIT_MS = TRIP_COUNT * 5000;
const cases: Case[] = [];

beforeAll(async () => {
  for (const { snapshot, parameters } of seededTrips(TRIP_COUNT, SEED)) {
    cases.push({
      snapshot,
      parameters,
      plan: itineraryResultSchema.parse(await planOf(snapshot, parameters)),
    });
  }
}, TIME_LIMIT_MS);

test.each(Object.entries(RULES))('%s', (_, faultsIn) => {
  expect(
    cases.flatMap((trip, index) => faultsIn(trip).map((fault) => `trip ${index}: ${fault}`))
  ).toEqual([]);
});

test('the trips have enough full days to judge', () => {
  const completeDays = cases.flatMap(getFullDays).filter((day) => countNamedSights(day) >= 3);
  expect(completeDays.length).toBeGreaterThan(TRIP_COUNT);
});

test('routes average within 5% of the shortest', () => {
  const ratios = cases.flatMap(routeRatios);
  expect(ratios.length).toBeGreaterThan(TRIP_COUNT);
  expect(ratios.reduce((sum, ratio) => sum + ratio) / ratios.length).toBeLessThan(1.05);
});

test(
  'a second plan doubles nothing of an accepted one',
  async () => {
    const keyOf = ({ kind, title, dayDate }: Case['plan']['items'][number]) =>
      kind === 'meal' || kind === 'travel' ? `${title.split(' ')[0]} on ${dayDate}` : title;
    const doubled = [];
    for (const [index, { snapshot, parameters, plan }] of cases.entries()) {
      const accepted = new Set(plan.items.map(keyOf));
      const second = await planOf(accepting(snapshot, plan), {
        ...parameters,
        pace: 'packed',
        variation: 9,
      });
      doubled.push(
        ...second.items
          .map(keyOf)
          .filter((key) => accepted.has(key))
          .map((key) => `trip ${index}: ${key}`)
      );
    }
    expect(doubled).toEqual([]);
  },
  TIME_LIMIT_MS
);
