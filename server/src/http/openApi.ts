import swagger from '@fastify/swagger';
import { errorBodySchema } from '@releve/core';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { version } from '../../package.json';

/** Describes the routes that are added after it, from the schemas that validate them. */
export async function describeApi(api: FastifyInstance) {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Relève', version },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform({ schema, ...route }) {
      const security = route.route.config?.access === 'anyone' ? [] : [{ token: [] }];
      const response = { ...(schema.response as object), default: errorBodySchema };
      return jsonSchemaTransform({ ...route, schema: { ...schema, security, response } });
    },
  });
  api.get(
    '/openapi.json',
    {
      config: { access: 'anyone' },
      schema: { summary: 'This description', response: { 200: z.looseObject({}) } },
    },
    () => api.swagger(),
  );
}
