import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import { Gauge, Histogram } from 'prom-client';
import type { PostgresStorage } from '../../postgresStorage';

const DURATION_BUCKETS_SECONDS = [0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 10, 30];
// Below Prometheus's default scrape timeout of 10 s, so that a hung database hides no other metric.
const JOB_COUNT_TIMEOUT_MS = 5000;

/** The `route` label is the route's pattern, never the URL, which holds ids and search terms. */
export function collectHttpMetrics(api: FastifyInstance): void {
  const durations = new Histogram({
    name: 'dayfarer_http_request_duration_seconds',
    help: 'Request duration. A pull with `wait: true` has long_poll="true".',
    labelNames: ['method', 'route', 'status', 'long_poll'],
    buckets: DURATION_BUCKETS_SECONDS,
  });
  api.addHook('onResponse', ({ method, routeOptions, body }, reply, done) => {
    const labels = {
      method,
      route: routeOptions.url ?? 'unmatched',
      status: reply.statusCode,
      long_poll: String((body as { wait?: unknown } | null)?.wait === true),
    };
    durations.observe(labels, reply.elapsedTime / 1000);
    done();
  });

  const connections = new Gauge({
    name: 'dayfarer_http_connections',
    help: 'Open HTTP connections. Each waiting device holds one.',
  });
  api.server.on('connection', (socket) => {
    connections.inc();
    socket.once('close', () => connections.dec());
  });
}

export function collectStorageMetrics(
  storage: PostgresStorage,
  timeoutMs = JOB_COUNT_TIMEOUT_MS
): void {
  new Gauge({
    name: 'dayfarer_database_pool_waiting',
    help: 'Queries and transactions that are waiting for a pooled connection.',
    collect() {
      this.set(storage.countPoolWaiters());
    },
  });
  new Gauge({
    name: 'dayfarer_jobs',
    help: 'Jobs in the shared queue. Absent while the database is unreachable.',
    labelNames: ['name', 'state'],
    async collect() {
      const jobCounts = await Promise.race([
        storage.countJobs().catch(() => []),
        sleep(timeoutMs, [], { ref: false }),
      ]);
      this.reset();
      for (const { count, ...labels } of jobCounts) this.set(labels, count);
    },
  });
}
