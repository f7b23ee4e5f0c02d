import type { FastifyHelmetOptions } from '@fastify/helmet';

const SELF = "'self'";

/** Lets the web app run, show files that it holds in memory, and reach no other host. */
export const SECURITY_HEADERS: FastifyHelmetOptions = {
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
