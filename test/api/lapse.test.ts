import { addDays } from '@dayfarer/core/dates';
import { DAY_MS } from '../../backend/src/common/time';
import { createIn, edit, newTrip } from '../support/changes';
import { describeOnEachStore } from '../support/eachStore';

describeOnEachStore('a lapse', (server) => {
  function tripIn(days: number, name: string) {
    const startDate = addDays(server.now().toISOString().slice(0, 10), days);
    return newTrip({ name, startDate, endDate: addDays(startDate, 2) });
  }

  async function editable(user) {
    const trips = await user.all('trip');
    return trips.flatMap(({ name, readOnly }) => (readOnly ? [] : name)).sort();
  }

  async function lapsedOwner() {
    const owner = await server.signIn();
    await server.makePremium(owner);
    const trips = {
      past: tripIn(-20, 'past'),
      far: tripIn(60, 'far'),
      soon: tripIn(5, 'soon'),
      next: tripIn(10, 'next'),
    };
    await owner.save(...Object.values(trips));
    await server.makePremium(owner, false);
    return { owner, ...trips };
  }

  test('makes the extra trips read-only, for collaborators too, until a renewal', async () => {
    const { owner, far, soon } = await lapsedOwner();
    const friend = await server.signIn();
    await server.addMember(far, friend);
    expect(await editable(owner)).toEqual(['next', 'soon']);

    const socks = createIn(far, 'packingItem', { name: 'Socks' });
    expect(await owner.push(socks)).toMatchObject([{ code: 'read_only' }]);
    expect(await friend.push(socks)).toMatchObject([{ code: 'read_only' }]);
    await owner.save(createIn(soon, 'packingItem', { name: 'Hat' }));

    await server.makePremium(owner);
    expect(await friend.push(socks)).toEqual([]);
    expect(await editable(owner)).toHaveLength(4);
  });

  test('chooses once, and only a deletion makes room for the next trip', async () => {
    const { owner, soon } = await lapsedOwner();
    server.advanceClock(30 * DAY_MS);
    await owner.save(edit({ kind: 'user', id: owner.id }, { displayName: 'Mia' }));
    expect(await editable(owner)).toEqual(['next', 'soon']);

    await owner.save(edit(soon, { deleted: true }));
    expect(await editable(owner)).toEqual(['far', 'next']);
    expect(await owner.push(newTrip())).toMatchObject([{ code: 'premium_required' }]);
  });
});
