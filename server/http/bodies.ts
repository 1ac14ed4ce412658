import type { FastifyInstance } from 'fastify';

/** Reads JSON bodies, and files as they are. */
export function readBodies(http: FastifyInstance): void {
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => {
      // Many clients name JSON as the content type of a request that has no body.
      if (text === '') done(null);
      else void parseJson(request, text, done);
    },
  );
  http.addContentTypeParser(
    /^(image\/|application\/octet-stream)/,
    { parseAs: 'buffer' },
    (_, bytes, done) => done(null, bytes),
  );
}
