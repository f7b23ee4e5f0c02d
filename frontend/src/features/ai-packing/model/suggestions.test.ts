import { newTrip } from '../../../../../test/support/changes';
import { openOfflinePlans } from '../../../../../test/support/offlinePlans';
import { byCategory, climateNotesOf, mergeSuggestions } from './suggestions';

const createSuggestion = (name, category = 'Clothes') => ({ name, category, qty: 1, reason: null });
const createClimate = (placeName) => ({
  placeName,
  month: 4,
  highC: 20,
  lowC: 9,
  monthlyRainMm: 110,
});

async function createTripWithSock() {
  const workspace = await openOfflinePlans();
  const tripId = workspace.write.create('trip', newTrip().fields);
  workspace.write.create('packingItem', { tripId, name: 'sock', category: 'Clothes' });

  function mergeResult(itemNames: string[], placeNames: string[]) {
    const result = {
      items: itemNames.map((name) => createSuggestion(name)),
      climate: placeNames.map(createClimate),
      notices: [],
    };
    return mergeSuggestions(workspace, tripId, result.items, climateNotesOf(tripId, result));
  }
  return { mergeResult, getRecords: (kind) => workspace.plans().inTrip(kind, tripId) };
}

test('byCategory orders groups like the packing list, with unknown categories last', () => {
  const groups = byCategory([
    createSuggestion('Fins', 'Diving'),
    createSuggestion('Socks', 'Clothes'),
    createSuggestion('Passport', 'Essentials'),
  ]);
  expect(groups.map(({ category }) => category)).toEqual(['Essentials', 'Clothes', 'Diving']);
});

test('a merge skips items that the list already has', async () => {
  const { mergeResult, getRecords } = await createTripWithSock();
  mergeResult(['Socks', 'Scarf'], []);
  const addedItems = getRecords('packingItem').filter(({ source }) => source === 'ai');
  expect(addedItems).toMatchObject([{ name: 'Scarf' }]);
});

test('a merge replaces the previous climate notes', async () => {
  const { mergeResult, getRecords } = await createTripWithSock();
  mergeResult([], ['Kyoto', 'Nara']);
  mergeResult([], ['Osaka']);
  expect(getRecords('climateNote')).toMatchObject([{ placeName: 'Osaka' }]);
});

test('undo restores the previous items and climate notes', async () => {
  const { mergeResult, getRecords } = await createTripWithSock();
  mergeResult([], ['Kyoto', 'Nara']);
  const undo = mergeResult(['Scarf'], ['Osaka']);
  undo();
  expect(getRecords('packingItem')).toMatchObject([{ name: 'sock' }]);
  expect(
    getRecords('climateNote')
      .map(({ placeName }) => placeName)
      .sort()
  ).toEqual(['Kyoto', 'Nara']);
});
