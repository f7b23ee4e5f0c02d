import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import type { Pool, QueryResult } from 'pg';
import { sendStatement, throwUnavailable } from './statements';

interface Connection {
  query(text: string, values: unknown[]): Promise<QueryResult>;
  release(): void;
}

const plugins = [new CamelCasePlugin({ maintainNestedObjectKeys: true })];

/** The pool, or one transaction. Each store declares its own tables with `withTables`. */
export class Database extends Kysely<Record<never, never>> {
  constructor(private readonly acquire: () => Promise<Connection>) {
    const connect = acquire as () => Promise<Connection & PostgresPoolClient>;
    const pool = { connect, end: async () => undefined };
    super({ dialect: new PostgresDialect({ pool }), plugins });
  }

  /**
   * For sync's hot statements, which are not built anew and whose rows are not renamed. In a
   * transaction they run in the order of the calls, and calls made together take one round trip.
   */
  async rows<Row>(sql: string, values: unknown[] = []): Promise<Row[]> {
    const connection = await this.acquire();
    try {
      return (await connection.query(sql, values)).rows;
    } finally {
      connection.release();
    }
  }
}

export function createPooledDatabase(pool: Pool): Database {
  return new Database(async () => {
    const client = await pool.connect().catch(throwUnavailable);
    return {
      query: (text, values) => sendStatement(client, text, values),
      release: client.release,
    };
  });
}

/** Unlike Kysely's own transactions, this sends each statement without waiting for the last. */
export async function runInTransaction<Result>(
  pool: Pool,
  work: (db: Database) => Promise<Result>
): Promise<Result> {
  const client = await pool.connect().catch(throwUnavailable);
  let isOpen = true;
  const connection: Connection = {
    query(text, values) {
      if (!isOpen) throw new Error('This transaction has ended.');
      return sendStatement(client, text, values);
    },
    release: () => undefined,
  };
  const run = async (): Promise<Result> => work(new Database(async () => connection));
  const end = (statement: 'commit' | 'rollback'): Promise<QueryResult> => {
    isOpen = false;
    return sendStatement(client, statement);
  };

  try {
    const [, result] = await Promise.all([sendStatement(client, 'begin'), run()]);
    const { command } = await end('commit');
    if (command !== 'COMMIT') throw new Error('A statement failed, so nothing was committed.');
    client.release();
    return result;
  } catch (error) {
    await end('rollback').then(() => client.release(), client.release);
    throw error;
  }
}
