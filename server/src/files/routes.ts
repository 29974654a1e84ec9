import { Readable } from 'node:stream';
import { API } from '@releve/core';
import { serve, type Routes } from '../http/routes';
import { PDF } from './content';
import { openFile } from './operations';
import { admitTransfer } from './turns';

export const fileRoutes: Routes = (app, { services }, done) => {
  serve(app, API.readFile, async (request, reply) => {
    const { purpose, mediaType, size, slices } = await openFile(services, request.caller, request.params.id);
    // Photos are small, and a list asks for many at once.
    if (purpose === 'document') admitTransfer(reply);
    return reply
      .type(mediaType)
      .headers({
        'content-length': size,
        // A PDF is kept as it came, so it must never run as a page of this origin.
        'content-disposition': `attachment; filename="${purpose}.${mediaType === PDF ? 'pdf' : 'jpg'}"`,
        'content-security-policy': "default-src 'none'; sandbox",
        // A new photo gets a new id.
        'cache-control': purpose === 'photo' ? 'private, max-age=86400' : 'no-store',
      })
      .send(Readable.from(slices, { objectMode: false }));
  });
  done();
};
