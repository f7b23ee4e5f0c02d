import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { Client, type ClientConfig } from 'pg';
import { LocalChangeFeed } from '../changeFeed';
import type { Logger } from '../logger';

const CHANNEL = 'scope_changes';
const BATCH_DELAY_MS = 5;
const RECONNECT_MS = 500;
// A notification's payload holds at most 8,000 bytes.
const IDS_PER_NOTIFICATION = 200;

/**
 * Passes changes between servers over one connection each. It notifies after the commit and in
 * batches, because transactions that notify have to commit one at a time. A lost notification only
 * delays a waiting device until its next pull.
 */
export class PostgresChangeFeed extends LocalChangeFeed {
  private readonly serverId = randomUUID();
  private readonly unsent = new Set<string>();
  private client: Client | undefined;
  private sending: Promise<void> | undefined;
  private closed = false;

  constructor(
    private readonly config: ClientConfig,
    private readonly logger: Logger
  ) {
    super();
  }

  async listen(): Promise<void> {
    if (this.closed) return;
    const client = new Client(this.config);
    this.client = client;
    client.on('error', (error) => this.report(error));
    client.on('end', () => setTimeout(() => void this.listen(), RECONNECT_MS).unref());
    client.on('notification', ({ payload = '' }) => {
      const [sender, ...scopeIds] = payload.split(' ');
      if (sender !== this.serverId) super.publish(scopeIds);
    });
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      // Anything may have changed while nobody was listening.
      this.wakeAll();
    } catch (error) {
      this.report(error);
      await client.end();
    }
  }

  override publish(scopeIds: Iterable<string>): void {
    super.publish(scopeIds);
    for (const id of scopeIds) this.unsent.add(id);
    if (this.unsent.size > 0) this.sending ??= this.sendAll();
  }

  async close(): Promise<void> {
    this.closed = true;
    await this.sending;
    await this.client?.end();
  }

  private async sendAll(): Promise<void> {
    while (this.unsent.size > 0) {
      await pause(BATCH_DELAY_MS);
      const scopeIds = [...this.unsent].slice(0, IDS_PER_NOTIFICATION);
      for (const id of scopeIds) this.unsent.delete(id);
      await this.client
        ?.query('select pg_notify($1, $2)', [CHANNEL, [this.serverId, ...scopeIds].join(' ')])
        .catch((error: unknown) => this.report(error));
    }
    this.sending = undefined;
  }

  private report(err: unknown): void {
    this.logger.warn({ err }, 'live sync lost its database connection');
  }
}
