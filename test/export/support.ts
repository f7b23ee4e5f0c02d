import { collectTripRecords } from '@/features/export/model/tripRecords';
import { openOfflinePlans } from '../support/offlinePlans';

/** A trip on 15–17 April 2027 with EUR as its home currency, on a device with no server. */
export async function createOfflineTrip(name = 'Kyoto') {
  const { write, plans } = await openOfflinePlans();
  const dates = { startDate: '2027-04-15', endDate: '2027-04-17' };
  const tripId = write.create('trip', { name, currency: 'EUR', ...dates });
  const addRecord = (kind, fields) => write.create(kind, { tripId, ...fields });
  const expenseDefaults = {
    amount: '10',
    currency: 'EUR',
    rateHomeCurrency: 'EUR',
    date: '2027-04-15',
  };

  return {
    userId: plans().account.id,
    addRecord,
    addExpense: (fields) => addRecord('expense', { ...expenseDefaults, ...fields }),
    getRecords: () => collectTripRecords(plans(), plans().find('trip', { id: tripId })!),
  };
}
