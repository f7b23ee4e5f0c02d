import type { ItineraryResult } from '@dayfarer/core/api';
import { minutesOf } from './judge/basics';
import { picked, planOf, tripOf } from './trips';

const sightsOf = (plan: ItineraryResult) => plan.items.filter(({ kind }) => kind === 'sight');
const on = (plan: ItineraryResult, date: string) =>
  plan.items.filter(({ dayDate }) => dayDate === date);
const find = (plan: ItineraryResult, name: string) =>
  sightsOf(plan).find(({ title }) => title.includes(name));
const townsOf = (plan: ItineraryResult) => [
  ...new Set(plan.days.map(({ placeName }) => placeName)),
];
const journeysOf = (plan: ItineraryResult) =>
  plan.items.filter(({ title }) => title.startsWith('Travel to'));

describe('a first visit', () => {
  test('three days in Rome have its famous sights, with neighbours on one day', async () => {
    const plan = await planOf(tripOf({ days: 3, to: ['Rome'] }));
    const famous = ['Colosseum', 'Roman Forum', 'Vatican', "St Peter's", 'Trevi', 'Pantheon'];
    expect(famous.filter((name) => !find(plan, name))).toEqual([]);
    expect(find(plan, 'Roman Forum')!.dayDate).toBe(find(plan, 'Colosseum')!.dayDate);
    expect(find(plan, "St Peter's")!.dayDate).toBe(find(plan, 'Vatican')!.dayDate);
  });

  test('the first and the last day are the lightest', async () => {
    const plan = await planOf(tripOf({ days: 5, to: ['Paris'] }));
    const [first, ...others] = plan.days.map(({ dayDate }) =>
      sightsOf(plan).reduce(
        (sum, sight) => sum + (sight.dayDate === dayDate ? sight.durationMin : 0),
        0
      )
    );
    expect(Math.max(first, others.pop()!)).toBeLessThan(Math.min(...others));
  });

  test('twelve days in Japan become a few towns joined by train', async () => {
    const plan = await planOf(tripOf({ days: 12, to: ['Japan'] }));
    expect(townsOf(plan)).toEqual(['Tokyo', 'Kyoto', 'Osaka', 'Hiroshima']);
    expect(journeysOf(plan).map(({ label }) => label)).toEqual(
      Array(3).fill(expect.stringMatching(/^Train/))
    );
  });

  test('Iceland in December has the waterfall by day and the northern lights by night', async () => {
    const plan = await planOf(tripOf({ days: 5, startDate: '2027-12-16', to: ['Reykjavik'] }));
    expect(find(plan, 'Gullfoss')!.time >= '10:30').toBe(true);
    expect(minutesOf(find(plan, 'Gullfoss')!).to).toBeLessThan(16.25 * 60);
    expect(find(plan, 'Northern lights')!.time >= '20:00').toBe(true);
    expect(find(plan, 'Blue Lagoon')).toBeDefined();
  });

  test('a famous sight that is closed throughout is named', async () => {
    const plan = await planOf(tripOf({ days: 1, startDate: '2027-04-18', to: ['Rome'] }));
    expect(find(plan, 'Vatican')).toBeUndefined();
    expect(plan.notices).toContainEqual(expect.stringMatching(/closed.*Vatican Museums/));
  });

  test('a long flight east takes the next day too', async () => {
    const plan = await planOf(tripOf({ days: 8, to: ['London', 'Sydney'] }));
    expect(on(plan, '2027-04-17')).toMatchObject([{ label: expect.stringMatching(/^Flight/) }]);
    expect(on(plan, '2027-04-18')[0].time >= '18:00').toBe(true);
  });
});

describe('what was asked for', () => {
  const london = tripOf({ days: 4, to: ['London'] });
  const countOf = async (label: string, parameters = {}) =>
    (await planOf(london, parameters)).items.filter((item) => item.label === label).length;

  test('a faster pace sees more', async () => {
    const [relaxed, packed] = [
      await planOf(london, { pace: 'relaxed' }),
      await planOf(london, { pace: 'packed' }),
    ];
    expect(sightsOf(packed).length).toBeGreaterThan(sightsOf(relaxed).length);
  });

  test('interests and children shift the choice', async () => {
    expect(await countOf('Shopping', { interests: ['shopping'] })).toBeGreaterThan(
      await countOf('Shopping')
    );
    expect(await countOf('Attraction', { withChildren: true })).toBeGreaterThan(
      await countOf('Attraction')
    );
    expect(await countOf('Nightlife', { withChildren: true, interests: ['nightlife'] })).toBe(0);
  });

  test.each([['London'], ['Tartu']])(
    'in %s each variation is another plan, and repeatable',
    async (town) => {
      const trip = tripOf({ days: 4, to: [town] });
      const plans = await Promise.all(
        [0, 1, 2, 3, 1].map((variation) => planOf(trip, { variation }))
      );
      expect(new Set(plans.map(({ items }) => items.map(({ title }) => title).join())).size).toBe(
        4
      );
      expect(plans[4]).toEqual(plans[1]);
    }
  );
});

