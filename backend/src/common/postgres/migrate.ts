import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { Migrator, sql, type Migration } from 'kysely';
import { Client } from 'pg';
import type { Logger } from '../logger';
import { MIGRATIONS_DIR } from '../paths';
import type { Database } from './database';
import { migrateJobQueue } from './jobQueue';

/** Servers that start together take turns, so each migration runs once. */
export async function migrate(url: string, db: Database, logger: Logger): Promise<void> {
  const lockHolder = await connectOrExplain(url);
  try {
    await lockHolder.query("select pg_advisory_lock(hashtext('dayfarer migrations'))");
    await migrateJobQueue(url, logger);
    const migrator = new Migrator({
      db: db.withoutPlugins(),
      provider: { getMigrations },
      allowUnorderedMigrations: true,
    });
    const { error, results = [] } = await migrator.migrateToLatest();
    if (error) throw error;
    for (const { migrationName } of results) logger.info({ migrationName }, 'migrated');
  } finally {
    await lockHolder.end();
  }
}

async function connectOrExplain(url: string): Promise<Client> {
  try {
    const client = new Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
    await client.connect();
    return client;
  } catch (cause) {
    throw new Error(`DATABASE_URL cannot be reached. ${String(cause)}`, { cause });
  }
}

async function getMigrations(): Promise<Record<string, Migration>> {
  const files = (await readdir(MIGRATIONS_DIR)).filter((file) => file.endsWith('.sql'));
  return Object.fromEntries(files.map((file) => [path.parse(file).name, sqlMigration(file)]));
}

function sqlMigration(file: string): Migration {
  return {
    async up(db) {
      await sql.raw(await readFile(path.join(MIGRATIONS_DIR, file), 'utf8')).execute(db);
    },
  };
}
