import { randomUUID } from 'node:crypto';
import { addDays } from '@dayfarer/core/dates';
import { journalDayId } from '@dayfarer/core/records';
import fc from 'fast-check';
import { EntryDraft } from '@/features/journal/model/EntryDraft';
import { datedPlanOf, hasMovableParts, movePlan, planShift } from '@/features/trips/model/movePlan';
import { describeInMemory } from '../support/eachStore';
import { syncAll } from '../sync/support/engine';
import { openTrip } from './support';

function move({ phone, tripId }, days: number) {
  const plan = datedPlanOf(phone.plans(), tripId);
  phone.write.batch(() => movePlan(phone.write, plan, days, randomUUID));
}

function writeDay(device, tripId: string, dayDate: string, text: string) {
  const id = journalDayId(tripId, dayDate);
  device.write.create('journalEntry', { id, tripId, dayDate, text, textId: randomUUID() });
}

function textsByDay({ all }) {
  return Object.fromEntries(
    all('journalEntry')
      .map((day) => [day.dayDate, [day, ...day.otherTexts].map(({ text }) => text).filter(Boolean)])
      .filter(([, texts]) => texts.length > 0)
  );
}

test('the plan moves only when both dates do, and then as far as the start', () => {
  const june = { startDate: '2027-06-07', endDate: '2027-06-10' };
  expect(planShift(june, { ...june, startDate: '2027-06-05' })).toBe(0);
  expect(planShift(june, { ...june, endDate: '2027-06-09' })).toBe(0);
  expect(planShift(june, { startDate: '2027-06-05', endDate: '2027-06-09' })).toBe(-2);
});

describeInMemory('moving a plan', (server) => {
  test('7–10 June becomes 5–7 July: three items follow, and the fourth is unscheduled', async () => {
    const scene = await openTrip(server);
    for (const day of ['07', '08', '09', '10']) {
      scene.add('itineraryItem', { title: `June ${day}`, dayDate: `2027-06-${day}` });
    }
    const july = { startDate: '2027-07-05', endDate: '2027-07-07' };
    move(scene, planShift(scene.trip(), july));
    scene.phone.write.update('trip', scene.trip(), july);

    expect(['2027-07-05', '2027-07-06', '2027-07-07', null].map(scene.titlesOn)).toEqual([
      ['June 07'],
      ['June 08'],
      ['June 09'],
      ['June 10'],
    ]);
  });

  test('lodging, arrivals and files move, while expenses and bookings stay', async () => {
    const scene = await openTrip(server);
    const { add, all } = scene;
    const stay = { checkIn: '2027-06-07', checkOut: '2027-06-09' };
    add('lodging', { name: 'A friend', ...stay });
    add('lodging', { name: 'Hotel', ...stay, confirmationCode: 'H1' });
    add('destination', { name: 'Sintra', arrivalDate: '2027-06-09' });
    const photo = { kind: 'photo', fileName: 'a.jpg', mime: 'image/jpeg', sizeBytes: 1 };
    add('attachment', { ...photo, dayDate: '2027-06-08' });
    const price = { amount: '9', currency: 'EUR', rateHomeCurrency: 'EUR' };
    add('expense', { ...price, date: '2027-06-07' });
    add('itineraryItem', { title: 'Breakfast', dayDate: '2027-06-07', time: '08:00', order: 10 });
    add('itineraryItem', { title: 'Dinner', dayDate: '2027-06-07', time: '19:00', order: 20 });
    add('itineraryItem', { title: 'Train', dayDate: '2027-06-08', time: '12:00', ride: 'train' });
    add('itineraryItem', { title: 'Fado', dayDate: '2027-06-09', confirmationCode: 'F1' });
    add('itineraryItem', { title: 'An idea' });

    move(scene, 1);
    await scene.phone.sync();

    expect(scene.phone.notSynced()).toEqual([]);
    expect(all('lodging')).toMatchObject([{ checkIn: '2027-06-08', checkOut: '2027-06-10' }, stay]);
    expect(all('destination')).toMatchObject([{ arrivalDate: '2027-06-10' }]);
    expect(all('attachment')).toMatchObject([{ dayDate: '2027-06-09' }]);
    expect(all('expense')).toMatchObject([{ date: '2027-06-07' }]);
    expect(['2027-06-08', '2027-06-09', null].map(scene.titlesOn)).toEqual([
      ['Breakfast', 'Train', 'Dinner'],
      ['Fado'],
      ['An idea'],
    ]);
  });

  test('a trip with only bookings and ideas has nothing to move', async () => {
    const { phone, tripId, add } = await openTrip(server);
    add('itineraryItem', { title: 'Flight', dayDate: '2027-06-07', ride: 'flight' });
    add('itineraryItem', { title: 'An idea' });
    expect(hasMovableParts(datedPlanOf(phone.plans(), tripId))).toBe(false);
    add('itineraryItem', { title: 'Castle', dayDate: '2027-06-08' });
    expect(hasMovableParts(datedPlanOf(phone.plans(), tripId))).toBe(true);
  });

  test('journal days keep their texts through any moves, synced between them or not', async () => {
    const written = fc.uniqueArray(fc.integer({ min: 0, max: 3 }), { minLength: 1 });
    const moves = fc.array(fc.tuple(fc.constantFrom(-2, -1, 1, 2, 9), fc.boolean()), {
      maxLength: 4,
    });
    await fc.assert(
      fc.asyncProperty(written, moves, async (offsets, steps) => {
        const scene = await openTrip(server);
        let start = '2027-06-07';
        for (const day of offsets)
          writeDay(scene.phone, scene.tripId, addDays(start, day), `#${day}`);
        for (const [days, syncsFirst] of steps) {
          if (syncsFirst) await scene.phone.sync();
          move(scene, days);
          start = addDays(start, days);
        }
        await scene.phone.sync();
        const expected = offsets.map((day) => [addDays(start, day), [`#${day}`]]);
        expect(textsByDay(scene)).toEqual(Object.fromEntries(expected));
      }),
      { seed: 1, numRuns: 20 }
    );
  });

  test('an unmerged journal text moves too, and one written meanwhile is kept', async () => {
    const scene = await openTrip(server);
    const { phone, tripId } = scene;
    const tablet = await scene.openTablet();
    await syncAll(phone, tablet);
    writeDay(tablet, tripId, '2027-06-07', 'Trams');
    server.advanceClock(1000);
    writeDay(phone, tripId, '2027-06-07', 'Tiles');
    await syncAll(phone, tablet);

    writeDay(tablet, tripId, '2027-06-08', 'Written offline');
    server.advanceClock(5000);
    move(scene, 1);
    await syncAll(phone, tablet);

    expect(textsByDay(scene)).toEqual({ '2027-06-08': ['Tiles\n\nTrams', 'Written offline'] });
  });

  test.each([
    ['merge', 'Tiles\n\nTrams'],
    ['dismiss', 'Tiles'],
  ])('an unsynced %s of a journal text survives the move', async (action, expectedText) => {
    const scene = await openTrip(server);
    const { phone, tripId } = scene;
    const tablet = await scene.openTablet();
    await syncAll(phone, tablet);
    writeDay(tablet, tripId, '2027-06-07', 'Trams');
    server.advanceClock(1000);
    writeDay(phone, tripId, '2027-06-07', 'Tiles');
    await syncAll(phone, tablet);
    const [entry] = scene.all('journalEntry');

    new EntryDraft(phone, entry, randomUUID, entry)[action](entry.otherTexts[0]);
    move(scene, 1);
    await phone.sync();

    expect(textsByDay(scene)).toEqual({ '2027-06-08': [expectedText] });
  });
});
