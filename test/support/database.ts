import { randomBytes } from 'node:crypto';
import { Client } from 'pg';

export const DATABASE_URL = process.env.DATABASE_URL || undefined;

export async function runSql(databaseUrl: string, sql: string, values: unknown[] = []) {
  const client = new Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** An empty database of its own on the PostgreSQL server at `DATABASE_URL`. */
export async function createTestDatabase(createOptions = "encoding 'UTF8'") {
  if (!DATABASE_URL) throw new Error('This test needs DATABASE_URL.');
  const name = `dayfarer_test_${randomBytes(8).toString('hex')}`;
  await runSql(DATABASE_URL, `create database ${name} ${createOptions} template template0`);
  const url = new URL(DATABASE_URL);
  url.pathname = name;
  return {
    url: url.href,
    drop: () => runSql(DATABASE_URL, `drop database if exists ${name} with (force)`),
  };
}

/** Every row of every table as one text, to look for what must not be stored. */
export async function dumpDatabase(databaseUrl: string): Promise<string> {
  const tables = await runSql(
    databaseUrl,
    `select query_to_xml(format('table %I.%I', schemaname, tablename), false, false, '') as content
     from pg_tables where schemaname in ('public', 'graphile_worker')`
  );
  return tables.map(({ content }) => content).join('\n');
}
