import { randomUUID } from 'node:crypto';
import { newTrip } from '../../../../../test/support/changes';
import { openOfflinePlans } from '../../../../../test/support/offlinePlans';
import { addSummary, earlierSummary, isEdited, replaceSummary } from './summaries';

async function createTripWithSummary() {
  const { plans, write } = await openOfflinePlans();
  const editor = { write, newId: randomUUID };
  const tripId = write.create('trip', newTrip().fields);
  addSummary(editor, tripId, 'Generated.');
  const getSummary = () => earlierSummary(plans().inTrip('journalEntry', tripId))!;
  const editSummary = (text) =>
    write.update('journalEntry', getSummary(), { text, textId: randomUUID() });
  return { editor, tripId, getSummary, editSummary };
}

test('a generated summary is not edited', async () => {
  const { getSummary } = await createTripWithSummary();
  expect(isEdited(getSummary())).toBe(false);
});

test.each([
  ['Our own words.', true],
  ['  ', false],
])('after the user types %j, isEdited is %s', async (text, expected) => {
  const { getSummary, editSummary } = await createTripWithSummary();
  editSummary(text);
  expect(isEdited(getSummary())).toBe(expected);
});

test('earlierSummary prefers an unedited summary to an edited one', async () => {
  const { editor, tripId, getSummary, editSummary } = await createTripWithSummary();
  editSummary('Our own words.');
  addSummary(editor, tripId, 'Second.');
  expect(getSummary().text).toBe('Second.');
});

test('a replacement resets the edited state', async () => {
  const { editor, getSummary, editSummary } = await createTripWithSummary();
  editSummary('Our own words.');
  replaceSummary(editor, getSummary(), 'Second.');
  expect(getSummary().text).toBe('Second.');
  expect(isEdited(getSummary())).toBe(false);
});

test('undoing a replacement restores the text and its edited state', async () => {
  const { editor, getSummary, editSummary } = await createTripWithSummary();
  editSummary('Our own words.');
  const undo = replaceSummary(editor, getSummary(), 'Second.');
  undo();
  expect(getSummary().text).toBe('Our own words.');
  expect(isEdited(getSummary())).toBe(true);
});
