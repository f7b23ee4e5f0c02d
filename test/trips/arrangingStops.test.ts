import { arrivalDayMark } from '@dayfarer/core/trips';
import fc from 'fast-check';
import { buildItineraryDays, itineraryRows } from '@/features/itinerary/model/rows';
import { adjacentSlot, nearestSlot, targetOf } from '@/features/itinerary/model/slots';
import { addStop, editStop, moveStop } from '@/features/itinerary/model/stopEdits';
import { describeInMemory } from '../support/eachStore';
import { openTrip } from './support';

const [MONDAY, TUESDAY] = ['2027-06-07', '2027-06-08'];

describeInMemory('arranging stops', (server) => {
  async function plannedTrip() {
    const scene = await openTrip(server);
    for (const [title, dayDate, time] of [
      ['Dinner', MONDAY, '19:00'],
      ['Castle', MONDAY, '09:00'],
      ['Lunch', MONDAY, '12:30'],
      ['Tower', TUESDAY, '10:00'],
      ['Fado', TUESDAY, '21:00'],
    ]) {
      addStop(scene.phone, scene.tripId, { title, dayDate, time });
    }
    await scene.phone.sync();
    const rows = () =>
      itineraryRows(scene.trip(), buildItineraryDays(scene.trip(), []), scene.all('itineraryItem'));
    return { ...scene, rows };
  }

  test('a new or retimed stop lands where its time says, and a renamed one stays', async () => {
    const { phone, stop, titlesOn } = await plannedTrip();
    expect(titlesOn(MONDAY)).toEqual(['Castle', 'Lunch', 'Dinner']);
    editStop(phone, stop('Castle'), { time: '15:00' });
    expect(titlesOn(MONDAY)).toEqual(['Lunch', 'Castle', 'Dinner']);
    moveStop(phone, stop('Lunch'), { dayDate: MONDAY, beforeId: null });
    editStop(phone, stop('Lunch'), { title: 'Snack' });
    expect(titlesOn(MONDAY)).toEqual(['Castle', 'Dinner', 'Snack']);
  });

  test('a move writes one record, and Undo puts it back', async () => {
    const { phone, stop, titlesOn } = await plannedTrip();
    const undo = moveStop(phone, stop('Lunch'), { dayDate: TUESDAY });
    expect(titlesOn(TUESDAY)).toEqual(['Tower', 'Lunch', 'Fado']);
    expect(phone.state().pendingCount).toBe(1);
    undo();
    expect(titlesOn(MONDAY)).toEqual(['Castle', 'Lunch', 'Dinner']);
  });

  test('a stop dragged under a later one keeps its time, and is marked', async () => {
    const { phone, stop, rows } = await plannedTrip();
    moveStop(phone, stop('Lunch'), { dayDate: MONDAY, beforeId: null });
    const marked = rows().filter((row) => row.timing === 'early');
    expect(marked).toMatchObject([{ item: { title: 'Lunch', time: '12:30' } }]);
  });

  test('a night train that moves still arrives the morning after', async () => {
    const { phone, add, stop } = await plannedTrip();
    add('itineraryItem', {
      title: 'Sleeper',
      ride: 'train',
      dayDate: MONDAY,
      arrivalDate: TUESDAY,
    });
    moveStop(phone, stop('Sleeper'), { dayDate: '2027-06-10' });
    expect(stop('Sleeper').arrivalDate).toBe('2027-06-11');
  });

  test('an event of two days that is given another day still lasts two', async () => {
    const { phone, add, stop } = await plannedTrip();
    add('itineraryItem', { title: 'Festival', dayDate: MONDAY, arrivalDate: TUESDAY });
    editStop(phone, stop('Festival'), { dayDate: '2027-06-09' });
    expect(stop('Festival').arrivalDate).toBe('2027-06-10');
  });

  test.each([
    ['the morning after', TUESDAY, '2027-06-11'],
    ['the day before', '2027-06-06', '2027-06-09'],
    ['the same day', MONDAY, '2027-06-10'],
  ])(
    'a ride that arrives %s still does after Unscheduled',
    async (_name, arrivalDate, expected) => {
      const { phone, add, stop } = await plannedTrip();
      add('itineraryItem', { title: 'Flight', ride: 'flight', dayDate: MONDAY, arrivalDate });
      moveStop(phone, stop('Flight'), { dayDate: null });
      moveStop(phone, stop('Flight'), { dayDate: null, beforeId: null });
      await phone.sync();
      moveStop(phone, stop('Flight'), { dayDate: '2027-06-10' });
      expect(stop('Flight').arrivalDate).toBe(expected);
    }
  );

  test('a night train under Unscheduled is marked "+1 day"', async () => {
    const { phone, add, stop } = await plannedTrip();
    add('itineraryItem', { title: 'Train', ride: 'train', dayDate: MONDAY, arrivalDate: TUESDAY });
    moveStop(phone, stop('Train'), { dayDate: null });
    expect(arrivalDayMark(stop('Train'))).toBe('+1 day');
  });

  test('an event of two days still lasts two after its day was cleared in the form', async () => {
    const { phone, add, stop } = await plannedTrip();
    add('itineraryItem', { title: 'Festival', dayDate: MONDAY, arrivalDate: TUESDAY });
    editStop(phone, stop('Festival'), { dayDate: null });
    editStop(phone, stop('Festival'), { note: 'Sold out?' });
    editStop(phone, stop('Festival'), { dayDate: '2027-06-09' });
    expect(stop('Festival').arrivalDate).toBe('2027-06-10');
  });

  test('a ride with only an arrival date keeps it when it gets a day', async () => {
    const { phone, add, stop } = await plannedTrip();
    add('itineraryItem', { title: 'Train', ride: 'train', arrivalDate: TUESDAY });
    moveStop(phone, stop('Train'), { dayDate: MONDAY });
    expect(stop('Train').arrivalDate).toBe(TUESDAY);
  });

  test('a stop always lands in the gap where it was dropped', async () => {
    const { phone, rows, stop } = await plannedTrip();
    const title = fc.constantFrom('Castle', 'Lunch', 'Dinner', 'Tower', 'Fado');
    fc.assert(
      fc.property(title, fc.integer({ min: -100, max: 900 }), (lifted, top) => {
        const before = rows();
        const from = before.findIndex((row) => row.key === stop(lifted).id);
        const slot = nearestSlot(before, { from, height: 50 }, top, (index) => index * 50);
        const target = targetOf(before, from, slot);
        if (target) moveStop(phone, stop(lifted), target);

        const keys = before.map((row) => row.key);
        keys.splice(slot > from ? slot - 1 : slot, 0, ...keys.splice(from, 1));
        expect(rows().map((row) => row.key)).toEqual(keys);
      }),
      { seed: 1 }
    );
  });

  test('a step up or down crosses into the next day, and is not offered where nothing would move', async () => {
    const { rows, stop, add } = await plannedTrip();
    add('itineraryItem', { title: 'An idea' });
    add('itineraryItem', { title: 'Left behind', dayDate: '2027-06-20' });
    function step(title, direction) {
      const all = rows();
      const from = all.findIndex((row) => row.key === stop(title).id);
      return targetOf(all, from, adjacentSlot(all, from, direction));
    }
    expect(step('Left behind', -1)).toBeNull();
    expect(step('Castle', -1)).toBeNull();
    expect(step('Castle', 1)).toEqual({ dayDate: MONDAY, beforeId: stop('Dinner').id });
    expect(step('Dinner', 1)).toEqual({ dayDate: TUESDAY, beforeId: stop('Tower').id });
    expect(step('Tower', -1)).toEqual({ dayDate: MONDAY, beforeId: null });
  });
});
