import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Server } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

export const LOOPBACK = '127.0.0.1';
const POLL_INTERVAL_MS = 100;

export function portOf(server: Server): number {
  return (server.address() as AddressInfo).port;
}

/** The preferred port if nothing has taken it, and otherwise any free one. */
export async function freePort(preferred = 0, host = LOOPBACK): Promise<number> {
  const probe = createServer().listen(preferred, host);
  try {
    await once(probe, 'listening');
  } catch (error) {
    if (preferred === 0) throw error;
    return freePort(0, host);
  }
  const port = portOf(probe);
  await once(probe.close(), 'close');
  return port;
}

/** Resolves once `port` on localhost accepts connections. */
export async function waitForPort(port: number): Promise<void> {
  while (!(await isListening(port))) await sleep(POLL_INTERVAL_MS);
}

async function isListening(port: number): Promise<boolean> {
  const socket = connect(port, 'localhost');
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}
