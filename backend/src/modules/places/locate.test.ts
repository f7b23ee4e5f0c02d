import {
  countryOfZone,
  locateDestination,
  mainTownsOf,
  nearestTown,
  placeById,
  placeNamedIn,
  searchPlaces,
  townsNear,
} from '.';

const find = (query: string) => searchPlaces(query)[0]!;
const namesOf = (places: { name: string }[]) => places.map(({ name }) => name);

test('a place is found again by its id', () => {
  for (const place of ['london', 'beijing', 'japan', 'crete', 'maui'].map(find)) {
    expect(placeById(place.placeId)).toEqual(place);
  }
  expect(placeById('p1')).toBeUndefined();
});

test('a destination is located by id, then by coordinates, then by name', () => {
  const typed = { name: 'Porto', placeId: null, lat: null, lng: null };
  const atHallstatt = { ...typed, placeId: 'unknown', lat: 47.56, lng: 13.65 };
  expect(locateDestination({ ...atHallstatt, placeId: 'country-JP' })?.name).toBe('Japan');
  expect(locateDestination(atHallstatt)?.name).toBe('Hallstatt');
  expect(locateDestination(typed)?.name).toBe('Porto');
});

test.each([
  ['Spring in Kyoto', 'Kyoto'],
  ['Japan 2027', 'Japan'],
  ['Our New York weekend', 'New York City'],
  ['Lucca, Italy', 'Lucca'],
  ['A nice week in Rome', 'Rome'],
  ['Weekend in Nice', 'Nice'],
  ['Florence’s hen do in Lisbon', 'Lisbon'],
  ['Weekend in Paris, Texas', 'Paris'],
  ['Barcelna', 'Barcelona'],
  ['Summer holiday', undefined],
  ['Family road trip', undefined],
  ['Victoria’s birthday', undefined],
  ["Grandma's cabin", undefined],
  ['Trip', undefined],
  ['Visiting Anna', undefined],
  ['Trip to Mars', undefined],
  ['Hiking', undefined],
])('the place named in %j is %s', (text, name) => {
  expect(placeNamedIn(text)?.name).toBe(name);
});

test('a country, region or island becomes the towns that visitors stay in', () => {
  expect(namesOf(mainTownsOf(find('japan'), 3))).toEqual(['Tokyo', 'Kyoto', 'Osaka']);
  expect(namesOf(mainTownsOf(find('tuscany'), 3))).toEqual(['Florence', 'Pisa', 'Siena']);
  expect(namesOf(mainTownsOf(find('santorini'), 3))).toEqual(['Fira']);
});

test('towns near a point come best known first, and the open sea has none', () => {
  expect(namesOf(townsNear(find('kyoto'), 50, 3))).toEqual(['Kyoto', 'Osaka', 'Nara']);
  expect(nearestTown({ lat: -48, lng: -123 })).toBeUndefined();
});

test.each([
  ['Europe/Berlin', 'DE'],
  ['Asia/Kolkata', 'IN'],
  ['Asia/Calcutta', 'IN'],
  ['Europe/Kyiv', 'UA'],
  ['US/Pacific', 'US'],
  ['UTC', undefined],
])('the zone %s is in %s', (zone, countryCode) => {
  expect(countryOfZone(zone)).toBe(countryCode);
});
