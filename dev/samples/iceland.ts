import type { Split } from '@dayfarer/core/records';
import type { Sample } from './sample';
import { SampleTrip } from './sampleTrip';

const ICELAND = {
  placeKind: 'town',
  countryCode: 'IS',
  tz: 'Atlantic/Reykjavik',
  currency: 'ISK',
} as const;
const KRONUR = { currency: 'ISK', rateToHome: '0.0069' };

/** A trip that is over: written up, a little over budget, and not quite settled. */
export function addIceland(sample: Sample): void {
  const trip = new SampleTrip(sample, {
    name: 'Iceland road trip',
    startsInDays: -96,
    days: 5,
    budget: '1800.00',
    colorIndex: 2,
  });
  trip.add('destination', { ...ICELAND, name: 'Reykjavík', lat: 64.135, lng: -21.895 });
  trip.add('destination', {
    ...ICELAND,
    name: 'Vík',
    lat: 63.419,
    lng: -19.006,
    arrivalDate: trip.day(3),
  });
  trip.add('lodging', { name: 'Harbour apartment', checkIn: trip.day(1), checkOut: trip.day(3) });
  trip.add('lodging', { name: 'Cabin near Vík', checkIn: trip.day(3), checkOut: trip.day(5) });
  trip.pack('Clothes', { 'Wool layers': 3, 'Waterproof jacket': 1, Swimwear: 1, Gloves: 1 });
  trip.pack('Documents', { Passport: 1, 'Driving licence': 1 });
  addItinerary(trip);
  addExpenses(trip, sample.userId);
  addJournal(trip);
}

function addItinerary(trip: SampleTrip): void {
  trip.plan(1, [['15:00', 'Hallgrímskirkja', 64.1417, -21.9266, 'Take the lift up the tower']]);
  trip.plan(2, [
    ['09:30', 'Þingvellir', 64.2559, -21.1299],
    ['12:30', 'Geysir', 64.3104, -20.3024],
    ['14:30', 'Gullfoss', 64.3271, -20.1199],
  ]);
  trip.plan(3, [
    ['11:00', 'Seljalandsfoss', 63.6156, -19.9886, 'The path goes behind the water'],
    ['13:30', 'Skógafoss', 63.5321, -19.5114],
  ]);
  trip.plan(4, [['10:00', 'Glacier walk on Sólheimajökull', 63.5306, -19.3706]]);
}

function addExpenses(trip: SampleTrip, userId: string): void {
  const companionId = trip.add('traveller', { name: 'Sam' });
  const split: Split = { mode: 'equal', travellerIds: [userId, companionId] };
  trip.spend({ split }, [
    [1, 'Harbour apartment', '356.00', 'lodging'],
    [1, 'Hire car', '412.50', 'transport'],
    [3, 'Cabin near Vík', '390.00', 'lodging'],
  ]);
  trip.spend({ split, ...KRONUR, payerId: companionId }, [
    [1, 'Groceries', '18450', 'food'],
    [2, 'Lamb soup at Gullfoss', '5980', 'food'],
    [3, 'Fuel', '16200', 'transport'],
    [4, 'Glacier walk', '31800', 'activity'],
    [5, 'Farewell dinner', '24900', 'food'],
  ]);
  trip.spend(KRONUR, [[5, 'Print of the black beach', '6500', 'other']]);
  trip.add('settlement', {
    fromId: companionId,
    toId: userId,
    date: trip.day(5),
    amount: '150.00',
    currency: 'EUR',
    rateToHome: '1',
    rateHomeCurrency: 'EUR',
  });
}

function addJournal(trip: SampleTrip): void {
  trip.write(1, 'Landed in sideways rain. From the church tower the town is a box of crayons.');
  trip.write(
    2,
    'Waited ten minutes for the geyser, then missed it while changing the battery. Gullfoss is so loud that we gave up talking.'
  );
  trip.write(
    4,
    'Crampons all morning, on ice striped black with ash. Near midnight the clouds opened and we stood outside the cabin until our feet went numb.'
  );
}
