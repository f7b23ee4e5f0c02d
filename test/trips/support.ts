import { stopsIn } from '@/features/itinerary/model/rows';
import { openEngine } from '../sync/support/engine';

/** A trip of 7–10 June on a real sync engine. */
export async function openTrip(server, fields = {}) {
  const user = await server.signIn();
  const phone = await openEngine(server, user);
  const dates = { startDate: '2027-06-07', endDate: '2027-06-10' };
  const tripId = phone.write.create('trip', {
    name: 'Lisbon',
    currency: 'EUR',
    ...dates,
    ...fields,
  });
  const trip = () => phone.plans().find('trip', { id: tripId })!;
  const all = (kind) => phone.plans().inTrip(kind, tripId);

  return {
    phone,
    tripId,
    trip,
    all,
    openTablet: () => openEngine(server, user),
    add: (kind, values) => phone.write.create(kind, { tripId, ...values }),
    stop: (title) => all('itineraryItem').find((item) => item.title === title),
    /** Null is Unscheduled. */
    titlesOn: (date) => stopsIn(all('itineraryItem'), date, trip()).map((item) => item.title),
  };
}
