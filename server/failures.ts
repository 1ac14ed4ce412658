import type { ErrorBody } from '@voicematch/protocol';
import type { Logger } from 'pino';
import type { z } from 'zod';
import { Refusal } from './refusal';

/** The input, tidied; or a refusal that names its first fault. */
export function checked<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const issue = result.error.issues[0];
  const field = issue?.path.join('.') || undefined;
  // Our own messages are sentences that name their field. The library's don't name it.
  const unnamed = field && !issue?.message.endsWith('.');
  throw new Refusal('invalid', unnamed ? `${field}: ${issue?.message}` : issue?.message, { field });
}

/** What to tell a caller about anything thrown. A fault of ours is logged, and never described. */
export function explain(error: unknown, log: Pick<Logger, 'error'>): ErrorBody {
  if (error instanceof Refusal) return error.body;
  log.error({ err: error }, 'request failed');
  return new Refusal('internal').body;
}
