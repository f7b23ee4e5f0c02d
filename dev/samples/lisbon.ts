import type { Sample } from './sample';
import { SampleTrip } from './sampleTrip';

/** A trip whose planning has only begun. */
export function addLisbon(sample: Sample): void {
  const trip = new SampleTrip(sample, {
    name: 'Lisbon weekend',
    startsInDays: 18,
    days: 3,
    budget: '600.00',
    colorIndex: 1,
  });
  trip.add('destination', {
    name: 'Lisbon',
    placeKind: 'town',
    countryCode: 'PT',
    tz: 'Europe/Lisbon',
    currency: 'EUR',
    lat: 38.725,
    lng: -9.15,
  });
  trip.add('lodging', {
    name: 'Flat in Alfama',
    address: 'Rua dos Remédios, Lisbon',
    checkIn: trip.day(1),
    checkOut: trip.day(3),
  });
  trip.add('itineraryItem', {
    title: 'Flight to Lisbon',
    ride: 'flight',
    fromName: 'Berlin',
    toName: 'Lisbon',
    dayDate: trip.day(1),
    time: '07:10',
    tz: 'Europe/Berlin',
    arrivalDate: trip.day(1),
    arrivalTime: '09:50',
    arrivalTz: 'Europe/Lisbon',
    confirmationCode: 'LX93TB',
  });
  trip.plan(1, [['15:00', 'São Jorge Castle', 38.7139, -9.1335]]);
  trip.plan(2, [
    ['10:00', 'Jerónimos Monastery', 38.6979, -9.2067, 'Custard tarts next door'],
    ['12:30', 'Belém Tower', 38.6916, -9.216],
  ]);
  trip.pack('Clothes', {}, { 'Shoes with grip': 1, Sunglasses: 1 });
  trip.spend({}, [[-22, 'Return flight', '142.00', 'transport']]);
  trip.toDo('Book a table for fado', 5);
}
