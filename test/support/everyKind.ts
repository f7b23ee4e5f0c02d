import { randomUUID } from 'node:crypto';
import { create, createIn, edit } from './changes';

const text = `乗車券 Zürich 🧳 "quoted" \\ {a,b} '; drop table tasks; --\t<b>`;
const date = '2027-03-01';
const order = Number.MAX_SAFE_INTEGER;
const tick = { done: true, doneAt: '1900-01-01T23:59:59.120Z', doneUtcOffsetMin: -600 };
const price = {
  amount: '999999999999999.120',
  currency: 'KWD',
  rateToHome: '0.00000000000000000001',
  rateHomeCurrency: 'EUR',
};

/** One change of each kind, with a value other than the default in every field. */
export function createEveryKind(userId: string) {
  const routine = create('routine', {
    title: text,
    weekdays: [1, 3, 7],
    time: '00:00',
    reminderOffsetMin: 40_320,
    paused: true,
    runs: 'home',
    lastGeneratedDate: '2199-12-31',
  });
  const trip = create('trip', {
    name: text,
    startDate: date,
    endDate: '2027-04-29',
    budget: '2000.50',
    currency: 'USD',
    budgetRateToHome: '0.9200',
    homeCurrency: 'EUR',
    colorIndex: 5,
  });
  const task = create('task', {
    ...tick,
    title: text,
    notes: ` ${text}\r\n`,
    dueDate: date,
    dueTime: '23:59',
    reminderOffsetMin: 0,
    xpGranted: 5,
    routineId: routine.id,
    order: -order,
    forTripId: trip.id,
    daysBeforeTrip: -366,
  });
  const companion = createIn(trip, 'traveller', { name: text });
  const place = { lat: -33.868819999999, lng: 1e-7, tz: 'Asia/Tokyo', arrivalDate: date, order };
  return [
    edit({ kind: 'user', id: userId }, { displayName: text, tz: 'Asia/Tokyo', theme: 'dark' }),
    routine,
    task,
    create('subtask', { ...tick, taskId: task.id, title: text, xpGranted: 2, order }),
    trip,
    companion,
    createIn(trip, 'destination', {
      ...place,
      name: text,
      placeId: 'p1',
      placeKind: 'island',
      region: text,
      countryCode: 'JP',
      currency: 'JPY',
    }),
    createIn(trip, 'lodging', {
      name: text,
      address: text,
      checkIn: date,
      checkOut: '2027-03-02',
      confirmationCode: 'null',
    }),
    createIn(trip, 'itineraryItem', {
      ...place,
      dayDate: date,
      time: '09:05',
      title: text,
      placeName: '',
      note: text,
      durationMin: 86_400,
      estimatedCost: '0.00',
      estimatedCurrency: 'JPY',
      source: 'ai',
      ride: 'flight',
      fromName: 'HND',
      toName: 'LAX',
      arrivalDayOffset: -1,
      arrivalTime: '18:25',
      arrivalTz: 'America/Los_Angeles',
      confirmationCode: '007',
      importKey: text,
    }),
    createIn(trip, 'packingItem', {
      name: text,
      category: text,
      qty: 999,
      packed: true,
      reason: text,
      order,
      source: 'ai',
    }),
    createIn(trip, 'climateNote', {
      placeName: text,
      month: 12,
      highC: 0.1,
      lowC: -12.3,
      monthlyRainMm: 4999.9,
      order,
    }),
    createIn(trip, 'expense', {
      ...price,
      category: 'food',
      date,
      note: text,
      payerId: companion.id,
      split: { mode: 'amounts', shares: [{ travellerId: userId, amount: price.amount }] },
    }),
    createIn(trip, 'settlement', { ...price, fromId: userId, toId: companion.id, date }),
    createIn(trip, 'attachment', {
      dayDate: date,
      kind: 'document',
      fileName: text,
      mime: 'application/pdf',
      sizeBytes: 20 * 1024 * 1024,
      order,
    }),
    createIn(trip, 'journalEntry', {
      dayDate: date,
      text,
      textId: randomUUID(),
      replacesTextIds: [randomUUID(), randomUUID()],
      isAiSummary: true,
      generatedTextId: randomUUID(),
    }),
  ];
}
