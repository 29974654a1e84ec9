import type { FastifyInstance } from 'fastify';
import { authenticate } from '../accounts/authenticate';
import { accountSuspended, requireProfile } from '../caller';
import { Refusal } from '../refusal';
import type { Services } from '../services';

const BEARER = /^Bearer +(\S+)$/i;

/** Applies each route's `access` before its body is read. */
export function guardRoutes(api: FastifyInstance, services: Services) {
  api.decorateRequest('caller');
  api.addHook('onRequest', async (request) => {
    const { access = 'profile', whileSuspended } = request.routeOptions.config;
    if (access === 'anyone') return;

    const token = BEARER.exec(request.headers.authorization ?? '')?.[1];
    const caller = await authenticate(services, token);
    if (caller.suspended && !whileSuspended) throw accountSuspended();
    if (access === 'profile') requireProfile(caller);
    if (access === 'reviewer' && caller.role !== 'reviewer') {
      throw new Refusal('forbidden', 'Only reviewers may do this.');
    }
    request.caller = caller;
  });
}
