import { SECOND } from '@voicematch/protocol';
import { dictionary } from '@zxcvbn-ts/language-common';
import { argon2, randomBytes, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import pLimit from 'p-limit';
import { heavyWork } from '../../utils/heavyWork';
import { Refusal } from '../../utils/refusal';

/** OWASP's cost for Argon2id. Each hash records its own, so this can rise later. */
const COST = { memory: 19_456, passes: 2 };
const COMMON = new Set(dictionary['passwords-common']);

/** Hashes queue here, so that a photo waits behind two of them at most. */
const hashing = pLimit(2);
/** About as many as can be served before a client gives up. */
const MAX_PENDING_HASHES = 500;

function derive(message: string, nonce: Buffer, cost: typeof COST): Promise<Buffer> {
  if (hashing.activeCount + hashing.pendingCount >= MAX_PENDING_HASHES) {
    throw new Refusal('try_again', undefined, { retryAfterMs: 5 * SECOND });
  }
  const parameters = { message, nonce, parallelism: 1, tagLength: 32, ...cost };
  return hashing(() => heavyWork(() => promisify(argon2)('argon2id', parameters)));
}

export function refuseWeakPassword(password: string, username: string): void {
  const plain = password.trim().toLowerCase();
  if (COMMON.has(plain) || plain === username || /^(.?)\1*$/u.test(plain)) {
    throw new Refusal('invalid', 'That password is too easy to guess. Try a few unrelated words.', {
      field: 'password',
    });
  }
}

export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(16);
  const key = await derive(password, salt, COST);
  return [
    'argon2id',
    COST.memory,
    COST.passes,
    salt.toString('base64'),
    key.toString('base64'),
  ].join('$');
}

export async function passwordMatches(password: string, stored: string | null): Promise<boolean> {
  const [, memory, passes, salt, key] = stored?.split('$') ?? [];
  if (!salt || !key) return false;
  const cost = { memory: Number(memory), passes: Number(passes) };
  return timingSafeEqual(
    await derive(password, Buffer.from(salt, 'base64'), cost),
    Buffer.from(key, 'base64'),
  );
}
