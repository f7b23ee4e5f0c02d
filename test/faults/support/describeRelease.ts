import { describeWithDatabase } from '../../support/eachStore';
import { startProductionServer } from '../../support/productionServer';
import { buildRelease } from '../../support/release';

const SEED_COUNT = Number(process.env.FAULT_SEEDS ?? 1);
const FIRST_SEED = Number(process.env.FAULT_FIRST_SEED ?? 1);

export const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index);

/** Runs `tests` against one production server process. `server` is filled in before the first test. */
export function describeRelease(name: string, tests: (server) => void, getEnv = () => ({})) {
  describeWithDatabase(name, () => {
    const server = {};
    beforeAll(async () => {
      server.release = buildRelease();
      const options = { entry: server.release.serverEntry, env: getEnv() };
      Object.assign(server, await startProductionServer(options));
    });
    afterAll(async () => {
      await server.close?.();
      server.release?.remove();
    });
    tests(server);
  });
}
