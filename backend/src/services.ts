import type { ChangeFeed } from './common/changeFeed';
import type { JobQueue, JobRunners, Worker } from './common/jobs';
import type { Logger } from './common/logger';
import type { Mailer } from './common/mail';
import type { Settings } from './common/settings';
import type { Clock } from './common/time';
import type { JobPayloads } from './jobs';
import type { AiTools } from './modules/ai';
import type { ReceiptVerifier } from './modules/billing';
import type { FileStore } from './modules/files';
import type { Stores } from './stores';

export type { Stores };

export interface Transaction extends Stores {
  jobs: JobQueue<JobPayloads>;
  /** Wakes the devices that wait on a scope, once the transaction has committed. */
  notifyScopeChanged(scopeId: string): void;
}

export interface Storage {
  /** For a statement that stands alone. Inside a transaction, use only the transaction's stores. */
  stores: Stores;
  /** Commits when `work` returns, and rolls back when it throws. */
  transaction<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result>;
  changes: ChangeFeed;
  /** Each of `hourlyJobs` runs once an hour, however many workers there are. */
  runJobs(runners: JobRunners, hourlyJobs?: readonly string[]): Promise<Worker>;
  /** Throws unless the database answers. */
  ping(): Promise<void>;
  close(): Promise<void>;
}

export interface ServerSettings extends Pick<
  Settings,
  'publicUrl' | 'supportEmail' | 'trustProxy' | 'requestsPerMinute'
> {
  webAppDir: string;
  /** Where the web app is served from, if not by this server. */
  corsOrigins?: string[];
  /** The long-poll timeout. Defaults to `MAX_WAIT_MS`. */
  holdMs?: number;
}

/** All that the server takes from outside. The entry point chooses what stands behind each. */
export interface Services extends Storage {
  settings: ServerSettings;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  files: FileStore;
  ai: AiTools;
  /** Without one, no receipt is accepted. */
  receiptVerifier?: ReceiptVerifier;
}
