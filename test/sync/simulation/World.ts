import { setImmediate as nextTurn } from 'node:timers/promises';
import { retryScope } from '@/shared/sync/client/refusals';
import { deleteAccount } from '../../../backend/src/modules/accountDeletion/service';
import { listTrips } from '../../../backend/src/modules/records';
import { acceptInvite } from '../../../backend/src/modules/sharing/receivedInvites';
import { createInvite } from '../../../backend/src/modules/sharing/sentInvites';
import { endMembership } from '../../../backend/src/modules/sharing/members';
import { newEmail } from '../../support/apiClient';
import { arrangeWith } from '../../support/arrange';
import { createBrowserTabs } from '../../support/memoryDevice';
import { createRandom } from '../../support/random';
import { editAtRandom } from './edits';
import { createLedger } from './ledger';
import { SimulatedTab } from './SimulatedTab';

const YEAR_MS = 365 * 24 * 3600_000;
const CLOCK_ERRORS_MS = [0, 45_000, 90_000, -3600_000, YEAR_MS, -YEAR_MS];

/** Two people who share trips on one server: one has a phone and two browser tabs, one a phone. */
export class World {
  readonly ledger = createLedger();
  readonly random;
  private readonly arrange;
  injectsFaults = true;
  /** Each has the `user` of their current account. */
  people;
  tabs;

  constructor(
    readonly services,
    readonly clock,
    seed
  ) {
    this.random = createRandom(seed);
    this.arrange = arrangeWith(services, services.clock);
  }

  async begin() {
    const [first, second] = [{ user: await this.signUp() }, { user: await this.signUp() }];
    this.people = [first, second];
    await this.arrange.makePremium(first.user);
    const [phone, browser, secondPhone] = [first, first, second].map((person) => ({
      person,
      values: new Map(),
      openTab: createBrowserTabs(),
      clockErrorMs: this.random.pick(CLOCK_ERRORS_MS),
    }));
    this.tabs = [phone, browser, browser, secondPhone].map(
      (device) => new SimulatedTab(this, device)
    );
    for (const tab of this.tabs) await tab.start();
  }

  /** Runs one random event. It is also called while a request or a response is in flight. */
  async step() {
    const { random } = this;
    const tab = random.pick(this.tabs);
    const { person } = tab.device;
    this.clock.now += random.pick([0, 1, 40, 5000, 120_000]);
    const roll = random.int(1, 100);

    if (tab.hasCrashed) await (tab.isSyncing || tab.start());
    else if (roll <= 46) editAtRandom(tab.engine, random);
    else if (roll <= 73) await (tab.isSyncing || tab.sync());
    else if (roll <= 78) tab.crashAfter(random.int(-1, 6));
    else if (roll <= 81) tab.device.clockErrorMs = random.pick(CLOCK_ERRORS_MS);
    else if (roll <= 85) await tab.engine.local.refresh();
    else if (roll <= 87) await this.retryRefused(tab.engine);
    else if (roll <= 91) await this.arrange.makePremium(person.user, random.chance(0.6));
    else if (roll <= 99) await this.changeMembership(person);
    else if (random.chance(0.3)) await this.replaceAccount(person);
    await nextTurn();
  }

  /** Stops injecting faults, and syncs every tab until nothing is left to send. */
  async converge() {
    this.injectsFaults = false;
    this.clock.now += 120_000;
    for (const tab of this.tabs) await tab.recover();
    // Enough to send, find room for a refused trip, send that, and pull what the others sent.
    for (let round = 0; round < 3; round += 1) {
      for (const tab of this.tabs) await tab.sync();
    }
  }

  private async signUp(email = newEmail()) {
    const session = await this.arrange.startSession(email, 'UTC');
    return { id: session.user.id, email, token: session.token, session };
  }

  /** Deletes the account and signs up again. Each tab keeps the old session until it gets a 401. */
  private async replaceAccount(person) {
    const { services } = this;
    await services.transaction((tx) => deleteAccount(tx, person.user.id, services.clock()));
    this.ledger.noteAccountDeletion(person.user);
    person.user = await this.signUp(person.user.email);
  }

  private async retryRefused(engine) {
    const group = this.random.pick(engine.notSynced());
    if (!group || group.isTripLost) return;
    retryScope(engine.local, group.tripId);
    await engine.local.saveQueue();
  }

  /** Shares one of the person's trips, or has its collaborator leave or be removed. */
  private async changeMembership(person) {
    const { services, random } = this;
    const trip = random.pick(await listTrips(services.stores, person.user.id));
    if (!trip) return;
    const { id: tripId, ownerId } = trip;
    const { id: userId, email } = this.people.find(({ user }) => user.id !== ownerId).user;
    if (trip.memberIds.includes(userId)) {
      const callerId = random.pick([ownerId, userId]);
      if (random.chance(0.5)) await endMembership(services, callerId, { tripId, userId });
    } else if (trip.ownerIsPremium) {
      const invite = await createInvite(services, ownerId, { tripId, email });
      await acceptInvite(services, userId, invite.id);
    }
  }
}
