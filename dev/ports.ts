import { once } from 'node:events';
import { createServer, type AddressInfo, type Server } from 'node:net';

export const LOOPBACK = '127.0.0.1';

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
