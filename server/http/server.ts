import type { Access } from '@voicematch/protocol';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import type { BaseContext } from '../baseContext';
import { requireAccess } from '../members/access';
import { findCaller, type Caller } from '../members/sessions';
import { checked } from '../utils/errors';
import { readBodies } from './bodies';
import { drainOnClose } from './drain';
import { sendError } from './errors';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
    /** What to say of a body past the route's limit. */
    tooLarge?: string;
  }
  interface FastifyRequest {
    /** Unset on public routes. */
    caller: Caller;
  }
}

const BODY_BYTES = 16 * 1024;

export function createHttp({
  settings,
  log,
}: Pick<BaseContext, 'settings' | 'log'>): FastifyInstance {
  const http = Fastify({
    loggerInstance: log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    // Its 503 is not in our error format, and a request that arrives while stopping can be served.
    return503OnClosing: false,
    bodyLimit: BODY_BYTES,
    requestTimeout: 60_000,
    trustProxy: settings.trustProxy.length > 0 && settings.trustProxy,
    frameworkErrors: sendError,
  });
  http.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => {
    try {
      return { value: checked(schema, input) };
    } catch (refusal) {
      return { error: refusal as Error };
    }
  });
  http.setSerializerCompiler(serializerCompiler);
  http.setErrorHandler(sendError);
  drainOnClose(http);
  if (log.isLevelEnabled('debug')) {
    http.addHook('onResponse', async (req, { statusCode, elapsedTime }) => {
      req.log.debug({ req, status: statusCode, ms: Math.round(elapsedTime) }, 'request');
    });
  }

  readBodies(http);
  return http;
}

/** Checks access before every route, so that one which names no access is for members only. */
export function guardHttp(http: FastifyInstance, context: BaseContext): void {
  http.decorateRequest('caller');
  http.addHook('onRequest', async (request, reply) => {
    const access = request.routeOptions.config.access ?? 'member';
    if (access === 'public' || request.is404) return;
    reply.header('cache-control', 'no-store');
    const token = /^Bearer +(\S+)/i.exec(request.headers.authorization ?? '')?.[1];
    request.caller = requireAccess(
      context,
      token ? await findCaller(context, token) : undefined,
      access,
    );
  });
}
