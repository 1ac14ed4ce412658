import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../config/settings';

const SELF = "'self'";

/** Tells browsers to load nothing from elsewhere. A trial has no TLS, so it insists on none. */
export async function addSecurityHeaders(
  http: FastifyInstance,
  { publicUrl, devOrigin }: Settings,
): Promise<void> {
  await http.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        // React Native for Web writes its style sheets at run time.
        styleSrc: [SELF, "'unsafe-inline'"],
        // A picked photo is read, shown and uploaded from such addresses.
        imgSrc: [SELF, 'data:', 'blob:'],
        mediaSrc: [SELF, 'data:', 'blob:'],
        // Older Safari doesn't count the page's own socket as 'self'.
        connectSrc: [
          SELF,
          'data:',
          'blob:',
          ...(publicUrl ? [publicUrl.replace('http', 'ws')] : ['ws:']),
        ],
        frameAncestors: devOrigin ? [SELF, devOrigin] : [SELF],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: [SELF],
      },
    },
    strictTransportSecurity: publicUrl ? { includeSubDomains: false } : false,
    crossOriginOpenerPolicy: Boolean(publicUrl),
    originAgentCluster: Boolean(publicUrl),
    crossOriginResourcePolicy: { policy: devOrigin ? 'cross-origin' : 'same-origin' },
    xFrameOptions: !devOrigin,
  });
  if (devOrigin) {
    await http.register(cors, {
      origin: devOrigin,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: ['retry-after'],
    });
  }
}
