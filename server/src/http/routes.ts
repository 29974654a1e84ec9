import type { Parsed, Route } from '@releve/core';
import type { FastifyInstance, FastifyPluginCallback, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Caller, CallerProfile } from '../caller';
import type { Services } from '../services';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Route['access'];
    whileSuspended?: Route['whileSuspended'];
  }
  interface FastifyRequest {
    /** Set before validation on every route whose access is not `anyone`. */
    caller: Caller;
  }
}

/** A subject's routes. */
export type Routes = FastifyPluginCallback<{ services: Services }>;

/** How OpenAPI describes a file. */
export const BINARY = { type: 'string', format: 'binary' };

/** The header of a file that is to be saved rather than shown. */
export const asDownload = (fileName: string) => ({
  'content-disposition': `attachment; filename="${fileName}"`,
});

/** A route that names no `access` is only reached with a profile. */
type RequestOf<R extends Route> = FastifyRequest<{
  Params: Parsed<R, 'params'>;
  Querystring: Parsed<R, 'query'>;
  Body: Parsed<R, 'body'>;
}> &
  (R extends { access: string } ? unknown : { caller: { profile: CallerProfile } });
type AnswerOf<R extends Route> = R extends { response: unknown } ? Parsed<R, 'response'> : unknown;

function answerSchemaOf({ response = z.undefined(), produces }: Route) {
  if (!produces) return response;
  return {
    content: Object.fromEntries(produces.map((type) => [type, { schema: z.unknown().meta(BINARY) }])),
  };
}

/** Serves a route of core's table, which sets its access, validates its input and types its handler. */
export function serve<R extends Route>(
  app: FastifyInstance,
  route: R,
  handler: (request: RequestOf<R>, reply: FastifyReply) => Promise<AnswerOf<R>>,
) {
  const { method, path, summary, access, whileSuspended, params, query, body, upload } = route;
  const statuses = route.statuses ?? [route.response || route.produces ? 200 : 204];
  app.route({
    method,
    url: path,
    bodyLimit: route.bodyBytes,
    config: { access, whileSuspended },
    // Fastify warns of a part that is present but undefined.
    schema: {
      summary,
      ...(params && { params }),
      ...(query && { querystring: query }),
      ...(body && { body }),
      ...(upload && { consumes: ['multipart/form-data'] }),
      response: Object.fromEntries(statuses.map((status) => [status, answerSchemaOf(route)])),
    },
    handler: (request, reply) => handler(request as RequestOf<R>, reply.code(statuses[0])),
  });
}
