import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { Client } from 'pg';
import { LOOPBACK, portOf } from '../../../dev/ports';

/** A TCP proxy to a database. While it is paused, connections stay open and no bytes pass. */
export async function startPausableProxy(databaseUrl: string) {
  const { host, port, user = '', password, database } = new Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set<Socket>();
  let isPaused = false;

  function forwardBytes(source: Socket, destination: Socket) {
    sockets.add(source);
    source.on('data', (chunk) => destination.write(chunk));
    source.on('error', () => destination.destroy());
    source.on('close', () => destination.end());
    if (isPaused) source.pause();
  }

  const server = createServer((downstream) => {
    const upstream = connect(target);
    forwardBytes(downstream, upstream);
    forwardBytes(upstream, downstream);
  });
  await once(server.listen(0, LOOPBACK), 'listening');
  const credentials = [user, password ?? ''].map(encodeURIComponent).join(':');

  return {
    url: `postgres://${credentials}@${LOOPBACK}:${portOf(server)}/${database}`,
    pause() {
      isPaused = true;
      for (const socket of sockets) socket.pause();
    },
    resume() {
      isPaused = false;
      for (const socket of sockets) socket.resume();
    },
    async close() {
      for (const socket of sockets) socket.destroy();
      await once(server.close(), 'close');
    },
  };
}
