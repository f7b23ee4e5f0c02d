import { randomUUID } from 'node:crypto';
import { newTrip } from '../../../../../test/support/changes';
import { openOfflinePlans } from '../../../../../test/support/offlinePlans';
import { highlight } from './highlight';
import { wordsOf } from './matching';
import { resultsFor } from './results';
import { SearchIndex } from './SearchIndex';

const today = '2027-04-01';
let device;
beforeEach(async () => (device = await openOfflinePlans()));

const marked = (spans) => spans.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');
const groupsFor = (query, limit = 10) =>
  resultsFor(new SearchIndex(device.plans(), today), {
    words: wordsOf(query),
    limitFor: () => limit,
  });
const search = (query) => groupsFor(query).flatMap(({ results }) => results);
const titlesFor = (query) => search(query).map(({ title }) => marked(title));
const addTask = (title, more = {}) => device.write.create('task', { title, ...more });

test('every kind is found whatever its case and accents, and opens where it lives', () => {
  const { write } = device;
  const date = '2027-04-06';
  const tripId = write.create('trip', newTrip({ name: 'Andalusia' }).fields);
  const taskId = addTask('Book flights', { notes: 'Into Málaga' });
  write.create('subtask', { taskId, title: 'Seats to MALAGA' });
  write.create('destination', { tripId, name: 'Málaga' });
  write.create('itineraryItem', { tripId, title: 'Museum', placeName: 'Málaga', dayDate: date });
  write.create('lodging', {
    tripId,
    name: 'Hostal',
    address: 'Málaga',
    checkIn: date,
    checkOut: date,
  });
  write.create('packingItem', { tripId, name: 'Map of Málaga' });
  write.create('journalEntry', { tripId, dayDate: date, text: 'Sunset over Ma\u0301laga.' });
  write.create('expense', {
    tripId,
    date,
    amount: '9',
    currency: 'EUR',
    rateHomeCurrency: 'EUR',
    note: 'Bus to Málaga',
  });

  const targets = groupsFor('malagá').map(({ kind, results }) => [kind, results[0].target.params]);
  expect(Object.fromEntries(targets)).toEqual({
    trip: { tripId },
    task: { taskId },
    subtask: { taskId },
    itineraryItem: { tripId, tab: 'itinerary', date },
    lodging: { tripId, tab: 'itinerary', date },
    packingItem: { tripId, tab: 'packing' },
    expense: { tripId, tab: 'expenses', date },
    journalEntry: { tripId, tab: 'journal', date },
  });
});

test('every word must match, in any order and in any of the texts', () => {
  addTask('Renew passport', { notes: 'Bring two photos' });
  addTask('Print photos');
  const [only, ...others] = search('  photo   renew ');
  expect([marked(only.title), marked(only.excerpt)]).toEqual([
    '[Renew] passport',
    'Bring two [photo]s',
  ]);
  expect(others).toEqual([]);
});

test('a whole title ranks first, then words in a title, then in notes, then inside words', () => {
  addTask('Pack a scarf');
  addTask('Insurance', { notes: 'For the car' });
  addTask('Wash the car');
  addTask('Car');
  expect(titlesFor('car')).toEqual(['[Car]', 'Wash the [car]', 'Insurance', 'Pack a s[car]f']);
});

test('equal matches list what is open and soonest first, and a limit keeps the best', () => {
  addTask('Call old', { done: true, dueDate: '2020-01-01' });
  addTask('Call later', { dueDate: '2027-09-01' });
  addTask('Call recent', { done: true, dueDate: '2027-03-01' });
  addTask('Call soon', { dueDate: '2027-04-02' });
  expect(titlesFor('call')).toEqual(['[Call] soon', '[Call] later', '[Call] recent', '[Call] old']);
  expect(groupsFor('call', 2)).toEqual([
    { kind: 'task', count: 4, results: search('call').slice(0, 2) },
  ]);
});

test('years of a routine are one result, apart from days with notes of their own', () => {
  const instance = { routineId: randomUUID(), done: true };
  const noted = addTask('Run', { ...instance, dueDate: '2027-03-01', notes: 'Personal best' });
  const latest = addTask('Run', { ...instance, dueDate: '2027-03-31' });
  addTask('Run', { ...instance, dueDate: '2027-03-30' });
  addTask('Run', { ...instance, dueDate: '2025-01-01', done: false });
  expect(search('run').map(({ target }) => target.params.taskId)).toEqual([latest, noted]);
});

test('edits are found at once, and nothing deleted or inside something deleted is', () => {
  const { write } = device;
  const id = addTask('Visa');
  const tripId = write.create('trip', newTrip().fields);
  write.create('subtask', { taskId: id, title: 'Visa photo' });
  write.create('packingItem', { tripId, name: 'Visa card' });
  expect(search('visa')).toHaveLength(3);

  write.update('task', { id }, { title: 'Permit' });
  expect(titlesFor('permit')).toEqual(['[Permit]']);
  write.remove('task', { id });
  write.remove('trip', { id: tripId });
  expect([...search('visa'), ...search('permit')]).toEqual([]);
});

test.each([
  ['Große Straße 5', 'strasse', 'Große [Straße] 5'],
  ['Cafe\u0301 Łódź', 'cafe lodz', '[Cafe\u0301] [Łódź]'],
  ['🎫 京都駅で切符', '京都', '🎫 [京都]駅で切符'],
  ['서울역 도착', '서울', '[서울]역 도착'],
  ['Oscar’s car', 'car', 'Oscar’s [car]'],
  ['Learn C++ (again)', 'c++ (', 'Learn [C++] [(]again)'],
])('%s is marked for "%s"', (text, query, expected) => {
  expect(marked(highlight(text, wordsOf(query)))).toBe(expected);
});

test('a match deep in a long text is shown with the words around it', () => {
  const filler = 'We walked on.\n'.repeat(1500);
  const excerpt = marked(highlight(`${filler}Then a heron landed. ${filler}`, ['heron']));
  expect(excerpt).toMatch(/^…on\. We walked on\. Then a \[heron\] landed\. We .{50,120}…$/);
});
