import { Readable } from 'node:stream';
import { idParamsSchema } from '@releve/core';
import { z } from 'zod';
import type { Routes } from '../http/routes';
import { JPEG, PDF } from './content';
import { openFile } from './operations';
import { admitTransfer } from './turns';
import { BINARY } from './upload';

const download = { schema: z.instanceof(Readable).meta(BINARY) };
const response = { 200: { content: { [JPEG]: download, [PDF]: download } } };

export const fileRoutes: Routes = (app, { services }, done) => {
  app.get(
    '/files/:id',
    {
      config: { access: 'account' },
      schema: { summary: 'A photo or a document', params: idParamsSchema, response },
    },
    async (request, reply) => {
      const { purpose, mediaType, size, slices } = await openFile(
        services,
        request.caller,
        request.params.id,
      );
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
    },
  );
  done();
};
