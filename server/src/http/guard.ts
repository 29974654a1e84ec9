import type { FastifyInstance } from 'fastify';
import { authenticate } from '../accounts/authenticate';
import { instructorOf } from '../accounts/viewer';
import { Refusal } from '../refusal';
import type { Services } from '../services';

const BEARER = /^Bearer +(\S+)$/i;

/** Applies each route's `access` before its body is read. */
export function guardRoutes(api: FastifyInstance, services: Services) {
  api.decorateRequest('viewer');
  api.addHook('onRequest', async (request) => {
    const { access = 'instructor' } = request.routeOptions.config;
    if (access === 'anyone') return;

    const token = BEARER.exec(request.headers.authorization ?? '')?.[1];
    const viewer = await authenticate(services, token);
    if (access === 'instructor') instructorOf(viewer);
    if (access === 'reviewer' && viewer.role !== 'reviewer') {
      throw new Refusal('forbidden', 'Only reviewers may do this.');
    }
    request.viewer = viewer;
  });
}
