import type { Api } from '../../backend/src/common/http';
import { createServer } from '../../backend/src/server';
import type { Services } from '../../backend/src/services';
import { testLoginRoutes } from './testLogins';

/** The real server, with the routes that only development has. They need no sign-in. */
export function createDevServer(services: Services): Api {
  const server = createServer(services);
  server.register(async (context) => testLoginRoutes(context.withTypeProvider(), services));
  return server;
}
