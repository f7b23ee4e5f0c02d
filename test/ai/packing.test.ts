import { TRIP_STYLES, type TripStyle } from '@dayfarer/core/api';
import { parseFields } from '@dayfarer/core/records';
import fc from 'fast-check';
import { generatePackingList } from '../../backend/src/modules/ai/packing';
import { planOf, tripOf, type TripSketch } from './trips';

function pack(
  sketch: TripSketch,
  {
    style = 'city' as TripStyle,
    tz = 'Europe/Berlin',
    has = [] as string[],
    temperatureUnit = 'C',
  } = {}
) {
  const packingItems = has.map((name) => ({ name })) as never;
  const result = generatePackingList(
    { ...tripOf(sketch), tz, packingItems },
    { style, temperatureUnit }
  );
  const item = (pattern: RegExp) => result.items.find(({ name }) => pattern.test(name));
  return { ...result, item, names: result.items.map(({ name }) => name) };
}

describe('weather', () => {
  test('Iceland in December needs warmth, and Dubai in July none', () => {
    const iceland = pack({ days: 5, startDate: '2027-12-10', to: ['iceland'] });
    expect(iceland.names).toEqual(expect.arrayContaining(['Warm coat', 'Gloves', 'Winter boots']));
    expect(iceland.item(/Shorts|Sun hat/)).toBeUndefined();

    const dubai = pack({ days: 5, startDate: '2027-07-10', to: ['dubai'] });
    expect(dubai.item(/Shorts/)?.reason).toBe('Days reach about 41 °C in Dubai in July');
    expect(dubai.item(/coat|Sweater|rain|umbrella/)).toBeUndefined();
  });

  test('each destination gets the weather of its own dates', () => {
    const { climate, item } = pack({ days: 20, startDate: '2027-05-22', to: ['cairo', 'mumbai'] });
    expect(climate).toEqual([
      { placeName: 'Cairo', month: 5, highC: 32, lowC: 19, monthlyRainMm: 0 },
      { placeName: 'Mumbai', month: 6, highC: 32, lowC: 27, monthlyRainMm: 520 },
    ]);
    expect(item(/rain jacket/)?.reason).toBe('Rain is common in Mumbai in June');
  });

  test.each(['Iceland', 'Peru'])(
    'the climate of %s is that of the towns in its plan',
    async (country) => {
      const trip = { days: 10, to: [country] };
      const { days } = await planOf(tripOf(trip));
      const expectedTowns = [...new Set(days.map(({ placeName }) => placeName))];
      expect(pack(trip).climate.map(({ placeName }) => placeName)).toEqual(expectedTowns);
    }
  );

  test('reasons use the requested temperatureUnit', () => {
    const trip = { days: 5, startDate: '2027-07-10', to: ['dubai'] };
    expect(pack(trip, { temperatureUnit: 'F' }).item(/Shorts/)?.reason).toContain('106 °F');
  });

  test('a typed destination or the trip’s name is looked up', () => {
    expect(pack({ days: 3, to: [{ name: 'lisbon' }] }).climate[0]?.highC).toBe(20);
    expect(pack({ days: 3, name: 'Spring in Kyoto' }).climate[0]?.placeName).toBe('Kyoto');
  });

  test('with no known place, the list is general and says so', () => {
    const { names, climate, notices } = pack({ days: 3, to: [{ name: 'Grandma’s cabin' }] });
    expect(names).toEqual(expect.arrayContaining(['Underwear', 'Toothbrush', 'Sweater']));
    expect(climate).toEqual([]);
    expect(notices).toEqual([expect.stringContaining('Grandma’s cabin')]);
  });
});

test('clothes grow with the trip until laundry takes over', () => {
  const lists = [1, 3, 7, 60].map((days) => pack({ days, to: ['rome'] }));
  expect(lists.map(({ item }) => item(/Underwear/)?.qty)).toEqual([undefined, 4, 8, 7]);
  expect(lists.map(({ names }) => names.includes('Laundry detergent'))).toEqual([
    false,
    false,
    false,
    true,
  ]);
});

