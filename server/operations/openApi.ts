import swagger from '@fastify/swagger';
import { errorBodySchema } from '@voicematch/protocol';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { version } from '../config/installation';

/** Serves `/openapi.json`, which describes every route that is added after it and has a summary. */
export async function describeRoutes(http: FastifyInstance): Promise<void> {
  await http.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Voice Match', version },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform(document) {
      const { schema, route } = document;
      const access = route.config?.access ?? 'member';
      const success = (schema?.response as object | undefined) ?? { 204: z.undefined() };
      return jsonSchemaTransform({
        ...document,
        schema: {
          ...schema,
          hide: !schema?.summary,
          description: `Access: ${access}`,
          security: access === 'public' ? [] : [{ token: [] }],
          response: { ...success, default: errorBodySchema },
        },
      });
    },
  });
  http.get('/openapi.json', { config: { access: 'public' } }, () => http.swagger());
}
