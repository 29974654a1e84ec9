import { LIMITS, MINUTE_MS } from '@releve/core';
import { fastify, LogController, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Settings } from '../config/settings';
import { unsubscribePages } from '../delivery/unsubscribe';
import { serveAppLinks } from '../http/appLinks';
import { parseBodies } from '../http/bodies';
import { answerError } from '../http/errors';
import { addCommonHooks } from '../http/hooks';
import { describeApi } from '../http/openApi';
import { webApp } from '../http/webApp';
import { WEB_FOLDER } from '../packaged';
import { serveRealtime } from '../realtime/routes';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { guardRoutes } from './guard';
import { SUBJECTS } from './subjects';

/** Long enough for the largest document on a poor signal. */
const UPLOAD_MS = 20 * MINUTE_MS;

/** The whole HTTP server, not yet listening. */
export async function buildServer(
  services: Services,
  settings: Pick<Settings, 'tls' | 'trustedProxies' | 'iosAppId' | 'androidApp'>,
  webFolder = WEB_FOLDER,
) {
  const server: FastifyInstance = fastify({
    https: settings.tls ?? null,
    trustProxy: settings.trustedProxies,
    loggerInstance: services.log,
    // Fastify's own lines hold the URL, and with it the addresses that people search for.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.jsonBytes,
    requestTimeout: UPLOAD_MS,
    return503OnClosing: false,
    frameworkErrors: answerError,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(answerError);
  server.setNotFoundHandler(() => {
    throw new Refusal('not_found', 'There is no such route.');
  });
  parseBodies(server);

  addCommonHooks(server);

  await serveRealtime(server, services);
  serveAppLinks(server, settings);
  server.register(unsubscribePages, { services });
  server.register(webApp, { folder: webFolder });
  server.register(async (api) => {
    guardRoutes(api, services);
    await describeApi(api);
    for (const routes of SUBJECTS) api.register(routes, { services });
  });
  return server;
}
