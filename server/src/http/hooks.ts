import type { FastifyInstance } from 'fastify';

/** For the API's answers. Only the web app's pages use Helmet, which is too slow to run on every call. */
const SECURITY_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'x-content-type-options': 'nosniff',
  // Browsers heed it over HTTPS only.
  'strict-transport-security': 'max-age=31536000',
};

export function addCommonHooks(server: FastifyInstance) {
  const headers = new Map(Object.entries(SECURITY_HEADERS));
  server.addHook('onRequest', (_, reply, done) => {
    reply.raw.setHeaders(headers);
    done();
  });

  if (server.log.level !== 'debug') return;
  // The route's pattern stands for the URL, whose query may hold somebody's street address.
  server.addHook('onResponse', ({ log, method, routeOptions }, { statusCode, elapsedTime }, done) => {
    log.debug(
      { method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) },
      'Answered',
    );
    done();
  });
}
