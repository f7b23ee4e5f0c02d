import { INTERESTS, PACES } from '@dayfarer/core/api';
import { CURRENCIES } from '@dayfarer/core/currencies';
import { addDays, clockTimeAt } from '@dayfarer/core/dates';
import fc from 'fast-check';
import { unitsPerDollar } from '../../backend/src/modules/countries';
import { guideTowns } from '../../backend/src/modules/guide';
import { picked, tripOf } from './trips';

const OTHER_PLACES =
  `Braga, Łódź, Matsumoto, Boise, Tartu, Ushuaia, Longyearbyen, Alice Springs, Kumasi,
  Suva, Nuuk, Leicester, Timbuktu, Tivoli, Japan, Italy, Peru, Mongolia, Australia, Tuscany, Bavaria,
  California, Crete, Bali, Malta, Kiribati`.split(/,\s+/);

const between = (min: number, max: number) => fc.integer({ min, max });
const half = <Value>(value: fc.Arbitrary<Value>) => fc.oneof(fc.constant(null), value);

const guideDestination = fc.constantFrom(
  ...guideTowns().map(({ name, lat, lng }) => ({ name, lat, lng }))
);
const anyDestination = fc.oneof(
  guideDestination,
  { weight: 4, arbitrary: fc.constantFrom(...OTHER_PLACES).map(picked) },
  fc.constantFrom({ name: 'lisbon' }, { name: "Grandma's cabin" }),
  fc.record({ name: fc.constant('Dropped pin'), lat: between(-85, 85), lng: between(-180, 180) })
);

const item = fc.record({
  day: fc.nat(),
  time: fc.option(between(28, 88).map((quarter) => clockTimeAt(quarter * 15))),
  durationMin: half(between(1, 16).map((quarter) => quarter * 15)),
  what: fc.oneof(
    fc.constantFrom('Meet Sam', 'Lunch with Ana', 'Birthday dinner', 'Work call'),
    fc.nat(11)
  ),
});

function sketches(destinations: fc.Arbitrary<object[]>) {
  return fc.record({
    to: destinations,
    days: fc.oneof(between(1, 7), between(3, 16), between(1, 60)),
    startDate: between(0, 364).map((days) => addDays('2027-01-01', days)),
    currency: fc.oneof(
      fc.constantFrom('EUR', 'USD', 'JPY', 'KWD'),
      fc.constantFrom(...CURRENCIES.keys())
    ),
    dollarsADay: fc.option(fc.oneof(between(0, 120), between(40, 500)), { freq: 4 }),
    spentPercent: half(between(1, 70)),
    items: fc.oneof(fc.constant([]), fc.array(item, { maxLength: 12 })),
    parameters: fc.record({
      pace: fc.constantFrom(...PACES),
      interests: fc.subarray([...INTERESTS], { maxLength: 3 }),
      partySize: between(1, 6),
      withChildren: between(0, 3).map((draw) => draw === 0),
      variation: between(0, 3),
    }),
  });
}

/** Half the trips go only to towns of the guide; the others go anywhere, or nowhere. */
export function seededTrips(count: number, seed: number) {
  const draw = (destinations: fc.Arbitrary<object[]>) =>
    fc.sample(sketches(destinations), { numRuns: count / 2, seed, unbiased: true });
  return [
    ...draw(fc.array(guideDestination, { minLength: 1, maxLength: 5 })),
    ...draw(fc.array(anyDestination, { maxLength: 5 })),
  ].map(({ dollarsADay, spentPercent, items, parameters, ...sketch }) => {
    const { days, to, startDate, currency } = sketch;
    const budget =
      (dollarsADay ?? 100) * days * parameters.partySize * (unitsPerDollar(currency) ?? 1);
    const whole = (amount: number) => String(Math.min(Math.ceil(amount), 1e14));
    const snapshot = tripOf({
      ...sketch,
      budget: dollarsADay === null ? null : whole(budget),
      expenses: spentPercent
        ? [
            {
              amount: whole(1 + (budget * spentPercent) / 100),
              category: spentPercent % 2 ? 'lodging' : 'transport',
            },
          ]
        : [],
      items: items.map(({ day, what, ...times }) => {
        const place = to[Math.floor(((day % days) * to.length) / days)] as
          { name: string } | undefined;
        return {
          dayDate: addDays(startDate, day % days),
          ...times,
          ...subjectOf(what, place?.name),
        };
      }),
    });
    return { snapshot, parameters };
  });
}

function subjectOf(what: string | number, townName?: string) {
  if (typeof what === 'string') return { title: what };
  const sight = guideTowns().find(({ name }) => name === townName)?.sights[what];
  if (!sight) return { title: 'Errands' };
  return { title: `Visit ${sight.name}`, placeName: sight.name, lat: sight.lat, lng: sight.lng };
}
