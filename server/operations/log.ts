import type { FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type Logger } from 'pino';

/**
 * An error without the data that caused it. Databases and parsers keep that in further fields, and
 * quote it in their messages.
 */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, table, constraint } = error as Error & Record<string, unknown>;
  return {
    type: error.constructor.name,
    message: error.message.split(/["\n]|Received /)[0],
    code,
    table,
    constraint,
    stack: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).*/gm),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

/** The route's pattern only: real addresses name members and avatars. */
const describeRequest = ({ method, routeOptions }: FastifyRequest): object => ({
  method,
  route: routeOptions?.url,
});

/** One JSON object a line, on standard output unless told otherwise. */
export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: describeError, req: describeRequest },
    },
    destination,
  );
}
