import type { ClientConfig } from 'pg';

export const DATABASE_TIMEOUT_MS = 10_000;
export const NO_TIMEOUT = 0;
// The operating system's default is two hours.
const KEEP_ALIVE_DELAY_MS = 10_000;

/**
 * `timeoutMs` bounds connecting and each statement. In pipeline mode, pg destroys a connection whose
 * statement timed out, so a late response never reaches another caller.
 */
export function createConnectionConfig(url: string, timeoutMs: number): ClientConfig {
  return {
    connectionString: url,
    pipeline: true,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    connectionTimeoutMillis: timeoutMs,
    query_timeout: timeoutMs,
    // PostgreSQL does not notice a destroyed connection while it waits for a lock.
    lock_timeout: timeoutMs,
    // Releases the row locks of a process that hangs, or whose host vanishes, in a transaction.
    idle_in_transaction_session_timeout: 3 * timeoutMs,
  };
}
