import { createServer } from 'node:net';
import { freePort, LOOPBACK, waitForPort } from './ports';

test('waitForPort resolves only after the server is listening', async () => {
  const port = await freePort();
  const server = createServer();
  setTimeout(() => server.listen(port, LOOPBACK), 20);
  await waitForPort(port);
  expect(server.listening).toBe(true);
  server.close();
});
