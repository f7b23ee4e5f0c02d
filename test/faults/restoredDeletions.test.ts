import { newTask, newTrip } from '../support/changes';
import { describeRestore } from './support/describeRestore';
import { HeadlessApp } from './support/HeadlessApp';

describeRestore('after a restore from a backup', (server, { beforeBackup, afterBackup }) => {
  /** In the background, an app syncs only when a test calls for it. */
  async function startInBackground(user) {
    const app = await HeadlessApp.start(server, user);
    app.device.deviceStatus.setForeground(false);
    await app.syncUntilIdle();
    return app;
  }

  describe.each([
    ['task', newTask({ title: 'Oslo' })],
    ['trip', newTrip({ name: 'Oslo' })],
  ])('a %s in the backup that was deleted since', (kind, record) => {
    let user, phone, tablet;
    beforeBackup.push(async () => {
      user = await server.signIn();
      await user.save(record);
      [phone, tablet] = [await startInBackground(user), await startInBackground(user)];
    });
    afterBackup.push(async () => {
      phone.write.remove(kind, record);
      await phone.syncUntilIdle();
      await tablet.syncUntilIdle();
    });
    beforeAll(() => Promise.all([phone.syncUntilIdle(), tablet.syncUntilIdle()]));

    test('is listed under Not synced on each device that knew', () => {
      const reason = expect.stringContaining('Retry deletes it again.');
      for (const app of [phone, tablet]) {
        expect(app.listNotSynced()).toMatchObject([{ changes: [{ title: 'Oslo', reason }] }]);
      }
    });

    describe('on Retry', () => {
      beforeAll(async () => {
        await phone.retryNotSynced();
        await tablet.syncUntilIdle();
      });

      test('is deleted on every device', () => {
        for (const app of [phone, tablet]) expect(app.plans.find(kind, record)).toBeUndefined();
      });

      test('is not offered as lost work on the other device', () => {
        expect(tablet.listNotSynced().filter(({ isTripLost }) => isTripLost)).toEqual([]);
      });
    });
  });

  describe.each([
    ['task', newTask()],
    ['trip', newTrip()],
  ])('a %s that was created and deleted after the backup', (kind, record) => {
    let user, phone, outdatedTablet;
    beforeBackup.push(async () => (user = await server.signIn()));
    afterBackup.push(async () => {
      await user.save(record);
      [phone, outdatedTablet] = [await startInBackground(user), await startInBackground(user)];
      phone.write.remove(kind, record);
      await phone.syncUntilIdle();
    });

    test('stays deleted although an outdated device creates it again', async () => {
      await phone.syncUntilIdle();
      for (const app of [outdatedTablet, phone]) {
        await app.syncUntilIdle();
        await app.retryNotSynced();
      }
      await outdatedTablet.syncUntilIdle();

      expect(outdatedTablet.plans.find(kind, record)).toBeUndefined();
    });
  });

  async function createSharedTrip() {
    const [owner, member, trip] = [await server.signIn(), await server.signIn(), newTrip()];
    await owner.save(trip);
    await server.addMember(trip, member);
    const removeMember = () => owner.request('DELETE', `/trips/${trip.id}/members/${member.id}`);
    return { owner, member, trip, removeMember };
  }

  describe('a member who was removed after the backup', () => {
    let owner, trip, removeMember, ownerApp;
    beforeBackup.push(async () => ({ owner, trip, removeMember } = await createSharedTrip()));
    afterBackup.push(async () => {
      await removeMember();
      ownerApp = await startInBackground(owner);
    });

    test("is removed again by the owner's device, without a Retry", async () => {
      await ownerApp.syncUntilIdle();

      expect((await owner.read(trip)).memberIds).toEqual([owner.id]);
      expect(ownerApp.listNotSynced()).toEqual([]);
    });
  });

  describe('a member who was removed and rejoined before the backup', () => {
    let owner, member, trip, removeMember, ownerApp, memberApp;
    beforeBackup.push(async () => {
      ({ owner, member, trip, removeMember } = await createSharedTrip());
      memberApp = await startInBackground(member);
      await removeMember();
      await memberApp.syncUntilIdle();
      ownerApp = await startInBackground(owner);
      await server.addMember(trip, member);
    });

    test('is not removed by a device that missed the rejoining', async () => {
      await ownerApp.syncUntilIdle();

      expect((await owner.read(trip)).memberIds).toEqual([owner.id, member.id]);
    });

    test('gets the trip back with nothing under Not synced', async () => {
      await memberApp.syncUntilIdle();

      expect(memberApp.plans.find('trip', trip)).toBeDefined();
      expect(memberApp.listNotSynced()).toEqual([]);
    });
  });
});
