export interface JobOptions {
  /** A job that throws is tried again, with growing pauses, until it has had this many attempts. */
  maxAttempts?: number;
  runAt?: Date;
}

/** `Payloads` maps each job's name to its payload, which holds only ids. */
export interface JobQueue<Payloads = Record<string, unknown>> {
  /** The job runs at least once, and only if the transaction commits. */
  add<Name extends keyof Payloads & string>(
    name: Name,
    payload: Payloads[Name],
    options?: JobOptions
  ): Promise<void>;
}

export interface JobAttempt {
  isLast: boolean;
}

export type JobRunners = Record<string, (payload: unknown, attempt: JobAttempt) => Promise<void>>;

export interface Worker {
  /** Lets the running jobs finish. */
  stop(): Promise<void>;
}

export const DEFAULT_JOB_ATTEMPTS = 25;
