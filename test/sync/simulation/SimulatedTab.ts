import { ApiError } from '@/shared/api';
import { createMemoryStorage } from '../../support/memoryDevice';
import { openEngine } from '../support/engine';
import { createServiceTransport } from './serverCalls';

/** A real sync engine on a bad network and a wrong clock, in an app that can die at any write. */
export class SimulatedTab {
  engine;
  isSyncing = false;
  private run;

  constructor(
    private readonly world,
    readonly device
  ) {}

  get hasCrashed() {
    return this.run.writesLeft < 0;
  }

  get hasDeletedAccount() {
    return this.run.user !== this.device.person.user;
  }

  crashAfter(writes) {
    this.run.writesLeft = Math.min(this.run.writesLeft, writes);
  }

  async recover() {
    if (this.hasCrashed || this.hasDeletedAccount) await this.start();
    this.run.writesLeft = Infinity;
    await this.engine.local.refresh();
  }

  async start() {
    if (this.run) this.crashAfter(-1);
    const { world, device } = this;
    const { user } = device.person;
    const run = { writesLeft: Infinity, user };
    this.run = run;
    const storage = createMemoryStorage(device.values);
    storage.beforeWrite = (key, value) => {
      run.writesLeft -= 1;
      if (run.writesLeft < 0) throw new Error('The app has crashed.');
      world.ledger.noteStored(device, user, key, value);
    };

    const direct = createServiceTransport(world.services, user);
    const push = async (changes) => {
      const answer = await direct.push(changes);
      world.ledger.notePush(user, changes, answer);
      return answer;
    };
    this.engine = await openEngine(world, user, {
      storage,
      tabs: device.openTab(),
      transport: { push: this.unreliable(push, run), pull: this.unreliable(direct.pull, run) },
      now: () => world.clock.now + device.clockErrorMs,
      newId: world.random.id,
    });
  }

  async sync() {
    this.isSyncing = true;
    try {
      await this.engine.sync();
    } catch (error) {
      if (error.code === 'unauthorized' && this.hasDeletedAccount) return this.crashAfter(-1);
      const isExpected = ['unreachable', 'clock_ahead'].includes(error.code);
      if (!isExpected || !this.world.injectsFaults) throw error;
    } finally {
      this.isSyncing = false;
    }
  }

  private unreliable(call, run) {
    const { world } = this;
    const crossNetwork = async () => {
      if (world.injectsFaults && world.random.chance(0.25)) await world.step();
      const isLost = world.injectsFaults && world.random.chance(0.1);
      if (isLost || run.writesLeft < 0) throw new ApiError(null);
    };
    return async (request) => {
      await crossNetwork();
      const answer = await call(request);
      await crossNetwork();
      return answer;
    };
  }
}
