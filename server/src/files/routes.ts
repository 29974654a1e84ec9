import { idParamsSchema } from '@releve/core';
import type { Routes } from '../http/routes';
import { JPEG, PDF } from './content';
import { openFile } from './operations';
import { fileSchema } from './upload';

const response = { 200: { content: { [JPEG]: { schema: fileSchema }, [PDF]: { schema: fileSchema } } } };

export const fileRoutes: Routes = (app, { services }, done) => {
  app.get(
    '/files/:id',
    {
      config: { access: 'account' },
      schema: { summary: 'A photo or a document', params: idParamsSchema, response },
    },
    async (request, reply) => {
      const { purpose, mediaType, content } = await openFile(services, request.caller, request.params.id);
      return reply
        .type(mediaType)
        .headers({
          // A PDF is kept as it came, so it must never run as a page of this origin.
          'content-disposition': `attachment; filename="${purpose}.${mediaType === PDF ? 'pdf' : 'jpg'}"`,
          'content-security-policy': "default-src 'none'; sandbox",
          // A new photo gets a new id.
          'cache-control': purpose === 'photo' ? 'private, max-age=86400' : 'no-store',
        })
        .send(content);
    },
  );
  done();
};
