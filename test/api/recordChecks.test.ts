import { randomUUID } from 'node:crypto';
import { createIn, edit, newTask, newTrip } from '../support/changes';
import { describeOnEachStore } from '../support/eachStore';

const PRICE = { amount: '10', currency: 'EUR', date: '2027-04-05' };

const splitEqually = (...travellerIds) => ({ mode: 'equal', travellerIds });
const splitInHalves = (...travellerIds) => ({
  mode: 'amounts',
  shares: travellerIds.map((travellerId) => ({ travellerId, amount: '5' })),
});

describeOnEachStore('checks of a pushed record', (server) => {
  let owner, trip;
  beforeEach(async () => {
    [owner, trip] = [await server.signIn(), newTrip()];
    await owner.save(trip);
  });
  const createExpense = (fields = {}) => createIn(trip, 'expense', { ...PRICE, ...fields });

  describe.each([
    ['a payer', 'payerId', (id) => id],
    ['an equal split', 'split', (id) => splitEqually(owner.id, id)],
    ['a split by amounts', 'split', (id) => splitInHalves(owner.id, id)],
  ])('%s', (_name, field, buildValue) => {
    const refusal = { code: 'invalid', fields: { [field]: 'This traveller does not exist.' } };

    test("is refused with another trip's traveller", async () => {
      const otherTrip = newTrip();
      const stranger = createIn(otherTrip, 'traveller', { name: 'Noor' });
      const expense = createExpense({ [field]: buildValue(stranger.id) });

      expect(await owner.push(otherTrip, stranger, expense)).toMatchObject([refusal]);
    });

    test('is refused with an unknown id in an edit', async () => {
      const expense = createExpense();
      await owner.save(expense);

      const refusals = await owner.push(edit(expense, { [field]: buildValue(randomUUID()) }));

      expect(refusals).toMatchObject([refusal]);
    });

    test('is accepted with a companion who was removed meanwhile', async () => {
      const companion = createIn(trip, 'traveller', { name: 'Noor' });
      await owner.save(companion, edit(companion, { deleted: true }));

      expect(await owner.push(createExpense({ [field]: buildValue(companion.id) }))).toEqual([]);
    });

    test.each([
      ['left', (member) => `/trips/${trip.id}/members/${member.id}`],
      ['deleted their account', () => '/me'],
    ])('is accepted with a member who %s meanwhile', async (_action, buildPath) => {
      const member = await server.signIn();
      await server.addMember(trip, member);
      await member.request('DELETE', buildPath(member));

      expect(await owner.push(createExpense({ [field]: buildValue(member.id) }))).toEqual([]);
    });

    test("does not block an edit of the expense's other fields", async () => {
      const companion = createIn(trip, 'traveller', { name: 'Noor' });
      const expense = createExpense({ [field]: buildValue(companion.id) });
      await owner.save(companion, expense);

      expect(await owner.push(edit(expense, { note: 'Tea' }))).toEqual([]);
    });
  });

  test('a split with two shares for one traveller is refused', async () => {
    const refusals = await owner.push(createExpense({ split: splitInHalves(owner.id, owner.id) }));

    expect(refusals).toMatchObject([{ fields: { split: 'Give each person one share.' } }]);
  });

  test('a task that was ticked before its routine was known stays editable', async () => {
    const task = newTask({
      done: true,
      doneAt: '2020-04-05T10:00:00Z',
      doneUtcOffsetMin: 0,
      xpGranted: 10,
    });

    const refusals = await owner.push(task, edit(task, { routineId: randomUUID(), title: 'Run' }));

    expect(refusals).toEqual([]);
  });
});
