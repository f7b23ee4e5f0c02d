import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DATABASE_URL, runSql } from '../../support/database';
import { createBackup, restoreDatabase, restoreFiles } from './backup';
import { describeRelease } from './describeRelease';
import { HeadlessApp } from './HeadlessApp';

const SETUP_TIMEOUT_MS = 120_000;

async function restoreBackup({ databaseUrl, env, release }, directory: string) {
  const name = new URL(databaseUrl).pathname.slice(1);
  await runSql(DATABASE_URL, `drop database ${name} with (force)`);
  await runSql(DATABASE_URL, `create database ${name} encoding 'UTF8' template template0`);
  await restoreDatabase(directory, databaseUrl);
  await rm(env.FILES_DIR, { recursive: true });
  await restoreFiles(directory, env.FILES_DIR);
  await release.runAdmin(env, 'renew-epoch');
}

/** A restore takes seconds, so a suite's scenarios share one. Each adds its steps to `steps`. */
export function describeRestore(name: string, defineTests: (server, steps) => void) {
  describeRelease(name, (server) => {
    const [beforeBackup, afterBackup, duringOutage] = [[], [], []];
    beforeAll(async () => {
      for (const step of beforeBackup) await step();
      const backup = await mkdtemp(path.join(tmpdir(), 'dayfarer-backup-'));
      await createBackup(backup, server.databaseUrl, server.env.FILES_DIR);
      for (const step of afterBackup) await step();
      await server.process().stop();
      for (const step of duringOutage) await step();
      await restoreBackup(server, backup);
      await rm(backup, { recursive: true });
      await server.restart();
    }, SETUP_TIMEOUT_MS);
    afterAll(() => HeadlessApp.stopAll());

    defineTests(server, { beforeBackup, afterBackup, duringOutage });
  });
}
