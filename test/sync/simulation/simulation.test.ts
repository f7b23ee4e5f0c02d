import { LIMITS } from '@dayfarer/core/limits';
import { momentOf, progressOf } from '@dayfarer/core/progress';
import { isTripPart, KIND_NAMES, tripScopeOf } from '@dayfarer/core/records';
import { discardScope } from '@/shared/sync/client/refusals';
import { createLocalRecord, getRecordKey } from '@/shared/sync/localRecord';
import { readUserWithProgress } from '../../../backend/src/modules/accounts';
import { openMemoryStorage } from '../../../dev/server/memory/storage';
import { describeOnPostgres } from '../../support/eachStore';
import { pullAllRecords } from './serverCalls';
import { World } from './World';

// SYNC_SEEDS=10000 makes the long run; SYNC_FIRST_SEED repeats a seed or splits the run.
const SEEDS = Number(process.env.SYNC_SEEDS ?? 50);
const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEEDS_ON_POSTGRES = 5;
const STEPS = 120;
const START_MS = Date.parse('2027-04-05T08:00:00Z');

const clock = { now: START_MS };
const readClock = () => new Date(clock.now);
const seeds = Array.from({ length: SEEDS }, (_, index) => FIRST_SEED + index);
const SUITE_NAME = 'devices with lost calls, wrong clocks and crashes';
const TEST_NAME = 'converge and lose no stored edit (seed %i)';

describe(`${SUITE_NAME}, in memory`, () => {
  test.each(seeds)(TEST_NAME, (seed) =>
    runSeed({ ...openMemoryStorage(), clock: readClock }, seed)
  );
});

describeOnPostgres(
  SUITE_NAME,
  (server) =>
    test.each(seeds.slice(0, SEEDS_ON_POSTGRES))(TEST_NAME, (seed) =>
      runSeed(server.services, seed)
    ),
  { services: { clock: readClock } }
);

async function runSeed(services, seed) {
  clock.now = START_MS;
  const world = new World(services, clock, seed);
  await world.begin();
  for (let step = 0; step < STEPS; step += 1) await world.step();
  await world.converge();

  const states = world.tabs.map(({ engine }) => engine.state());
  expect(states.map(({ pendingCount }) => pendingCount)).toEqual([0, 0, 0, 0]);
  expect(world.ledger.lostEdits(states.flatMap(({ refused }) => refused))).toEqual([]);
  const allRecords = [];
  for (const person of world.people) {
    const records = await pullAllRecords(services, person.user);
    const account = await readUserWithProgress(services, person.user.id);
    allRecords.push(...records);
    expectValidTrips(records, account, world.people);
    for (const tab of world.tabs.filter(({ device }) => device.person === person)) {
      await expectToShow(tab, records, account.xp);
    }
  }
  expectLatestEditsWon(world.ledger, allRecords);
}

/** No trip names a deleted account, and a free account has at most its limit of editable trips. */
function expectValidTrips(records, account, people) {
  const trips = records.filter(({ kind }) => kind === 'trip').map(({ fields }) => fields);
  const memberIds = trips.flatMap((trip) => trip.memberIds);
  expect(people.map(({ user }) => user.id)).toEqual(expect.arrayContaining(memberIds));

  const owned = trips.filter(({ ownerId }) => ownerId === account.id);
  const limit = account.isPremium ? Infinity : LIMITS.freeTrips;
  expect(owned.filter(({ readOnly }) => !readOnly)).toHaveLength(Math.min(owned.length, limit));
}

async function expectToShow(tab, records, xp) {
  const { local, notSynced } = tab.engine;
  for (const { tripId } of notSynced()) discardScope(local, tripId);
  await local.saveQueue();
  const live = records.filter(({ fields }) => !fields.deleted);
  const expected = Object.fromEntries(
    live.map((each) => [getRecordKey(each), createLocalRecord(each, each.fields).entity])
  );
  const shownXp = () => progressOf(tab.engine.plans().tickDays(), momentOf(new Date())).xp;

  expect([shown(tab.engine.plans()), shownXp()]).toEqual([expected, xp]);
  await tab.start();
  await tab.engine.local.loadTickTotals();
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
      list.map((entity) => [getRecordKey({ ...entity, kind }), entity])
    )
  );
}

function expectLatestEditsWon(ledger, records) {
  const served = new Map(records.map((record) => [getRecordKey(record), record.fields]));
  for (const expected of ledger.expectedFields()) {
    const tripId = tripScopeOf(expected);
    if (tripId && !served.has(getRecordKey({ kind: 'trip', id: tripId }))) continue;
    expect(served.get(getRecordKey(expected))).toMatchObject(expected.fields);
  }
  for (const entry of records.filter(({ kind }) => kind === 'journalEntry')) {
    const texts = [entry.fields, ...entry.fields.otherTexts].map(({ text }) => text);
    expect(new Set(texts)).toEqual(ledger.expectedTexts(entry));
  }
}
