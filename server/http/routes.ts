import {
  routes,
  type CheckedInput,
  type Route,
  type RouteReply,
  type RouteSpec,
  type Routes,
} from '@voicematch/protocol';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Caller } from '../members/sessions';
import { UploadMemory } from './uploadMemory';
import { createUploadTurns } from './uploadTurns';

type RouteRequest<R extends Route> = CheckedInput<R> & {
  /** The client's address. */
  ip: string;
  caller: Routes[R] extends { access: 'public' } ? undefined : Caller;
};

type RouteResult<R extends Route> = Promise<
  RouteReply<R> extends undefined ? unknown : RouteReply<R>
>;

/** Serves a route that the protocol declares, with its access rule and its schemas. */
export type AddRoute = <R extends Route>(
  route: R,
  handle: (request: RouteRequest<R>) => RouteResult<R>,
  /** Runs before the body is read, so that a refusal costs no memory. */
  beforeBody?: (caller: Caller) => Promise<void>,
) => void;

export function routeAdder(http: FastifyInstance): AddRoute {
  const takeUploadTurn = createUploadTurns();
  const uploads = new WeakMap<FastifyRequest, UploadMemory>();
  return (route, handle, beforeBody) => {
    const [method = '', url = ''] = route.split(' ');
    const { summary, access, params, query, body, file, reply }: RouteSpec = routes[route];
    http.route({
      method,
      url,
      config: { access, tooLarge: file?.tooLarge },
      bodyLimit: file?.maxBytes,
      onRequest: beforeBody && (({ caller }) => beforeBody(caller)),
      preParsing:
        file &&
        ((request, response) => {
          uploads.set(request, new UploadMemory(request.raw, file.maxBytes));
          return takeUploadTurn(response.raw);
        }),
      schema: {
        summary,
        ...(params && { params }),
        ...(query && { querystring: query }),
        ...(body && { body }),
        ...(file && { consumes: file.types }),
        ...(reply && { response: { 200: reply } }),
      },
      async handler(request, response) {
        try {
          const result = await handle(request as unknown as Parameters<typeof handle>[0]);
          return reply ? result : response.code(204).send();
        } finally {
          uploads.get(request)?.free(request.body as Uint8Array);
        }
      },
    });
  };
}
