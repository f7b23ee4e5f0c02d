import { randomUUID } from 'node:crypto';
import { LIMITS } from '@dayfarer/core/limits';
import { journalDayId } from '@dayfarer/core/records';
import fc from 'fast-check';
import { EntryDraft } from '@/features/journal/model/EntryDraft';
import { mergeTexts, otherVersions } from '@/features/journal/model/versions';
import { newTrip } from '../support/changes';
import { describeInMemory } from '../support/eachStore';
import { openEngine, syncAll } from '../sync/support/engine';

test.each([
  ['Rain.', 'Sun.', 'Rain.\n\nSun.'],
  ['Rain.', 'Rain. Then sun.', 'Rain. Then sun.'],
  ['Rain. Then sun.', 'Rain.', 'Rain. Then sun.'],
  ['Rain.\nTea.', 'Rain.\nNoodles.', 'Rain.\nTea.\n\nNoodles.'],
  ['', 'Sun.', 'Sun.'],
])('%j merged with %j is %j', (ownText, otherText, expected) => {
  expect(mergeTexts(ownText, otherText)).toBe(expected);
});

describeInMemory('writing one day on two devices', (server) => {
  async function openTwoDevices() {
    const [user, trip] = [await server.signIn(), newTrip()];
    await user.save(trip);
    const dayDate = '2027-04-05';
    const entryKey = { id: journalDayId(trip.id, dayDate), tripId: trip.id, dayDate };
    const engines = [await openEngine(server, user), await openEngine(server, user)];
    await syncAll(...engines);
    return engines.map((engine) => {
      const getEntry = () => engine.plans().find('journalEntry', entryKey);
      const getOtherVersions = () => otherVersions(getEntry(), getEntry()?.textId);
      return {
        ...engine,
        getEntry,
        getOtherVersions,
        openDraft: () => new EntryDraft(engine, entryKey, randomUUID, getEntry()),
      };
    });
  }

  async function createConflict(earlierText, laterText) {
    const [phone, tablet] = await openTwoDevices();
    tablet.openDraft().save(earlierText);
    server.advanceClock(1000);
    phone.openDraft().save(laterText);
    await syncAll(phone, tablet);
    return phone;
  }

  test('a version dismissed offline stays dismissed after further edits', async () => {
    const phone = await createConflict('Rain.', 'Sun.');
    const draft = phone.openDraft();
    draft.dismiss(phone.getOtherVersions()[0]);
    draft.save('Sun all day.');
    expect(phone.getOtherVersions()).toEqual([]);
    await phone.sync();
    expect(phone.getEntry()).toMatchObject({ text: 'Sun all day.', otherTexts: [] });
  });

  test('a merge that exceeds the length limit keeps both texts', async () => {
    const phone = await createConflict('Rain.', 'x'.repeat(LIMITS.journalLength));
    expect(phone.openDraft().merge(phone.getOtherVersions()[0])).toBe(false);
    expect(phone.getOtherVersions()).toMatchObject([{ text: 'Rain.' }]);
  });

  test('no typed word is lost, however typing, merging and syncing interleave', async () => {
    const step = fc.tuple(
      fc.nat(1),
      fc.constantFrom('type', 'type', 'sync', 'sync', 'reopen', 'merge')
    );
    const property = fc.asyncProperty(
      fc.array(step, { minLength: 15, maxLength: 25 }),
      async (steps) => {
        const devices = await openTwoDevices();
        const drafts = devices.map((device) => device.openDraft());
        const words = [];
        for (const [deviceIndex, action] of steps) {
          const { text, textId } = drafts[deviceIndex].seen.getState();
          const [otherVersion] = otherVersions(devices[deviceIndex].getEntry(), textId);
          server.advanceClock(1000);
          if (action === 'sync') await devices[deviceIndex].sync();
          if (action === 'reopen') drafts[deviceIndex] = devices[deviceIndex].openDraft();
          if (action === 'merge' && otherVersion) drafts[deviceIndex].merge(otherVersion);
          if (action === 'type') {
            words.push(`<${words.length}>`);
            drafts[deviceIndex].save(`${text}\n${words.at(-1)}`);
          }
        }
        await syncAll(...devices);
        for (const { getEntry, getOtherVersions } of devices) {
          const visibleText = [getEntry(), ...getOtherVersions()]
            .map((version) => version?.text)
            .join();
          expect(words.filter((word) => !visibleText.includes(word))).toEqual([]);
        }
      }
    );
    await fc.assert(property, { seed: 4, numRuns: 40 });
  });
});
