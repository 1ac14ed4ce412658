import type { FastifyInstance } from 'fastify';
import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';

const LARGE_BYTES = 64 * 1024;
/** Longer than it takes to decode a photo's JSON, so that sockets get most of the time. */
const GAP_MS = 50;

/** Reads JSON bodies. Large ones take turns, so that a burst of photos doesn't hold up matching. */
export function readJsonBodies(http: FastifyInstance): void {
  const parseJson = http.getDefaultJsonParser('error', 'error');
  const inTurn = pLimit(1);
  http.addContentTypeParser<Buffer>(
    'application/json',
    { parseAs: 'buffer' },
    (request, bytes, done) => {
      const parse = (): unknown => parseJson(request, bytes.toString(), done);
      // Many clients name JSON as the content type of a request that has no body.
      if (bytes.length === 0) done(null);
      else if (bytes.length < LARGE_BYTES) parse();
      else void inTurn(() => sleep(GAP_MS)).then(parse);
    },
  );
}
