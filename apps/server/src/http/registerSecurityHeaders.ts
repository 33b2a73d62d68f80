import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

/** Calls Helmet directly, because its Fastify plugin parses the options again for every request. */
export function registerSecurityHeaders(server: FastifyInstance): void {
  // The review page, which is the only document, sets its own policy.
  const setHeaders = helmet({ contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: "'none'" } } });
  server.addHook('onRequest', (request, reply, done) => {
    setHeaders(request.raw, reply.raw, () => done());
  });
}
