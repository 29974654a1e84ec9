import { SECOND_MS } from '@releve/core';
import type { FastifyInstance } from 'fastify';
import { startAlertRounds } from './alerts/runner';
import { buildServer } from './api/server';
import type { Settings } from './config/settings';
import { rootCauseOf } from './database/failures';
import { hasStreets } from './geo/repository';
import { JOBS, startHousekeeping } from './housekeeping';
import { startMailDelivery } from './delivery/senders';
import { OperatorError } from './operatorError';
import { createServices, type Services } from './services';

const DRAIN_MS = 10 * SECOND_MS;

interface Service {
  url: string;
  services: Services;
  close: () => Promise<void>;
}

async function listen(server: FastifyInstance, { host, port }: Settings) {
  await server.ready();
  return server.listen({ host, port }).catch((cause: unknown) => {
    const setting = ['EADDRINUSE', 'EACCES'].includes(rootCauseOf(cause).code ?? '') ? 'PORT' : 'HOST';
    throw new OperatorError(`${setting} cannot be listened on.`, { cause });
  });
}

/** Lets the calls under way finish, then cuts whoever is still connected. */
async function drain(server: FastifyInstance) {
  const deadline = setTimeout(() => server.server.closeAllConnections(), DRAIN_MS);
  // A kept-alive connection stays open after its last answer.
  const sweep = setInterval(() => server.server.closeIdleConnections(), 100);
  await server.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}

/**
 * Starts the whole service: database, API, web app, mail and housekeeping. `parts` replace the usual ones, and
 * `extend` adds to the server before it listens.
 */
export async function startService(
  settings: Settings,
  parts: Partial<Services> = {},
  extend?: (server: FastifyInstance, services: Services) => void,
): Promise<Service> {
  let url = '';
  const services = await createServices(settings, { publicUrl: () => settings.publicUrl ?? url, ...parts });

  const stops = [services.database.close];
  async function close() {
    for (const stop of stops.splice(0).reverse()) await stop();
  }

  try {
    stops.push(await startAlertRounds(services));
    const server = await buildServer(services, settings);
    stops.push(() => drain(server));
    extend?.(server, services);
    url = await listen(server, settings);
    // Mail starts once its links' address is known, and stops after the calls, which may still queue some.
    stops.splice(1, 0, await startMailDelivery(services));
    stops.push(startHousekeeping(services, JOBS));
    return { url, services, close };
  } catch (error) {
    await close();
    throw error;
  }
}

/** Resolves at the first Ctrl-C or SIGTERM. Later ones are ignored, since npm and the terminal each send one. */
export const stopSignal = () =>
  new Promise<void>((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => resolve());
  });

const NO_STREETS =
  'No streets are loaded, so addresses are placed at the centre of their town. ' +
  'Load them with "releve import-addresses": see docs/addresses.md.\n';

export async function serve(settings: Settings) {
  const service = await startService(settings);
  const stopped = stopSignal();
  process.stdout.write(`Relève is listening on ${service.url}\n`);
  if (!settings.smtp) process.stdout.write('SMTP_URL is not set, so mail is printed here and not sent.\n');
  // A database that fails just now is reported by the calls that need it.
  if (!(await hasStreets(service.services.database.db).catch(() => true))) process.stdout.write(NO_STREETS);
  await stopped;
  await service.close();
}
