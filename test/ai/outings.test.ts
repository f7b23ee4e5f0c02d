import { minutesOf } from './judge/basics';
import { planOf, tripOf } from './trips';

async function getDayItems(title, sketch, parameters = {}) {
  const { items } = await planOf(tripOf(sketch), parameters);
  const date = items.find((item) => item.title === title)?.dayDate;
  return items.filter(({ dayDate }) => dayDate === date);
}
const getTitles = (items) => items.map(({ title }) => title);

describe.each([
  ['Cusco', 'Machu Picchu citadel'],
  ['Cairns', 'Great Barrier Reef boat trip'],
  ['Orlando', 'Magic Kingdom'],
  ['Cancún', 'Chichén Itzá'],
  ['Aswan', 'Great Temple of Abu Simbel'],
  ['Hobart', 'Port Arthur Historic Site'],
  ['Beijing', 'Great Wall at Mutianyu'],
])('five days in %s', (town, title) => {
  test.each([{ pace: 'relaxed', withChildren: true }, { pace: 'balanced' }, { pace: 'packed' }])(
    `have ${title} on a day of three sights or more, with %j`,
    async (parameters) => {
      const items = await getDayItems(title, { days: 5, to: [town] }, parameters);
      expect(items.filter(({ kind }) => kind === 'sight').length).toBeGreaterThanOrEqual(3);
    }
  );
});

test.each([1, 2, 3])(
  'variation %i with other interests keeps the best-known outing',
  async (variation) => {
    const trip = tripOf({ days: 3, to: ['Cairns'] });
    const { items } = await planOf(trip, { variation, interests: ['beaches'], withChildren: true });
    expect(getTitles(items)).toContain('Great Barrier Reef boat trip');
  }
);

test('an outing lists its stops in order, with lunch between two of them', async () => {
  const items = await getDayItems('Machu Picchu citadel', { days: 5, to: ['Cusco'] });
  expect(getTitles(items)).toEqual([
    'Machu Picchu by train',
    'Machu Picchu citadel',
    'Lunch near Machu Picchu citadel',
    'Manuel Chávez Ballón Site Museum',
    'Aguas Calientes',
    'Dinner in Cusco',
  ]);
});

test('each stop of an outing references its first stop and total duration', async () => {
  const items = await getDayItems('Machu Picchu citadel', { days: 5, to: ['Cusco'] });
  const outings = items.filter(({ kind }) => kind === 'sight').map(({ outing }) => outing);
  expect(outings).toEqual(Array(4).fill({ title: 'Machu Picchu by train', durationMin: 780 }));
});

test('a meal after a one-way outing is near its last stop', async () => {
  const sketch = { days: 6, startDate: '2027-12-10', to: ['Iceland'] };
  expect(getTitles(await getDayItems('Fjallsárlón', sketch))).toContain('Lunch near Fjallsárlón');
});

test.each(['2027-04-15', '2027-06-15', '2027-07-16'])(
  'a variation keeps a famous outing in place of a lesser one, on a trip from %s',
  async (startDate) => {
    const trip = tripOf({ days: 5, startDate, to: ['Hobart'] });
    const { items } = await planOf(trip, { variation: 1 });
    expect(getTitles(items)).toContain('Port Arthur Historic Site');
  }
);

test('dinner waits for the way back from an outing', async () => {
  const items = await getDayItems('Machu Picchu citadel', { days: 5, to: ['Cusco'] });
  const [lastStop, dinner] = items.slice(-2).map(minutesOf);
  expect(dinner.from - lastStop.to).toBeGreaterThanOrEqual(210);
});

test('a budget that drops an outing drops its stops too', async () => {
  const { items } = await planOf(tripOf({ days: 5, budget: '1', to: ['Cairns'] }));
  expect(getTitles(items).join()).not.toMatch(/Reef|Green Island/);
});

test('an outing is omitted when one of its stops is already in the itinerary', async () => {
  const sketch = { days: 5, to: ['Cairns'], items: [{ title: 'green island' }] };
  expect(await getDayItems('Great Barrier Reef boat trip', sketch)).toEqual([]);
});

test('a stay beside an outing’s stops omits the ride to them', async () => {
  const aguasCalientes = { name: 'Aguas Calientes', lat: -13.155, lng: -72.525 };
  const { items } = await planOf(tripOf({ days: 6, to: ['Cusco', aguasCalientes] }));
  expect(getTitles(items).filter((title) => title.startsWith('Machu Picchu'))).toEqual([
    'Machu Picchu citadel',
  ]);
});

test('a famous day trip that no day has room for is named in a notice', async () => {
  const { notices } = await planOf(tripOf({ days: 3, to: ['Cairns'] }));
  expect(notices).toContainEqual(expect.stringMatching(/^With another day.*Kuranda/));
});