describe("the trip's own items", () => {
  test('a sight is not suggested again, however it was typed', async () => {
    const items = ['fushimi inari', 'GOLDEN PAVILION', 'Nijo castle tickets'].map((title) => ({
      title,
    }));
    const plan = await planOf(tripOf({ days: 5, to: ['Kyoto'], items }));
    expect(
      ['Fushimi Inari', 'Kinkaku-ji', 'Nijō', 'Kiyomizu'].filter((name) => find(plan, name))
    ).toEqual(['Kiyomizu']);
  });

  test('booked rides replace suggested travel, and bound their days', async () => {
    const plan = await planOf(
      tripOf({
        days: 7,
        to: ['Tokyo', 'Kyoto'],
        items: [
          {
            title: 'NH 212',
            ride: 'flight',
            dayDate: '2027-04-13',
            time: '19:00',
            arrivalDate: '2027-04-14',
            arrivalTime: '15:00',
          },
          {
            title: 'Nozomi',
            ride: 'train',
            dayDate: '2027-04-16',
            time: '10:00',
            arrivalTime: '12:15',
            toName: 'Kyoto Station',
          },
          {
            title: 'JL 41',
            ride: 'flight',
            dayDate: '2027-04-19',
            time: '15:00',
            arrivalTime: '20:00',
          },
        ],
      })
    );
    expect(plan.items.filter(({ kind }) => kind === 'travel')).toEqual([]);
    expect(on(plan, '2027-04-13')).toEqual([]);
    expect(on(plan, '2027-04-14')[0].time > '16:00').toBe(true);
    expect(plan.days[3]).toEqual({ dayDate: '2027-04-16', placeName: 'Kyoto' });
    expect(on(plan, '2027-04-16')[0].time > '12:30').toBe(true);
    expect(minutesOf(on(plan, '2027-04-19').at(-1)!).to).toBeLessThanOrEqual(12.5 * 60);
  });

  test('nothing is planned after an overnight flight home', async () => {
    const flight = {
      title: 'JL 41',
      ride: 'flight' as const,
      dayDate: '2027-04-16',
      time: '22:00',
      arrivalDate: '2027-04-17',
      arrivalTime: '06:00',
    };
    const plan = await planOf(tripOf({ days: 5, to: ['Tokyo'], items: [flight] }));
    expect(on(plan, '2027-04-17')).toEqual([]);
  });

  test('travel waits for an item in the town that is being left', async () => {
    const sushi = {
      title: 'Sushi class',
      dayDate: '2027-04-15',
      time: '13:00',
      lat: 35.665,
      lng: 139.77,
    };
    const plan = await planOf(tripOf({ days: 4, to: ['Tokyo', 'Kyoto'], items: [sushi] }));
    expect(journeysOf(plan)).toMatchObject([{ dayDate: '2027-04-15', time: '14:15' }]);
  });

  test('an arrival date is kept', async () => {
    const plan = await planOf(
      tripOf({ days: 6, to: ['Rome', { ...picked('Florence'), arrivalDate: '2027-04-17' }] })
    );
    expect(journeysOf(plan)).toMatchObject([
      { dayDate: '2027-04-17', title: 'Travel to Florence' },
    ]);
  });
});

describe('fallbacks', () => {
  test('a town outside the guide gets nearby towns and general ideas, and says so', async () => {
    const plan = await planOf(tripOf({ days: 5, to: ['Tartu'] }));
    expect(sightsOf(plan).map(({ label }) => label)).toEqual(['Nearby town']);
    expect(
      plan.items.filter(({ kind, placeName }) => kind === 'idea' && placeName === null).length
    ).toBeGreaterThan(6);
    expect(plan.notices).toContainEqual(expect.stringContaining('The guide does not cover Tartu'));
  });

  test.each([
    ['a typed destination', { to: [{ name: ' lisboa ' }] }],
    ["the trip's name", { name: 'Long weekend in Lisbon' }],
  ])('%s is looked up', async (_, sketch) => {
    const plan = await planOf(tripOf({ days: 3, ...sketch }));
    expect(townsOf(plan)).toEqual(['Lisbon']);
    expect(find(plan, 'Jerónimos')).toBeDefined();
  });

  test('with nothing to look up, each of sixty days has an idea of its own', async () => {
    const plan = await planOf(tripOf({ days: 60 }));
    const ideas = plan.items.filter(({ kind }) => kind === 'idea');
    expect(new Set(ideas.map(({ dayDate }) => dayDate)).size).toBe(60);
    expect(plan.notices).toContainEqual(expect.stringContaining('Add a destination'));
  });
});
