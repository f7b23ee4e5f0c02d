import { destination, pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

export type { Logger };

/** By default lines are gathered for a moment, as a write for each would slow every request. */
export function createLogger(
  level: LevelWithSilent,
  output: DestinationStream = destination({ sync: false, minLength: 8192, periodicFlush: 100 })
): Logger {
  return pino({ level, serializers: { err: describeError } }, output);
}

/** Leaves the message out, since those of PostgreSQL and mail servers quote users' data. */
function describeError(error: unknown): object {
  const { name, code, constraint, stack, cause } = Object(error) as Record<string, unknown>;
  return {
    name,
    code,
    constraint,
    stack: String(stack).match(/(?<=^ {4}at ).*:\d+:\d+\)?$/gm),
    cause: cause === undefined ? undefined : describeError(cause),
  };
}