test.each([
  ['Europe/Berlin', ['paris'], undefined],
  ['America/New_York', ['tokyo'], undefined],
  ['Europe/London', ['hong kong'], undefined],
  ['Europe/Berlin', ['tokyo'], 'Type A plug adapter'],
  ['Europe/Berlin', ['paris', 'london'], 'Type G plug adapter'],
  ['Europe/Berlin', ['zurich'], 'Type J plug adapter'],
  ['America/New_York', ['paris', 'berlin'], 'Type E/F plug adapter'],
  ['America/New_York', ['paris', 'london'], 'Universal plug adapter'],
])('from %s to %j, the adapter is %s', (tz, to, adapter) => {
  expect(pack({ days: 4, to }, { tz }).item(/adapter/)?.name).toBe(adapter);
});

test('a passport is only for abroad', () => {
  expect(pack({ days: 3, to: ['munich'] }, { style: 'family' }).item(/passport/i)).toBeUndefined();
  expect(pack({ days: 3, to: ['munich', 'london'] }).names).toContain('Passport');
});

test('planned activities bring their things, and lookalike words do not', () => {
  const withPlans = (...titles: string[]) =>
    pack({
      days: 4,
      startDate: '2027-07-10',
      to: ['rome'],
      items: titles.map((title) => ({ title })),
    });
  const { item } = withPlans('Hike Monte Cavo', 'Anna’s wedding', 'Pick up rental car');
  expect(item(/Hiking shoes/)?.reason).toBe('For “Hike Monte Cavo”');
  expect(item(/Formal outfit/)).toBeDefined();
  expect(item(/Driving licence/)).toBeDefined();
  expect(withPlans('Lunch near the Vatican', 'Call Liverpool', 'Skip the line').names).toEqual(
    withPlans().names
  );
});

test.each([
  ['beach', 'Swimwear'],
  ['outdoors', 'Hiking shoes'],
  ['business', 'Laptop'],
  ['backpacking', 'Padlock'],
  ['family', 'Bedtime toy'],
  ['snow', 'Ski goggles'],
] as const)('the %s style adds %s', (style, name) => {
  const trip = { days: 4, to: ['nice'] };
  expect(pack(trip, { style }).names).toContain(name);
  expect(pack(trip).names).not.toContain(name);
});

test('what the list has, under any spelling or a common other name, is left out', () => {
  const has = ['t shirt', 'PASSPORTS', 'Sun cream', 'travel adapter'];
  const { item } = pack({ days: 4, to: ['cancun'] }, { has });
  expect(item(/T-shirts|Passport|Sunscreen|adapter/)).toBeUndefined();
  expect(item(/Socks/)).toBeDefined();
});

test('any list can be stored, and generating again adds nothing', () => {
  const destination = fc.oneof(
    fc.constantFrom('japan', 'cusco', 'south georgia', 'maui', 'yakutsk', 'tuscany'),
    fc.record({
      name: fc.constant('x'.repeat(200)),
      lat: fc.integer({ min: -90, max: 90 }),
      lng: fc.integer({ min: -180, max: 180 }),
    })
  );
  const trips = fc.record({
    days: fc.integer({ min: 1, max: 60 }),
    startDate: fc.constantFrom('2027-01-20', '2027-07-01', '2027-12-15'),
    to: fc.array(destination, { maxLength: 5 }),
    items: fc.constant([{ title: `Hike ${'far '.repeat(48)}` }]),
  });
  const property = fc.property(trips, fc.constantFrom(...TRIP_STYLES), (trip, style) => {
    const { items, climate, names } = pack(trip, { style });
    expect(items.filter((item) => !parseFields('packingItem', item).ok)).toEqual([]);
    expect(climate.filter((note) => !parseFields('climateNote', note).ok)).toEqual([]);
    expect(pack(trip, { style, has: names }).items).toEqual([]);
  });
  fc.assert(property, { seed: 1, numRuns: 40 });
});
