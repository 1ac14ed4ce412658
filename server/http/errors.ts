import { ERRORS, type ErrorBody } from '@voicematch/protocol';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { toErrorBody } from '../utils/errors';
import { Refusal } from '../utils/refusal';

function bodyFor(error: FastifyError, request: FastifyRequest): ErrorBody {
  if (error instanceof Refusal) return error.body;
  const status = error.statusCode ?? 500;
  if (status === 413) return new Refusal('too_large', request.routeOptions.config.tooLarge).body;
  if (status < 500) return new Refusal('invalid', error.message).body;
  return toErrorBody(error, request.log);
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const body = bodyFor(error, request);
  if (body.retryAfterMs !== undefined) {
    reply.header('retry-after', Math.ceil(body.retryAfterMs / 1000));
  }
  reply.code(ERRORS[body.code][0]).type('application/json').send(body);
}
