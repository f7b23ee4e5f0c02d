import { momentOf, progressOf } from '@dayfarer/core/progress';
import { isTripPart, KIND_NAMES, tripScopeOf } from '@dayfarer/core/records';
import { discardScope } from '@/shared/sync/exchange/refusals';
import { hold, keyOf } from '@/shared/sync/heldRecord';
import { describeInMemory, describeOnPostgres } from '../../support/eachStore';
import { World } from './World';

// SYNC_SEEDS=10000 makes the long run; SYNC_FIRST_SEED repeats or shares one out.
const SEEDS = Number(process.env.SYNC_SEEDS ?? 50);
const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEEDS_PER_SERVER = 100;
const SEEDS_ON_POSTGRES = 5;
const STEPS = 120;

const clock = { now: Date.parse('2027-04-05T08:00:00Z') };
const options = { services: { clock: () => new Date(clock.now) } };
const seeds = Array.from({ length: SEEDS }, (_, index) => FIRST_SEED + index);
const NAME = 'devices with lost calls, wrong clocks and crashes';

for (let start = 0; start < SEEDS; start += SEEDS_PER_SERVER) {
  describeInMemory(NAME, simulate(seeds.slice(start, start + SEEDS_PER_SERVER)), options);
}
describeOnPostgres(NAME, simulate(seeds.slice(0, SEEDS_ON_POSTGRES)), options);

function simulate(someSeeds) {
  return (server) =>
    test.each(someSeeds)('converge and lose no stored edit (seed %i)', async (seed) => {
      clock.now += 24 * 3600_000;
      const world = new World(server, clock, seed);
      await world.begin();
      for (let step = 0; step < STEPS; step += 1) await world.step();
      await world.calmDown();

      const states = world.tabs.map(({ engine }) => engine.state());
      expect(states.map(({ waitingCount }) => waitingCount)).toEqual([0, 0, 0, 0]);
      expect(world.ledger.lostEdits(states.flatMap(({ refused }) => refused))).toEqual([]);
      const everything = [];
      for (const user of [world.owner, world.friend]) {
        const { records } = await user.newDevice().pullAll();
        const { xp } = (await user.request('GET', '/me')).body;
        everything.push(...records);
        for (const tab of world.tabs.filter(({ device }) => device.user === user)) {
          await expectToShow(tab, records, xp);
        }
      }
      expectLatestEditsWon(world.ledger, everything);
    });
}

async function expectToShow(tab, records, xp) {
  const { local, notSynced } = tab.engine;
  for (const { tripId } of notSynced()) discardScope(local, tripId);
  await local.saveQueue();
  const live = records.filter(({ fields }) => !fields.deleted);
  const expected = Object.fromEntries(
    live.map((each) => [keyOf(each), hold(each, each.fields).entity])
  );
  const shownXp = () => progressOf(tab.engine.plans().tickDays(), momentOf(new Date())).xp;

  expect([shown(tab.engine.plans()), shownXp()]).toEqual([expected, xp]);
  await tab.start();
  expect(shownXp()).toBe(xp);
  await tab.engine.loadHistory();
  expect([shown(tab.engine.plans()), shownXp()]).toEqual([expected, xp]);
}

function shown(plans) {
  const lists = {
    user: [plans.account],
    task: plans.all('task'),
    subtask: plans.all('subtask'),
    trip: plans.trips(),
  };
  for (const kind of KIND_NAMES.filter(isTripPart)) {
    lists[kind] = plans.trips().flatMap(({ id }) => plans.inTrip(kind, id));
  }
  return Object.fromEntries(
    Object.entries(lists).flatMap(([kind, list]) =>
      list.map((entity) => [keyOf({ ...entity, kind }), entity])
    )
  );
}

function expectLatestEditsWon(ledger, records) {
  const served = new Map(records.map((record) => [keyOf(record), record.fields]));
  for (const expected of ledger.expectedFields()) {
    const tripId = tripScopeOf(expected);
    if (tripId && !served.has(keyOf({ kind: 'trip', id: tripId }))) continue;
    expect(served.get(keyOf(expected))).toMatchObject(expected.fields);
  }
  for (const entry of records.filter(({ kind }) => kind === 'journalEntry')) {
    const texts = [entry.fields, ...entry.fields.otherTexts].map(({ text }) => text);
    expect(new Set(texts)).toEqual(ledger.expectedTexts(entry));
  }
}
