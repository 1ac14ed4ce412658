import { HOUR, type CheckedInput } from '@voicematch/protocol';
import { randomUUID } from 'node:crypto';
import type { Db } from '../../db/tables';
import { sanctionNotice } from '../../members/access';
import {
  changeAccount,
  createAccount,
  readAccount,
  updateAccount,
  type User,
} from '../../members/accounts';
import { accountChanged } from '../../members/outboundEvents';
import { issueToken, revokeTokens, sessionEnded } from '../../members/sessions';
import { statusAt } from '../../members/standing';
import { findUser, foldUsername, isHeld } from '../../members/usernames';
import { Refusal } from '../../utils/refusal';
import type { Feature } from '../registry';
import { linkSuccessor } from '../safety/deletedAccounts';
import { networkOf, throttleGuesses } from './guesses';
import { hashPassword, passwordMatches, refuseWeakPassword } from './passwords';
import { hashOfCode, newRecoveryCode, recover } from './recovery';

type Credentials = CheckedInput<'POST /auth/session'>['body'];

const wrongPassword = (): Refusal =>
  new Refusal('unauthorized', "That password isn't right for this username.", {
    field: 'password',
  });

/** Refuses if the password has changed since `user` was read, as it can during the slow check. */
async function setSecrets(
  db: Db,
  user: User,
  secrets: Partial<Pick<User, 'passwordHash' | 'recoveryHash' | 'spentRecoveryHash'>>,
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
  const knowsPassword = (
    ip: string,
    { passwordHash }: User,
    passwords: string[],
  ): Promise<boolean> =>
    guess(ip, `password ${passwordHash}`, async () => {
      for (const password of passwords)
        if (await passwordMatches(password, passwordHash)) return true;
      return false;
    });

  /** Undefined if another request has just taken the name. */
  async function createUser(
    ip: string,
    { username, password, existingOnly }: Credentials,
  ): Promise<User | undefined> {
    if (await isHeld(db, username, clock.now())) {
      throw new Refusal('name_unavailable', undefined, { field: 'username' });
    }
    if (existingOnly) {
      // Counted as a wrong guess, or this would be a free way to list the usernames.
      await guess(ip, `name ${username}`, async () => false);
      throw new Refusal('unauthorized', 'No account has this username. Check the spelling.', {
        field: 'username',
      });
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

  async function identify(ip: string, credentials: Credentials): Promise<User> {
    const user = await findUser(db, credentials.username);
    if (!user) return (await createUser(ip, credentials)) ?? identify(ip, credentials);
    if (await knowsPassword(ip, user, [credentials.password])) return user;
    throw wrongPassword();
  }

  /** The signed-in account, if one of `passwords` is its own. */
  async function confirm(
    ip: string,
    userId: string,
    passwords: string[],
    field: string,
  ): Promise<User> {
    const user = await readAccount(db, userId);
    if (await knowsPassword(ip, user, passwords)) return user;
    throw new Refusal('wrong_password', undefined, { field });
  }

  route('POST /auth/session', async ({ ip, body }) => {
    const { id, passwordHash } = await identify(ip, {
      ...body,
      username: foldUsername(body.username),
    });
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
    // If the new password is already the account's, this repeats a change whose reply was lost.
    const user = await confirm(ip, userId, [body.current, body.password], 'current');
    refuseWeakPassword(body.password, user.username ?? '');
    const passwordHash = await hashPassword(body.password);
    const others = await changeAccount(db, userId, async (db) => {
      // Whoever knew the old password could have made the recovery code.
      await setSecrets(
        db,
        user,
        { passwordHash, recoveryHash: null, spentRecoveryHash: null },
        'current',
      );
      return revokeTokens({ db, clock }, userId, 'password_changed', deviceId);
    });
    emit([...others.map((otherId) => sessionEnded(userId, otherId)), accountChanged(userId)]);
  });

  route('POST /me/recovery-code', async ({ ip, caller: { userId }, body }) => {
    const user = await confirm(ip, userId, [body.password], 'password');
    const code = newRecoveryCode();
    await setSecrets(db, user, { recoveryHash: hashOfCode(code) }, 'password');
    emit([accountChanged(userId)]);
    return { code };
  });

  route('POST /auth/recovery', ({ ip, body }) =>
    recover(context, body, (target, isRight) => guess(ip, target, isRight)),
  );
};
