import { existsSync } from 'node:fs';
import { basename, join } from 'node:path';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import { APP_PATH } from '@releve/core';
import type { FastifyPluginAsync } from 'fastify';
import { Refusal } from '../refusal';

const HASHED_NAME = /-[0-9A-Z]{8}\./;

const directives = {
  // React Native for Web writes its styles inline.
  styleSrc: ["'self'", "'unsafe-inline'"],
  fontSrc: ["'self'", 'data:'],
  // Pictures and documents are fetched with the token, then shown from memory.
  imgSrc: ["'self'", 'data:', 'blob:'],
  connectSrc: ["'self'", 'data:', 'blob:'],
  frameSrc: ['blob:'],
  objectSrc: ['blob:'],
  // This would break plain HTTP, as when the demo is opened from a phone on the same network.
  upgradeInsecureRequests: null,
};

/** The web build's files. Its one page answers for every address within the app. */
export const webApp: FastifyPluginAsync<{ folder: string }> = async (app, { folder }) => {
  await app.register(helmet, { contentSecurityPolicy: { directives }, strictTransportSecurity: false });
  await app.register(staticFiles, {
    root: folder,
    index: false,
    preCompressed: true,
    cacheControl: false,
    // These go by size and date, which two releases' pages can share. Hashed files need neither.
    etag: false,
    lastModified: false,
    suppressWarning: true,
    setHeaders(reply, path) {
      reply.header(
        'cache-control',
        HASHED_NAME.test(basename(path)) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });

  for (const path of ['/', APP_PATH, `${APP_PATH}/*`]) {
    app.get(path, { schema: { hide: true } }, (_, reply) => {
      if (existsSync(join(folder, 'index.html'))) return reply.sendFile('index.html');
      throw new Refusal('not_found', 'The web app is not built. "npm start" builds it.');
    });
  }
};
