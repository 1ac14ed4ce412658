import { toAsciiDigits, type CheckedInput } from '@voicematch/protocol';
import { hash, randomInt } from 'node:crypto';
import { updateAccount, type User } from '../../members/accounts';
import { revokeTokens, sessionEnded } from '../../members/sessions';
import { findUser, foldUsername } from '../../members/usernames';
import { Refusal } from '../../utils/refusal';
import type { Context } from '../context';
import { hashPassword, passwordMatches, refuseWeakPassword } from './passwords';

/** Without the letters and digits that look alike. */
const ALPHABET = 'ABCDEFGHJKMNPQRSTVWXYZ23456789';

export function newRecoveryCode(): string {
  const letter = (): string => ALPHABET.charAt(randomInt(ALPHABET.length));
  return Array.from({ length: 5 }, () => Array.from({ length: 4 }, letter).join('')).join('-');
}

/** Case, separators and the script of the digits make no difference. */
export function hashOfCode(typed: string): string {
  const code = toAsciiDigits(typed.normalize('NFKC')).toUpperCase();
  return hash('sha256', code.replace(/[^A-Z\d]/g, ''));
}

const wrongCode = (): Refusal =>
  new Refusal('wrong_password', "That code doesn't fit this username, or was already used.", {
    field: 'code',
  });

/**
 * Spends a code on a new password, and signs out every device. Sending the same code and password
 * again succeeds and changes nothing, since the first reply may have been lost.
 */
export async function recover(
  { db, clock, emit }: Context,
  { code, password, ...typed }: CheckedInput<'POST /auth/recovery'>['body'],
  guess: (target: string, isRight: () => Promise<boolean>) => Promise<boolean>,
): Promise<void> {
  const username = foldUsername(typed.username);
  const recoveryHash = hashOfCode(code);
  const isRepeat = async (user: User | undefined): Promise<boolean> =>
    user?.spentRecoveryHash === recoveryHash && passwordMatches(password, user.passwordHash);

  const user = await findUser(db, username);
  const unspent = user?.recoveryHash === recoveryHash;
  if (!(await guess(`code ${username}`, async () => unspent || isRepeat(user)))) throw wrongCode();
  if (!unspent) return;

  refuseWeakPassword(password, username);
  const secrets = {
    passwordHash: await hashPassword(password),
    recoveryHash: null,
    spentRecoveryHash: recoveryHash,
  };
  const spent = await db.transaction().execute(async (db) => {
    if (!(await updateAccount(db, user.id, secrets, { recoveryHash }))) return false;
    await revokeTokens({ db, clock }, user.id, 'recovered');
    return true;
  });
  if (spent) return emit([sessionEnded(user.id)]);
  // Another request spent the code while this one was hashing.
  if (!(await isRepeat(await findUser(db, username)))) throw wrongCode();
}
