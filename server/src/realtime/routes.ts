import websocket from '@fastify/websocket';
import { LIMITS, SECOND_MS, SOCKET_PATH } from '@releve/core';
import type { FastifyInstance } from 'fastify';
import { LIVE_CHANNEL } from '../events/events';
import type { Services } from '../services';
import { Hub } from './hub';

const options = {
  maxPayload: LIMITS.socketMessageBytes,
  perMessageDeflate: false,
  // The hub has its own list.
  clientTracking: false,
  // A phone that has lost its signal never answers a close, and would hold up a shutdown for 30 seconds.
  closeTimeout: 2 * SECOND_MS,
};

/** Takes the root instance: the plugin must see every route, to refuse an upgrade on any other. */
export async function serveRealtime(app: FastifyInstance, services: Services) {
  const hub = new Hub(services);
  await app.register(websocket, {
    options,
    // For an oversized or malformed frame, `ws` has already begun to close with the code that says so.
    errorHandler: (error) => app.log.debug({ err: error }, 'A socket failed'),
    preClose: (done) => {
      hub.stop();
      done();
    },
  });
  // The token comes in the first message, which keeps it out of URLs and logs.
  app.get(SOCKET_PATH, { websocket: true, config: { access: 'anyone' } }, (socket) => hub.accept(socket));
  await services.database.listen(LIVE_CHANNEL, hub);
}
