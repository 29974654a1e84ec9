import type { FastifyInstance } from 'fastify';
import { Refusal } from '../refusal';

/** Bodies are JSON. An empty one is no body, whatever its declared type: clients differ on a bare POST. */
export function parseBodies(server: FastifyInstance) {
  const parseJson = server.getDefaultJsonParser('remove', 'remove');
  server.removeAllContentTypeParsers();
  server.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    if (body === '') done(null);
    else void parseJson(request, body, done);
  });
  server.addContentTypeParser('*', { parseAs: 'buffer' }, (_, body, done) => {
    done(
      body.length === 0 ? null : new Refusal('invalid', 'Send JSON, with Content-Type: application/json.'),
    );
  });
}
