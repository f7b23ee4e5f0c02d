import { bookingIn } from './bookings';

const read = (title: string, note = '', location = '') => bookingIn({ title, note, location });

test.each([
  ['Flight to Oslo (SK 4756)', '', 'flight', null, 'Oslo'],
  ['Your flight from Rio de Janeiro to Lima', '', 'flight', 'Rio de Janeiro', 'Lima'],
  ['Flight: UA 88 from EWR to PEK', '', 'flight', 'EWR', 'PEK'],
  ['BA117 LHR to JFK', '', 'flight', 'LHR', 'JFK'],
  ['Flight XA 742 BER-KIX', '', 'flight', 'BER', 'KIX'],
  ['✈️ Palma de Mallorca → Bern', '', 'flight', 'Palma de Mallorca', 'Bern'],
  ['Vol AF 1234 de Paris à Rome', '', 'flight', 'Paris', 'Rome'],
  [
    'Flug nach WIEN',
    'Von: BREMEN T1\nNach: WIEN SCHWECHAT',
    'flight',
    'BREMEN T1',
    'WIEN SCHWECHAT',
  ],
  ['Köln Hbf -> Basel SBB', 'ab 09:55 Gleis 6 (ICE 105)', 'train', 'Köln Hbf', 'Basel SBB'],
  [
    'Your trip: York (YRK) to Leeds (LDS)',
    'Train Company: North',
    'train',
    'York (YRK)',
    'Leeds (LDS)',
  ],
  ['Train to Victoria Coach Station', '', 'train', null, 'Victoria Coach Station'],
  ['Ferry from Piraeus to Naxos', '', 'other', 'Piraeus', 'Naxos'],
])('%s is a ride', (title, note, ride, fromName, toName) => {
  expect(read(title, note)).toMatchObject({ ride, fromName, toName });
});

test.each([
  'Wine flight',
  'Flight simulator',
  'Book flight to Paris',
  'Book a flight from Rome to Paris',
  'Train the new hires',
  'Kill Bill Vol. 2',
  'Walk from Gion to Pontocho',
  'Intro to Q3 planning',
  'Q3 CEO to CFO handover',
])('%s is no ride', (title) => {
  expect(read(title)).toEqual({ ride: null, fromName: null, toName: null, confirmationCode: '' });
});

test.each([
  ['Buchungscode: KQ4Z7B\nKlasse: Y', 'KQ4Z7B'],
  ['Your confirmation number is 88213-44.', '88213-44'],
  ['PNR ABCDEF', 'ABCDEF'],
  ['Confirmation: PENDING', ''],
  ['Bring your booking reference along', ''],
  ['Booking number: 4821.553.902', ''],
  ['Flight LH2218, seat 12A', ''],
])('the code in "%s" is "%s"', (note, code) => {
  expect(read('Hotel', note).confirmationCode).toBe(code);
});
