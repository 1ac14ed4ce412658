import { HOUR } from '@voicematch/protocol';
import { hash, randomInt, randomUUID } from 'node:crypto';
import type { Db } from '../../db/tables';
import { sanctionNotice } from '../../members/access';
import {
  changeAccount,
  createAccount,
  readAccount,
  updateAccount,
  type User,
} from '../../members/accounts';
import { issueToken, revokeTokens, sessionEnded } from '../../members/sessions';
import { statusAt } from '../../members/standing';
import { findUser, foldUsername, isHeld } from '../../members/usernames';
import { Refusal } from '../../utils/refusal';
import type { Feature } from '../registry';
import { linkSuccessor } from '../safety/deletedAccounts';
import { networkOf, throttleGuesses } from './guesses';
import { hashPassword, passwordMatches, refuseWeakPassword } from './passwords';

/** Without the letters and digits that look alike. */
const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTVWXYZ23456789';

function newRecoveryCode(): string {
  const letter = (): string => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length));
  return Array.from({ length: 5 }, () => Array.from({ length: 4 }, letter).join('')).join('-');
}

const hashOfCode = (typed: string): string =>
  hash(
    'sha256',
    typed
      .normalize('NFKC')
      .toUpperCase()
      .replace(/[^A-Z\d]/g, ''),
  );

const wrongPassword = (): Refusal =>
  new Refusal('unauthorized', "That password isn't right for this username.", {
    field: 'password',
  });

/** Refuses if the password has changed since `user` was read, as it can during the slow check. */
async function setSecrets(
  db: Db,
  user: User,
  secrets: Partial<Pick<User, 'passwordHash' | 'recoveryHash'>>,
  field: string,
): Promise<void> {
  const saved = await updateAccount(db, user.id, secrets, { passwordHash: user.passwordHash });
  if (!saved) throw new Refusal('wrong_password', undefined, { field });
}

/** Signing in, and everything else that takes a password or a recovery code. */
export const credentialsFeature: Feature = ({ route }, context) => {
  const { db, clock, settings, emit } = context;
  const guess = throttleGuesses(context);
  const signups = context.rateLimit({
    name: 'signups',
    max: settings.signupsPerHour,
    perMs: HOUR,
    message: 'Too many new accounts have come from your network. Please try again in an hour.',
  });

  // Counting by the hash gives a new password fresh tries, so that a recovery ends a lock-out.
  const knowsPassword = (ip: string, { passwordHash }: User, password: string): Promise<boolean> =>
    guess(ip, `password ${passwordHash}`, () => passwordMatches(password, passwordHash));

  /** Undefined if another request has just taken the name. */
  async function createUser(
    ip: string,
    username: string,
    password: string,
  ): Promise<User | undefined> {
    if (await isHeld(db, username, clock.now())) {
      throw new Refusal('name_unavailable', undefined, { field: 'username' });
    }
    refuseWeakPassword(password, username);
    await signups.take(networkOf(ip));
    const passwordHash = await hashPassword(password);
    const user = await createAccount(db, {
      id: randomUUID(),
      username,
      passwordHash,
      createdAt: clock.now(),
    });
    if (user) await linkSuccessor(db, username, user.id);
    return user;
  }

  async function identify(ip: string, username: string, password: string): Promise<User> {
    const user = await findUser(db, username);
    if (!user)
      return (await createUser(ip, username, password)) ?? identify(ip, username, password);
    if (await knowsPassword(ip, user, password)) return user;
    throw wrongPassword();
  }

  /** The signed-in account, if `password` is its own. */
  async function confirm(
    ip: string,
    userId: string,
    password: string,
    field: string,
  ): Promise<User> {
    const user = await readAccount(db, userId);
    if (await knowsPassword(ip, user, password)) return user;
    throw new Refusal('wrong_password', undefined, { field });
  }

  route('POST /auth/session', async ({ ip, body }) => {
    const { id, passwordHash } = await identify(ip, foldUsername(body.username), body.password);
    // Read again under the lock: a ban or a new password may have come during the slow check.
    const { user, token } = await changeAccount(db, id, async (db) => {
      const row = await readAccount(db, id);
      if (row.passwordHash !== passwordHash) throw wrongPassword();
      const status = statusAt(row, clock.now());
      return {
        user: { ...row, status },
        token: await issueToken({ db, clock }, id, status !== 'active'),
      };
    });
    if (user.status === 'suspended' || user.status === 'banned') {
      throw new Refusal(user.status, undefined, { notice: sanctionNotice(context, user), token });
    }
    return { token, user };
  });

  route('PUT /me/password', async ({ ip, caller: { userId, deviceId }, body }) => {
    const user = await confirm(ip, userId, body.current, 'current');
    refuseWeakPassword(body.password, user.username ?? '');
    const passwordHash = await hashPassword(body.password);
    const others = await changeAccount(db, userId, async (db) => {
      // Whoever knew the old password could have made the recovery code.
      await setSecrets(db, user, { passwordHash, recoveryHash: null }, 'current');
      return revokeTokens(db, userId, deviceId);
    });
    emit(others.map((otherId) => sessionEnded(userId, otherId)));
  });

  route('POST /me/recovery-code', async ({ ip, caller: { userId }, body }) => {
    const user = await confirm(ip, userId, body.password, 'password');
    const code = newRecoveryCode();
    await setSecrets(db, user, { recoveryHash: hashOfCode(code) }, 'password');
    return { code };
  });

  route('POST /auth/recovery', async ({ ip, body }) => {
    const username = foldUsername(body.username);
    const recoveryHash = hashOfCode(body.code);
    const wrong = new Refusal(
      'wrong_password',
      "That code doesn't fit this username, or was already used.",
      { field: 'code' },
    );
    const user = await findUser(db, username);
    const right = await guess(
      ip,
      `code ${username}`,
      async () => user?.recoveryHash === recoveryHash,
    );
    if (!user || !right) throw wrong;
    refuseWeakPassword(body.password, username);
    const passwordHash = await hashPassword(body.password);
    await db.transaction().execute(async (db) => {
      const secrets = { passwordHash, recoveryHash: null };
      if (!(await updateAccount(db, user.id, secrets, { recoveryHash }))) throw wrong;
      await revokeTokens(db, user.id);
    });
    emit([sessionEnded(user.id)]);
  });
};
