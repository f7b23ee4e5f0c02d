import { minutesOf } from './judge/basics';
import { accepting, planOf, tripOf } from './trips';

const includeAlternatives = (items) => items.flatMap((item) => [item, ...item.alternatives]);
const getStopTitles = ({ items }, date) =>
  items
    .filter(({ kind, dayDate }) => dayDate === date && (kind === 'sight' || kind === 'idea'))
    .map(({ title }) => title);

test.each([
  ['Iceland', '2027-12-10', 'If you go home from Reykjavík, allow about 3 h 30'],
  ['Iceland', '2027-12-10', 'can be icy or closed'],
  ['Phuket', '2027-09-04', 'It is the rainy season in Phuket'],
])('a plan for %s from %s has the notice "%s"', async (destination, startDate, expected) => {
  const { notices } = await planOf(tripOf({ days: 6, startDate, to: [destination] }));
  expect(notices).toContainEqual(expect.stringContaining(expected));
});

test('a plan in the dry season has no weather notice', async () => {
  const { notices } = await planOf(tripOf({ days: 6, startDate: '2027-02-04', to: ['Phuket'] }));
  expect(notices.join(' ')).not.toMatch(/rainy|icy/);
});

test('a day whose sun sets after midnight is not treated as short', async () => {
  const { notices } = await planOf(tripOf({ days: 3, startDate: '2027-06-20', to: ['Reykjavík'] }));
  expect(notices.join(' ')).not.toContain('Days are short');
});

test.each(['New York', 'Tokyo'])('no day in %s has two viewpoints', async (city) => {
  const { items } = await planOf(tripOf({ days: 5, startDate: '2027-02-04', to: [city] }));
  const dates = items.filter(({ label }) => label === 'Viewpoint').map(({ dayDate }) => dayDate);
  expect(dates.length).toBeGreaterThan(1);
  expect(dates).toEqual([...new Set(dates)]);
});

test('the sights of the arrival day end by 21:00', async () => {
  const trip = tripOf({ days: 5, startDate: '2027-02-04', to: ['New York'] });
  const { items } = await planOf(trip, { interests: ['art', 'food'] });
  const lastSight = items.findLast(
    ({ kind, dayDate }) => kind === 'sight' && dayDate === '2027-02-04'
  );
  expect(minutesOf(lastSight!).to).toBeLessThanOrEqual(21 * 60);
});

test('laundry is not suggested on a four-day trip', async () => {
  const { items } = await planOf(tripOf({ days: 4, to: ['Bielefeld'] }));
  expect(includeAlternatives(items).filter(({ title }) => /laundry/.test(title))).toEqual([]);
});

test('a village is not suggested as a day trip from a city', async () => {
  const { items } = await planOf(tripOf({ days: 6, startDate: '2027-12-10', to: ['Iceland'] }));
  expect(includeAlternatives(items).map(({ placeName }) => placeName)).not.toContain('Vogar');
});

test('a road transfer allows for slow roads', async () => {
  const { items } = await planOf(tripOf({ days: 10, to: ['Thailand'] }));
  expect(
    items.find(({ title }) => title === 'Travel to Phuket')!.durationMin
  ).toBeGreaterThanOrEqual(120);
});

test.each(['Siena', 'Rome'])('consecutive variations of one day in %s differ', async (town) => {
  const trip = tripOf({ days: 1, to: [town] });
  let previousTitles: string[] = [];
  for (const variation of [0, 1, 2, 3, 4]) {
    const titles = (await planOf(trip, { variation })).items.map(({ title }) => title);
    expect(titles).not.toEqual(previousTitles);
    previousTitles = titles;
  }
});

test.each([
  ['Kyoto', 4],
  ['Rome', 2],
  ['Cairns', 5],
  ['Orlando', 4],
  ['Tartu', 4],
])('consecutive variations in %s have different stops on day 1 of %i', async (town, days) => {
  const trip = tripOf({ days, to: [town] });
  let previousTitles: string[] = [];
  for (const variation of [0, 1, 2, 3, 4]) {
    const titles = getStopTitles(await planOf(trip, { variation }), '2027-04-13').sort();
    expect(titles).not.toEqual(previousTitles);
    previousTitles = titles;
  }
});

test.each(['Rome', 'Cairns'])('a second plan adds nothing to the full days in %s', async (town) => {
  const trip = tripOf({ days: 5, to: [town] });
  const secondPlan = await planOf(accepting(trip, await planOf(trip)), { variation: 1 });
  expect(secondPlan.items).toEqual([]);
  expect(secondPlan.notices).toContainEqual(expect.stringContaining('Nothing was added on 5 days'));
});

test('a second plan refills a day whose stops were removed', async () => {
  const trip = tripOf({ days: 4, to: ['Rome'] });
  const firstPlan = await planOf(trip);
  const items = firstPlan.items.filter(
    ({ kind, dayDate }) => kind !== 'sight' || dayDate > '2027-04-14'
  );
  const secondPlan = await planOf(accepting(trip, { ...firstPlan, items }));
  expect(getStopTitles(secondPlan, '2027-04-13')).not.toEqual([]);
  expect(getStopTitles(secondPlan, '2027-04-14').length).toBeGreaterThanOrEqual(3);
});

test('a second plan keeps the lodging allowance of the accepted one', async () => {
  const trip = tripOf({ days: 7, budget: '2000', to: ['Kyoto', 'Nara'] });
  const firstPlan = await planOf(trip, { partySize: 2 });
  const secondPlan = await planOf(accepting(trip, firstPlan), { partySize: 2 });
  expect(secondPlan.budget!.forLodging).toBe(firstPlan.budget!.forLodging);
});

test('a shortfall is the first notice', async () => {
  const { notices } = await planOf(tripOf({ days: 6, budget: '50', to: ['Iceland'] }));
  expect(notices[0]).toContain('falls short');
});

test('a meal near a stop references that stop by title', async () => {
  const { items } = await planOf(tripOf({ days: 3, to: ['Rome'] }));
  const lunch = items.find(({ title }) => title.startsWith('Lunch near'))!;
  expect(lunch.titleDependency!.fallbackTitle).toBe('Lunch');
  expect(items.map(({ title }) => title)).toContain(lunch.titleDependency!.stopTitle);
});

test('a meal before a ride is not named after the stop at the end of the ride', async () => {
  const { items } = await planOf(tripOf({ days: 6, startDate: '2027-12-10', to: ['Iceland'] }));
  const transferIndex = items.findIndex(({ title }) => title === 'Travel to South Iceland');
  expect(items[transferIndex + 1].title).toBe('Lunch in Vík');
});
