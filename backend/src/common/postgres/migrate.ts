import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { Migrator, sql, type Migration } from 'kysely';
import { Client } from 'pg';
import type { Logger } from '../logger';
import { MIGRATIONS_DIR } from '../paths';
import { NO_TIMEOUT } from './connection';
import { createPooledDatabase } from './database';
import { migrateJobQueue } from './jobQueue';
import { createPool } from './pool';

const DESCRIBE_DATABASE = `
  select current_setting('server_encoding') as encoding,
    has_database_privilege(current_database(), 'create')
      and has_schema_privilege(current_schema(), 'create') as "canCreate"`;

/** Servers that start together take turns, so each migration runs once. */
export async function migrate(url: string, logger: Logger): Promise<void> {
  const lockHolder = await connectOrExplain(url);
  // A migration of a large table can take any time.
  const pool = createPool(url, logger, NO_TIMEOUT);
  try {
    await checkDatabase(lockHolder);
    await lockHolder.query("select pg_advisory_lock(hashtext('dayfarer migrations'))");
    await migrateJobQueue(url, logger);
    const migrator = new Migrator({
      db: createPooledDatabase(pool).withoutPlugins(),
      provider: { getMigrations },
      allowUnorderedMigrations: true,
    });
    const { error, results = [] } = await migrator.migrateToLatest();
    if (error) throw error;
    for (const { migrationName } of results) logger.info({ migrationName }, 'migrated');
  } finally {
    await Promise.all([pool.end(), lockHolder.end()]);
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

async function checkDatabase(client: Client): Promise<void> {
  const { rows } = await client.query<{ encoding: string; canCreate: boolean }>(DESCRIBE_DATABASE);
  const { encoding, canCreate } = rows[0] ?? {};
  if (encoding !== 'UTF8') {
    throw new Error(`DATABASE_URL must be a database with encoding UTF8, not ${encoding}.`);
  }
  if (!canCreate) throw new Error('DATABASE_URL must be a database that its role owns.');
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
