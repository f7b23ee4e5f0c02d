import { buildDepartureQuery } from './departureQuery';

test.each([
  ['flight', 'Berlin', 'Berlin airport'],
  ['flight', 'Aéroport d’Orly', 'Aéroport d’Orly'],
  ['train', 'Kyoto', 'Kyoto station'],
  ['train', 'Köln Hbf', 'Köln Hbf'],
  ['other', 'Piraeus', 'Piraeus'],
] as const)('directions to a %s from "%s" search for "%s"', (ride, fromName, expected) => {
  expect(buildDepartureQuery(ride, fromName)).toBe(expected);
});
