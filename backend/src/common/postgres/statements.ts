import { DatabaseError, type PoolClient, type QueryResult } from 'pg';
import { ApiError } from '../errors';

const MAX_PREPARED_STATEMENTS = 500;
// Lost connections, deadlocks, exhausted resources and shutdowns.
const TRANSIENT_ERROR_CODE = /^(08|40|53|57)/;

const statementNames = new Map<string, string>();

/** Sends a statement at once, without waiting for the answers to earlier ones. */
export function sendStatement(
  client: PoolClient,
  text: string,
  values: unknown[] = []
): Promise<QueryResult> {
  // Statements that are sent together share one write, which is the dearest part of each.
  const { stream } = client.connection;
  stream.cork();
  process.nextTick(() => stream.uncork());

  const name = values.length > 0 ? statementName(text) : undefined;
  return client.query({ text, values, name }).catch(rethrow);
}

export function throwUnavailable(cause: unknown): never {
  throw new ApiError('unavailable', 'The server is busy. Try again in a moment.', {
    retryAfterSeconds: 1,
    cause,
  });
}

/** pg prepares a statement that has a name, once for each connection. */
function statementName(text: string): string | undefined {
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENTS) {
    statementNames.set(text, `statement${statementNames.size}`);
  }
  return statementNames.get(text);
}

function rethrow(error: unknown): never {
  if (error instanceof DatabaseError && !TRANSIENT_ERROR_CODE.test(error.code ?? '')) throw error;
  throwUnavailable(error);
}
