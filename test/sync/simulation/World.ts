import { setImmediate as nextTurn } from 'node:timers/promises';
import { retryScope } from '@/shared/sync/exchange/refusals';
import { listTrips, writeRecord } from '../../../backend/src/modules/records';
import { createBrowserTabs } from '../../support/memoryDevice';
import { createRandom } from '../../support/random';
import { editAtRandom } from './edits';
import { createLedger } from './ledger';
import { SimulatedTab } from './SimulatedTab';

const YEAR_MS = 365 * 24 * 3600_000;
const CLOCK_ERRORS_MS = [0, 45_000, 90_000, -3600_000, YEAR_MS, -YEAR_MS];

/** An owner with a phone and two browser tabs, and a friend with a phone, all on one server. */
export class World {
  readonly ledger = createLedger();
  readonly random;
  isStormy = true;
  owner;
  friend;
  tabs;

  constructor(
    readonly server,
    readonly clock,
    seed
  ) {
    this.random = createRandom(seed);
  }

  async begin() {
    [this.owner, this.friend] = [await this.server.signIn(), await this.server.signIn()];
    await this.server.makePremium(this.owner);
    const [phone, browser, friendsPhone] = [this.owner, this.owner, this.friend].map((user) => ({
      user,
      values: new Map(),
      openTab: createBrowserTabs(),
      clockErrorMs: this.random.pick(CLOCK_ERRORS_MS),
    }));
    this.tabs = [phone, browser, browser, friendsPhone].map(
      (device) => new SimulatedTab(this, device)
    );
    for (const tab of this.tabs) await tab.start();
  }

  /** One thing happens. It is also called while a request or an answer is on its way. */
  async step() {
    const { random } = this;
    const tab = random.pick(this.tabs);
    this.clock.now += random.pick([0, 1, 40, 5000, 120_000]);
    const roll = random.int(1, 100);

    if (tab.hasCrashed) await (tab.isSyncing || tab.start());
    else if (roll <= 46) editAtRandom(tab.engine, random);
    else if (roll <= 73) await (tab.isSyncing || tab.sync());
    else if (roll <= 79) tab.crashAfter(random.int(-1, 6));
    else if (roll <= 83) tab.device.clockErrorMs = random.pick(CLOCK_ERRORS_MS);
    else if (roll <= 87) await tab.engine.local.refresh();
    else if (roll <= 89) await this.retry(tab.engine);
    else if (roll <= 92) await this.server.makePremium(this.owner, random.chance(0.5));
    else await this.changeMembership();
    await nextTurn();
  }

  /** The faults stop, and everyone syncs until there is nothing left to send. */
  async calmDown() {
    this.isStormy = false;
    this.clock.now += 120_000;
    for (const tab of this.tabs) await tab.recover();
    // Enough to send, find room for a refused trip, send that, and pull what the others sent.
    for (let round = 0; round < 3; round += 1) {
      for (const tab of this.tabs) await tab.sync();
    }
  }

  private async retry(engine) {
    const group = this.random.pick(engine.notSynced());
    if (!group || group.isTripLost) return;
    retryScope(engine.local, group.tripId);
    await engine.local.saveQueue();
  }

  private async changeMembership() {
    const { server, owner, friend, random } = this;
    const trip = random.pick(await listTrips(server.services.stores, owner.id));
    if (!trip) return;
    if (!trip.memberIds.includes(friend.id)) await server.addMember(trip, friend);
    else if (random.chance(0.5))
      await server.services.transaction((tx) =>
        writeRecord(tx, 'trip', trip, { memberIds: [owner.id] }, server.services.clock())
      );
  }
}
