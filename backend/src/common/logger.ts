import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

export type { Logger };

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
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
