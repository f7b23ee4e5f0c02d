import { summarizeTrip } from '../../backend/src/modules/ai/summary';
import type { TripSnapshot } from '../../backend/src/modules/ai/tripSnapshot';
import { accepting, planOf, tripOf } from './trips';

const japan = {
  ...tripOf({
    name: 'Spring in Japan',
    days: 6,
    budget: '1000',
    to: ['kyoto', 'nara'],
    items: [
      { dayDate: '2027-04-13', title: 'Check in', confirmationCode: 'SECRET1' },
      { dayDate: '2027-04-14', title: 'Tea with Yuki' },
      { dayDate: '2027-04-17', title: 'Walk in Nara Park', placeName: 'Nara Park' },
      { title: 'Sumo' },
    ],
    lodgings: [{ name: 'Ryokan Gion', checkIn: '2027-04-13', checkOut: '2027-04-16' }],
    expenses: [
      { amount: '200', category: 'lodging' },
      { amount: '100', currency: 'GBP', rateToHome: '1.5', category: 'food' },
    ],
  }),
  today: '2027-05-01',
  travellers: [{ name: 'Mo' }, { name: 'Jules' }, { name: 'Former member', role: 'former' }],
  attachments: [
    { kind: 'photo', dayDate: '2027-04-14' },
    { kind: 'photo', dayDate: '2027-04-17' },
    { kind: 'photo', dayDate: '2027-04-17' },
    { kind: 'document', dayDate: '2027-04-13' },
  ],
  journalEntries: [
    { dayDate: '2027-04-17', text: 'A deer ate our map.' },
    { dayDate: '2027-04-18', text: '  ' },
    { dayDate: null, text: 'An earlier summary.', isAiSummary: true },
  ],
} as TripSnapshot;

const textOf = (snapshot: TripSnapshot) => summarizeTrip(snapshot).text;

test('a finished trip is told from its own records', () => {
  expect(textOf(japan).split('\n\n')).toEqual([
    '“Spring in Japan” was six days in Kyoto and Nara, from April 13 to 18, 2027, for Jules and Mo.',
    'It began in Kyoto, from April 13 to 15. The stay included three nights at Ryokan Gion. April 14 was set aside for “Tea with Yuki”.',
    'It ended in Nara, from April 16 to 18. April 17 was set aside for Nara Park. From the journal on April 17: “A deer ate our map.”',
    'Spending came to €350, about €58 a day. Of the total, €200 went on lodging and €150 on food. The trip ended €650 under the €1,000 budget.',
    'No day was set for “Sumo”. The trip left three photos and one journal entry to remember it by. The most photographed day was April 17.',
  ]);
});

test('a trip still ahead is not told as if it had happened', () => {
  const text = textOf({ ...japan, today: '2027-04-12' });
  expect(text).toContain('begins tomorrow. It will be six days');
  expect(text).toContain('There is €650 left of the €1,000 budget.');
  expect(text).not.toMatch(/\b(was|began|ended|came)\b/);
});

test('under way, each stay has its own tense', () => {
  const text = textOf({ ...japan, today: '2027-04-16' });
  expect(text).toMatch(/Today is day 4\..*It began in Kyoto.*It ends in Nara/s);
});

test('an empty trip gets its dates, and a notice of what to add', () => {
  expect(
    summarizeTrip({ ...tripOf({ days: 4, startDate: '2026-12-30' }), today: '2027-02-01' })
  ).toEqual({
    text: '“Our trip” was four days away, from December 30, 2026 to January 2, 2027.\n\nNo plans or notes were kept, so its story is still to be written.',
    notices: [expect.stringContaining('Add plans')],
  });
});

test('a total says what it leaves out', () => {
  const expenses = [{ amount: '40' }, { amount: '9', currency: 'GBP', rateHomeCurrency: 'USD' }];
  expect(textOf(tripOf({ days: 2, expenses }))).toContain(
    'Spending so far comes to €40. That leaves out one expense with no exchange rate.'
  );
});

test('of a generated plan it names the best-known sights, and no meals', async () => {
  const rome = tripOf({ days: 3, to: ['rome'] });
  const text = textOf(accepting(rome, await planOf(rome)));
  expect(text).toContain('Colosseum');
  expect(text).not.toMatch(/Lunch|Dinner|Arrive/);
});

test('a trip to a country names the towns of its planned sights', async () => {
  const trip = tripOf({ days: 12, to: ['Japan'] });
  expect(textOf(accepting(trip, await planOf(trip)))).toContain('taking in Tokyo and Kyoto');
});

test('the longest trip still makes a few paragraphs, in whatever order its records come', () => {
  const to = Array.from({ length: 30 }, (_, index) => ({ name: `Town ${index}` }));
  const items = Array.from({ length: 600 }, (_, index) => ({
    title: `Stop ${index}`,
    dayDate: `2027-0${4 + (index % 2)}-${10 + (index % 19)}`,
  }));
  const trip = tripOf({ days: 60, startDate: '2027-04-01', to, items });
  const text = textOf(trip);
  expect(text.split('\n\n')).toHaveLength(5);
  expect(
    textOf({
      ...trip,
      destinations: trip.destinations.toReversed(),
      itineraryItems: trip.itineraryItems.toReversed(),
    })
  ).toBe(text);
});
