import type { Split } from '@dayfarer/core/records';
import type { Sample } from './sample';
import { SampleTrip } from './sampleTrip';

const JAPAN = { placeKind: 'town', countryCode: 'JP', tz: 'Asia/Tokyo', currency: 'JPY' } as const;

/** A trip that is about to start: half packed, partly paid, and with one night still to book. */
export function addKyoto(sample: Sample): void {
  const trip = new SampleTrip(sample, {
    name: 'A week in Kyoto',
    startsInDays: 3,
    days: 7,
    budget: '2000.00',
    colorIndex: 0,
  });
  addPlaces(trip);
  addItinerary(trip);
  addPacking(trip);

  const companionId = trip.add('traveller', { name: 'Sam' });
  const split: Split = { mode: 'equal', travellerIds: [sample.userId, companionId] };
  trip.spend({ split }, [[-30, 'Riverside guesthouse', '640.00', 'lodging']]);
  trip.spend({ split, payerId: companionId }, [[-24, 'Rail passes', '492.00', 'transport']]);
  trip.spend({ split, currency: 'JPY', rateToHome: '0.006' }, [
    [-6, 'Tea ceremony for two', '8000', 'activity'],
  ]);

  trip.toDo('Check that the passport is valid', 10, { done: true });
  trip.toDo('Renew travel insurance', 5);
  trip.toDo('Check in for the flight', 1);
}

function addPlaces(trip: SampleTrip): void {
  trip.add('destination', { ...JAPAN, name: 'Kyoto', region: 'Kyoto', lat: 35.021, lng: 135.754 });
  trip.add('destination', {
    ...JAPAN,
    name: 'Nara',
    region: 'Nara',
    lat: 34.685,
    lng: 135.805,
    arrivalDate: trip.day(5),
  });
  trip.add('lodging', {
    name: 'Riverside guesthouse',
    address: 'Kiyamachi-dori, Shimogyo, Kyoto',
    checkIn: trip.day(1),
    checkOut: trip.day(5),
    confirmationCode: 'RG-48213',
  });
  trip.add('lodging', {
    name: 'Naramachi inn',
    address: 'Naramachi, Nara',
    checkIn: trip.day(5),
    checkOut: trip.day(6),
  });
}

function addItinerary(trip: SampleTrip): void {
  trip.add('itineraryItem', {
    title: 'Haruka express',
    ride: 'train',
    fromName: 'Kansai Airport',
    toName: 'Kyoto Station',
    dayDate: trip.day(1),
    time: '13:14',
    arrivalDate: trip.day(1),
    arrivalTime: '14:34',
    confirmationCode: 'H7K2QD',
  });
  trip.plan(1, [['17:30', 'Evening walk in Gion', 35.0037, 135.775, 'Start at Hanamikoji']]);
  trip.plan(2, [
    ['08:30', 'Fushimi Inari Shrine', 34.9671, 135.7727, 'Go early, climb to the first lookout'],
    ['11:30', 'Tōfuku-ji', 34.9767, 135.7738],
    ['19:00', 'Dinner in Pontochō', 35.0062, 135.771, 'Table for two'],
  ]);
  trip.plan(3, [
    ['09:00', 'Bamboo grove', 35.017, 135.6713, 'Arashiyama'],
    ['10:30', 'Tenryū-ji', 35.0158, 135.6738],
    ['15:00', 'Kinkaku-ji', 35.0394, 135.7292, 'Best in the afternoon light'],
  ]);
  trip.plan(4, [
    ['09:00', 'Kiyomizu-dera', 34.9949, 135.785],
    ['12:30', 'Lunch at Nishiki Market', 35.005, 135.7649],
    ['15:00', 'Tea ceremony', 34.9985, 135.7808, 'Bring socks'],
  ]);
  trip.plan(5, [
    ['11:00', 'Nara Park', 34.685, 135.843],
    ['14:00', 'Tōdai-ji', 34.689, 135.8398],
  ]);
  trip.plan(6, [['09:30', 'Kasuga Taisha', 34.6814, 135.8484]]);
  trip.add('itineraryItem', { title: "Philosopher's Path", note: 'If a morning is free' });
}

function addPacking(trip: SampleTrip): void {
  trip.pack(
    'Clothes',
    { 'T-shirts': 7, Socks: 7, Underwear: 7 },
    { 'Light rain jacket': 1, 'Warm layer': 1, Trousers: 2, 'Walking shoes': 1 }
  );
  trip.pack('Documents', { Passport: 1, 'Rail pass': 2 }, { 'Insurance card': 1, Yen: 1 });
  trip.pack('Toiletries', { Sunscreen: 1 }, { Toothbrush: 1, Plasters: 1 });
  trip.pack('Electronics', { Camera: 1, Headphones: 1 }, { 'Power bank': 1 });
  trip.add('packingItem', {
    name: 'Type A plug adapter',
    category: 'Electronics',
    reason: 'Japan uses type A sockets',
    source: 'ai',
  });
}
