import type { FastifyInstance } from 'fastify';
import helmet, { xContentTypeOptions, type HelmetOptions } from 'helmet';

const SELF = "'self'";

/** Lets the web app run, show files that it holds in memory, and reach no other host. */
const HELMET_OPTIONS: HelmetOptions = {
  contentSecurityPolicy: {
    // The defaults upgrade every request to https, which breaks a server on plain http.
    useDefaults: false,
    directives: {
      defaultSrc: [SELF],
      baseUri: [SELF],
      formAction: [SELF],
      frameAncestors: [SELF],
      styleSrc: [SELF, "'unsafe-inline'"],
      fontSrc: [SELF, 'data:'],
      imgSrc: [SELF, 'blob:', 'data:'],
      connectSrc: [SELF, 'blob:', 'data:'],
      frameSrc: [SELF, 'blob:'],
      objectSrc: ['blob:'],
    },
  },
};

/** Calls helmet directly, since @fastify/helmet rebuilds its middleware on every request. */
export function addSecurityHeaders(server: FastifyInstance): void {
  const setDocumentHeaders = helmet(HELMET_OPTIONS);
  const setJsonHeaders = xContentTypeOptions();
  server.addHook('onRequest', (request, reply, done) => {
    // A POST returns only JSON, for which the headers that govern documents have no effect.
    const setHeaders = request.method === 'POST' ? setJsonHeaders : setDocumentHeaders;
    setHeaders(request.raw, reply.raw, () => done());
  });
}
