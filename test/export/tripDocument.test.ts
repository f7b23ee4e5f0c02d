import { renderTripDocument } from '@/features/export/model/document/tripDocument';
import { createOfflineTrip } from './support';

const ALL_SECTIONS = ['itinerary', 'packing', 'expenses', 'journal'] as const;

async function renderWithTextInEveryField(text) {
  const { addRecord, addExpense, getRecords } = await createOfflineTrip(text);
  const dayDate = '2027-04-15';
  const stay = { checkIn: dayDate, checkOut: '2027-04-16' };
  addRecord('destination', { name: text });
  addRecord('lodging', { name: text, address: text, confirmationCode: text, ...stay });
  addRecord('itineraryItem', { dayDate, title: 'Tea', placeName: text, note: text });
  addRecord('itineraryItem', { title: text, fromName: text, toName: text, confirmationCode: text });
  addRecord('packingItem', { name: text, category: text });
  addRecord('journalEntry', { dayDate, text });
  addExpense({ note: text });
  addExpense({ payerId: addRecord('traveller', { name: text }) });
  return renderTripDocument(getRecords(), ALL_SECTIONS);
}

test('escapes user text in every field', async () => {
  const plainHtml = await renderWithTextInEveryField('PLACEHOLDER');
  const expected = plainHtml.replaceAll('PLACEHOLDER', '&#60;img src=&#34;x&#34;&#62;&#38;');
  expect(await renderWithTextInEveryField('<img src="x">&')).toBe(expected);
});

test('omits the sections that are not selected', async () => {
  const { addRecord, getRecords } = await createOfflineTrip();
  addRecord('journalEntry', { dayDate: '2027-04-15', text: 'Private thoughts' });
  expect(renderTripDocument(getRecords(), ['itinerary'])).not.toContain('Private thoughts');
  expect(renderTripDocument(getRecords(), ['journal'])).toContain('Private thoughts');
});

test('marks a flight that lands the day before it leaves', async () => {
  const { addRecord, getRecords } = await createOfflineTrip();
  addRecord('itineraryItem', {
    title: 'Flight to Los Angeles',
    ride: 'flight',
    dayDate: '2027-04-16',
    time: '00:30',
    arrivalDate: '2027-04-15',
    arrivalTime: '18:25',
  });
  expect(renderTripDocument(getRecords(), ['itinerary'])).toMatch(/Arrives [^<]*:25[^<]* −1 day/);
});

test('lists an overnight flight’s arrival on the day that it lands', async () => {
  const { addRecord, getRecords } = await createOfflineTrip();
  const dates = { dayDate: '2027-04-15', arrivalDate: '2027-04-16' };
  addRecord('itineraryItem', { title: 'Flight to Osaka', ride: 'flight', ...dates });
  expect(renderTripDocument(getRecords(), ['itinerary'])).toMatch(/Day 2.*Arrival.*to Osaka/s);
});

test('lists items outside the trip’s dates under Unscheduled', async () => {
  const { addRecord, getRecords } = await createOfflineTrip();
  addRecord('itineraryItem', { title: 'Nara', dayDate: '2027-04-20' });
  expect(renderTripDocument(getRecords(), ['itinerary'])).toMatch(/Unscheduled.*Nara/s);
});

test('totals expenses in the home currency', async () => {
  const { addExpense, getRecords } = await createOfflineTrip();
  addExpense({ amount: '200' });
  addExpense({ amount: '100', currency: 'GBP', rateToHome: '1.5' });
  expect(renderTripDocument(getRecords(), ['expenses'])).toMatch(/Total.*350[.,]00/s);
});
