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

/** SQLite's and PostgreSQL's words for a full disk, a lock, a shutdown or a lost connection. */
const TRANSIENT_CODE =
  /^(SQLITE_(FULL|IOERR|BUSY)|E(CONN|PIPE|TIMEDOUT|(HOST|NET)UNREACH|NOTFOUND|AI_AGAIN)|08|25006|25P03|40|53|57P)/;
const TRANSIENT_MESSAGE =
  /^(Connection terminated|timeout (exceeded|expired)|Client .* is not queryable)/;

function isTransient(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return (
    TRANSIENT_CODE.test('code' in error ? String(error.code) : '') ||
    TRANSIENT_MESSAGE.test(error.message)
  );
}

/** For a write that a later request repeats anyway, so that reading goes on while the disk is full. */
export function ignoreIfTransient(error: unknown): void {
  if (!isTransient(error)) throw error;
}

/** What to tell a caller about anything thrown. A fault of ours is logged, and never described. */
export function toErrorBody(error: unknown, log: Pick<Logger, 'error'>): ErrorBody {
  if (error instanceof Refusal) return error.body;
  log.error({ err: error }, 'request failed');
  return new Refusal(isTransient(error) ? 'try_again' : 'internal').body;
}
