import { writeRecord } from '../../backend/src/modules/records';
import { createIn, edit, newTask, newTrip } from '../support/changes';
import { dumpDatabase } from '../support/database';
import { describeOnEachStore } from '../support/eachStore';

const codesOf = (refusals) => refusals.map((refusal) => refusal.code);
const deletionOf = (record) => edit(record, { deleted: true });

describeOnEachStore('trips', (server) => {
  let owner, friend, trip, item;
  const travellerOf = (user) => ({ kind: 'traveller', id: user.id, tripId: trip.id });

  beforeEach(async () => {
    [owner, friend] = [await server.signIn(), await server.signIn()];
    trip = newTrip();
    item = createIn(trip, 'packingItem', { name: 'Socks' });
    await owner.save(trip, item);
    await server.addMember(trip, friend);
  });

  test("list their members, and follow the owner's plan", async () => {
    expect(await friend.read(trip)).toMatchObject({
      ownerId: owner.id,
      memberIds: [owner.id, friend.id],
      ownerIsPremium: false,
    });
    await server.makePremium(friend);
    expect((await friend.read(trip)).ownerIsPremium).toBe(false);
    await server.makePremium(owner);
    expect((await friend.read(trip)).ownerIsPremium).toBe(true);
  });

  test("a member's name follows their account, and no device writes it", async () => {
    await friend.save(edit({ kind: 'user', id: friend.id }, { displayName: 'Jo' }));
    expect(await owner.read(travellerOf(friend))).toMatchObject({ name: 'Jo', role: 'member' });

    const refused = await owner.push(
      edit(travellerOf(friend), { name: 'Other' }),
      deletionOf(travellerOf(owner))
    );
    expect(codesOf(refused)).toEqual(['forbidden', 'forbidden']);
  });

  test('an expense is paid by whoever adds it, also in the push that makes the trip', async () => {
    const own = newTrip();
    const price = { amount: '12.50', currency: 'EUR', date: '2027-04-05' };
    await friend.save(own, createIn(own, 'expense', price), createIn(trip, 'expense', price));

    const paid = { payerId: friend.id, rateToHome: '1' };
    expect(await friend.all('expense')).toMatchObject([paid, paid]);
  });

  test('a collaborator edits what is in a trip, but not the trip or its destinations', async () => {
    const refused = await friend.push(
      edit(trip, { name: 'Mine' }),
      deletionOf(trip),
      createIn(trip, 'destination', { name: 'Osaka' }),
      edit(trip, { name: trip.fields.name }),
      edit(item, { packed: true })
    );

    expect(codesOf(refused)).toEqual(['forbidden', 'forbidden', 'forbidden']);
    expect((await owner.read(item)).packed).toBe(true);
  });

  const createExpense = (fields) =>
    createIn(trip, 'expense', { amount: '5', currency: 'EUR', date: '2027-04-05', ...fields });

  test.each([
    ['The trip ends before it starts.', () => edit(trip, { endDate: '2027-04-04' })],
    ['A trip can last at most 60 days.', () => edit(trip, { endDate: '2027-06-04' })],
    ['Enter more than zero.', () => createExpense({ amount: '0.00' })],
    ['This currency is unknown.', () => createExpense({ currency: 'ABC', rateToHome: '2' })],
  ])('an invalid change is rejected with "%s"', async (expectedMessage, createChange) => {
    expect(await owner.push(createChange())).toMatchObject([
      { code: 'invalid', message: expect.stringContaining(expectedMessage) },
    ]);
  });

  test('one user can neither read nor write the records of another', async () => {
    const task = newTask({ title: 'Private' });
    await owner.save(task);
    await owner.pullAll();
    const stranger = await server.signIn();

    const refused = await stranger.push(
      trip,
      deletionOf(trip),
      item,
      createIn(trip, 'packingItem', { name: 'Mine' }),
      edit({ kind: 'user', id: owner.id }, { displayName: 'Mine' }),
      { ...newTrip(), id: owner.id },
      createIn(owner, 'packingItem', { name: 'Mine' })
    );
    await stranger.save(edit(task, { title: 'Same id, own scope' }));
    stranger.cursor = owner.cursor;
    const { records } = await stranger.pullAll();

    expect(codesOf(refused)).toEqual(Array(7).fill('not_found'));
    expect(records).toMatchObject([
      { id: stranger.id },
      { fields: { title: 'Same id, own scope' } },
    ]);
    expect((await owner.pull()).records).toEqual([]);
    expect(await friend.all('task')).toEqual([]);
  });

  test("no push sets the server's own fields", async () => {
    const account = { kind: 'user', id: owner.id };
    const refused = await owner.push(
      ...[{ isPremium: true }, { email: 'other@example.com' }, { deleted: true }].map((fields) =>
        edit(account, fields)
      ),
      ...[
        { ownerId: friend.id },
        { memberIds: [] },
        { readOnly: false },
        { ownerIsPremium: true },
      ].map((fields) => edit(trip, fields))
    );
    expect(codesOf(refused)).toEqual(Array(7).fill('invalid'));
  });

  test('a deletion is final, reaches every member, and may be repeated', async () => {
    await Promise.all([owner.pullAll(), friend.pullAll()]);

    await owner.save(deletionOf(trip));

    for (const member of [owner, friend]) {
      expect(await member.pull()).toMatchObject({ records: [], removedTripIds: [trip.id] });
      expect((await member.pull()).removedTripIds).toEqual([]);
      const refused = await member.push(trip, edit(trip, { deleted: false }), item);
      expect(codesOf(refused)).toEqual(['not_found', 'not_found', 'not_found']);
    }
    expect(await owner.push(deletionOf(trip))).toEqual([]);
    if (server.databaseUrl) expect(await dumpDatabase(server.databaseUrl)).not.toContain(item.id);
  });

  test('a push that makes, fills and deletes a trip can be sent twice', async () => {
    const brief = newTrip();
    const changes = [brief, createIn(brief, 'packingItem', { name: 'Hat' }), deletionOf(brief)];

    expect(await owner.push(...changes)).toEqual([]);
    expect(await owner.push(...changes)).toEqual([]);
    expect(await owner.read(brief)).toBeUndefined();
  });

  test('a read-only trip refuses edits, but not what alters nothing, nor its deletion', async () => {
    await server.services.transaction((tx) =>
      writeRecord(tx, 'trip', trip, { readOnly: true }, server.now())
    );

    expect(codesOf(await owner.push(edit(trip, { name: 'New' })))).toEqual(['read_only']);
    expect(codesOf(await friend.push(deletionOf(item)))).toEqual(['read_only']);
    expect(await friend.push(item)).toEqual([]);
    expect(await owner.push(deletionOf(trip))).toEqual([]);
  });

  test('a third own trip needs Premium or room, and joined trips do not count', async () => {
    const [first, third] = [newTrip(), newTrip()];
    expect(await friend.push(first, newTrip(), third, newTask())).toMatchObject([
      { index: 2, code: 'premium_required' },
    ]);

    expect(await friend.push(deletionOf(first), third)).toEqual([]);
    await server.makePremium(friend);
    expect(await friend.push(newTrip(), newTrip())).toEqual([]);
  });

  test('of eight second trips that race, one is made', async () => {
    const answers = await Promise.all(Array.from({ length: 8 }, () => owner.push(newTrip())));
    expect(codesOf(answers.flat())).toEqual(Array(7).fill('premium_required'));
    expect(await owner.all('trip')).toHaveLength(2);
  });

  test('the same new trip sent several times at once is acknowledged each time', async () => {
    const second = newTrip();
    const answers = await Promise.all(Array.from({ length: 4 }, () => owner.push(second)));
    expect(answers.flat()).toEqual([]);
  });
});
