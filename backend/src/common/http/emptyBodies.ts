import type { FastifyInstance } from 'fastify';

/** Many clients send `Content-Type` on every request, and Fastify rejects it without a body. */
export function acceptEmptyBodies(server: FastifyInstance): void {
  server.addHook('onRequest', ({ raw: { headers } }, _reply, done) => {
    const hasBody = 'transfer-encoding' in headers || Number(headers['content-length']) > 0;
    if (!hasBody) delete headers['content-type'];
    done();
  });
}
