import { APP_PATH } from '@releve/core';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../config/settings';

/** Tells phones which app may open the links under `/app`. Every other page stays in the browser. */
export function serveAppLinks(
  server: FastifyInstance,
  { iosAppId, androidApp }: Pick<Settings, 'iosAppId' | 'androidApp'>,
) {
  const publish = (name: string, content: object) =>
    server.get(`/.well-known/${name}`, { schema: { hide: true } }, () => content);

  if (iosAppId) {
    publish('apple-app-site-association', {
      applinks: {
        details: [{ appIDs: [iosAppId], components: [{ '/': APP_PATH }, { '/': `${APP_PATH}/*` }] }],
      },
    });
  }
  // Android takes the paths from the app's own manifest.
  if (androidApp) {
    publish('assetlinks.json', [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: androidApp.id,
          sha256_cert_fingerprints: androidApp.fingerprints,
        },
      },
    ]);
  }
}
