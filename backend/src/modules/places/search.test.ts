import { placesSchema } from '@dayfarer/core/api';
import { parseFields } from '@dayfarer/core/records';
import fc from 'fast-check';
import { searchPlaces } from '.';

function first(query: string) {
  const [place] = searchPlaces(query);
  return place && `${place.name}, ${place.countryCode} ${place.kind}`;
}

describe('place search', () => {
  test.each([
    ['malaga', 'Málaga, ES town'],
    ['malaga spain', 'Málaga, ES town'],
    ['lodz', 'Łódź, PL town'],
    ['Lisboa', 'Lisbon, PT town'],
    ['京都', 'Kyoto, JP town'],
    ['bali', 'Bali, ID island'],
    ['crete', 'Crete, GR island'],
    ['москв', 'Moscow, RU town'],
    ['  DANANG ', 'Da Nang, VN town'],
    ['st petersburg', 'Saint Petersburg, RU town'],
    ['deutschland', 'Germany, DE country'],
    ['barc', 'Barcelona, ES town'],
  ])('finds %s in any spelling or script', (query, expected) => {
    expect(first(query)).toBe(expected);
  });

  test.each([
    ['venice', 'Venice, IT town'],
    ['cordoba', 'Córdoba, ES town'],
    ['banff', 'Banff, CA town'],
    ['hallstatt', 'Hallstatt, AT town'],
    ['santorini', 'Santorini, GR island'],
    ['tuscany', 'Tuscany, IT region'],
    ['the algarve', 'Algarve, PT region'],
    ['yosemite national park', 'Yosemite, US region'],
    ['nyc', 'New York City, US town'],
    ['new york', 'New York City, US town'],
    ['vegas', 'Las Vegas, US town'],
    ['uk', 'United Kingdom, GB country'],
    ['georgia', 'Georgia, GE country'],
    ['mexico', 'Mexico, MX country'],
  ])('puts first what a traveller means by %s', (query, expected) => {
    expect(first(query)).toBe(expected);
  });

  test.each([
    ['paris tx', 'Texas'],
    ['london, ontario', 'Ontario'],
    ['jackson mi', 'Michigan'],
    ['springfield, il, usa', 'Illinois'],
    ['lagos algarve', 'Algarve'],
    ['perth scot', 'Scotland'],
  ])('narrows %s by what follows the name', (query, region) => {
    expect(searchPlaces(query)[0]).toMatchObject({ kind: 'town', region });
  });

  test.each([
    ['barcelna', 'Barcelona'],
    ['kyotto', 'Kyoto'],
    ['new yrok', 'New York City'],
    ['dubrovnic', 'Dubrovnik'],
    ['xmsterdam', 'Amsterdam'],
    ['phillipines', 'Philippines'],
    ['lisbn portugal', 'Lisbon'],
  ])('forgives the typo in %s', (query, name) => {
    expect(searchPlaces(query)[0]?.name).toBe(name);
  });

  test.each(['', '  ', ',.-', '🏖️', 'qqqqzzzzxxxx'])('finds nothing for %j', (query) => {
    expect(searchPlaces(query)).toEqual([]);
  });

  test('gives the region, country, zone and currency', () => {
    expect(searchPlaces('hanoi')[0]).toMatchObject({
      lat: expect.closeTo(21.02, 1),
      lng: expect.closeTo(105.84, 1),
      region: 'Hanoi',
      country: 'Vietnam',
      currency: 'VND',
    });
    expect(searchPlaces('maui')[0]).toMatchObject({ region: 'Hawaii', tz: 'Pacific/Honolulu' });
    expect(searchPlaces('mont st michel')[0]?.region).toBe('Normandy');
  });

  test('whatever is typed, each result can be saved as a destination', () => {
    const queries = fc.oneof(fc.stringMatching(/^[a-z ]{1,6}$/), fc.string({ unit: 'grapheme' }));
    const property = fc.property(queries, (query) => {
      for (const { kind, country, ...fields } of placesSchema.parse(searchPlaces(query))) {
        expect(parseFields('destination', { ...fields, placeKind: kind }).ok).toBe(true);
        expect(country).not.toBe('');
      }
    });
    fc.assert(property, { seed: 1, numRuns: 200 });
  });
});
