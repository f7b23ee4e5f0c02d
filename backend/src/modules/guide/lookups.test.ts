import { townsNear, townsOfCountry } from './findTowns';
import { suggestSights } from './suggestSights';

const ROME = { lat: 41.89, lng: 12.51 };
const PARIS = { lat: 48.85, lng: 2.35 };
const TOKYO = { lat: 35.69, lng: 139.69 };
const KYOTO = { lat: 35.02, lng: 135.75 };
const REYKJAVIK = { lat: 64.14, lng: -21.9 };
const HONOLULU = { lat: 21.31, lng: -157.86 };
const MID_ATLANTIC = { lat: 30, lng: -40 };

const names = (places) => places.map((place) => place.name);

describe('finding towns', () => {
  test('lists those within a distance, nearest first', () => {
    expect(names(townsNear(KYOTO, 60))).toEqual(['Kyoto', 'Nara', 'Osaka']);
    expect(townsNear(MID_ATLANTIC, 500)).toEqual([]);
  });

  test('lists those of a country, most popular first', () => {
    expect(names(townsOfCountry('JP')).slice(0, 3)).toEqual(['Tokyo', 'Kyoto', 'Osaka']);
    expect(townsOfCountry('AQ')).toEqual([]);
  });
});

describe('suggesting sights', () => {
  test.each([
    ['  COLOS', ROME, 'Colosseum'],
    ['fountain trev', ROME, 'Trevi Fountain'],
    ['st peters', ROME, "St Peter's Basilica"],
    ['St. Peter’s', ROME, "St Peter's Basilica"],
    ['saint peter', ROME, "St Peter's Basilica"],
    ['st germain', PARIS, 'Saint-Germain-des-Prés'],
    ['musee orsay', PARIS, "Musée d'Orsay"],
    ['sensoji', TOKYO, 'Sensō-ji and Nakamise Street'],
    ['thingvellir', REYKJAVIK, 'Þingvellir National Park'],
    ['iolani', HONOLULU, 'ʻIolani Palace'],
  ])('understands "%s"', (typed, point, name) => {
    expect(names(suggestSights(typed, point))).toEqual([name]);
  });

  test.each(['osseum', 'eiffel', '東京'])('finds nothing in Rome for "%s"', (typed) => {
    expect(suggestSights(typed, ROME)).toEqual([]);
  });

  test('finds a stop of an outing', () => {
    expect(names(suggestSights('discoveryland', PARIS))).toEqual(['Discoveryland']);
  });

  test('puts the nearest town before its neighbours', () => {
    expect(names(suggestSights('castle', KYOTO)).slice(0, 2)).toEqual([
      'Nijō Castle',
      'Osaka Castle',
    ]);
  });

  test('offers the best known before anything is typed', () => {
    const suggestions = names(suggestSights('', PARIS));
    expect(suggestions).toHaveLength(8);
    expect(suggestions.slice(0, 2)).toEqual(['Eiffel Tower', 'Louvre Museum']);
  });
});
