import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { Refusal } from '../utils/refusal';

/** Files whose names hold a hash of their content. */
const FINGERPRINTED = /[.-][0-9a-f]{32}[.@]/;

/** Serves the built web app. A browser that asks for an unknown page gets the app too. */
export async function serveWebApp(http: FastifyInstance, root: string | undefined): Promise<void> {
  await http.register(async (scope) => {
    scope.addHook('onRoute', (route) => {
      route.config = { ...route.config, access: 'public' };
    });
    if (root) {
      await scope.register(fastifyStatic, {
        root,
        wildcard: false,
        preCompressed: true,
        cacheControl: false,
        setHeaders(reply, path) {
          const lasting = FINGERPRINTED.test(path);
          reply.header(
            'cache-control',
            lasting ? 'public, max-age=31536000, immutable' : 'no-cache',
          );
        },
      });
    }
    scope.setNotFoundHandler((request, reply) => {
      if (root && request.method === 'GET' && request.headers.accept?.includes('text/html')) {
        return reply.sendFile('index.html');
      }
      throw new Refusal('not_found', 'There is no such route.');
    });
  });
}
