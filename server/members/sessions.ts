import { DAY, HOUR, type Role, type SignOutCause, type Status } from '@voicematch/protocol';
import { sql, type RawBuilder } from 'kysely';
import { hash, randomBytes } from 'node:crypto';
import type { BaseContext } from '../baseContext';
import { cachedQuery } from '../db/cachedQuery';
import { inChunks } from '../db/chunks';
import type { Db } from '../db/tables';
import { ignoreIfTransient } from '../utils/errors';
import { signedOut } from '../utils/refusal';
import type { OutboundEvent } from './outboundEvents';
import { statusAt } from './standing';

export const SESSION_IDLE_MS = 30 * DAY;

/** Who is behind a token. */
export interface Caller {
  userId: string;
  deviceId: string;
  deletionOnly: boolean;
  role: Role;
  status: Status;
  suspendedUntil: number | null;
  sanctionReason: string | null;
  sanctionCase: string | null;
  termsVersion: string | null;
  timeZone: string;
}

type Needs = Pick<BaseContext, 'db' | 'clock'>;

const deviceIdOf = (token: string): string => hash('sha256', token, 'base64url');

export async function issueToken(
  { db, clock }: Needs,
  userId: string,
  deletionOnly = false,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({
      id: deviceIdOf(token),
      userId,
      deletionOnly: Number(deletionOnly),
      lastUsedAt: clock.now(),
    })
    .execute();
  return token;
}

const selectCaller = cachedQuery(
  (db, { deviceId, usedSince }: { deviceId: string; usedSince: number }) =>
    db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select(['userId', 'deletionOnly', 'lastUsedAt', 'role', 'status', 'suspendedUntil'])
      .select(['sanctionReason', 'sanctionCase', 'termsVersion', 'timeZone'])
      .where('sessions.id', '=', deviceId)
      .where('lastUsedAt', '>', usedSince),
);

/** Refuses a token that doesn't work, and says why. */
export async function findCaller({ db, clock }: Needs, token: string): Promise<Caller> {
  const now = clock.now();
  const deviceId = deviceIdOf(token);
  const [row] = await selectCaller(db, { deviceId, usedSince: now - SESSION_IDLE_MS });
  if (!row) {
    const revoked = await db
      .selectFrom('revokedTokens')
      .select('cause')
      .where('id', '=', deviceId)
      .executeTakeFirst();
    throw signedOut(revoked?.cause ?? 'expired');
  }
  const { lastUsedAt, ...user } = row;
  if (now - lastUsedAt > HOUR) {
    const touch = db.updateTable('sessions').set({ lastUsedAt: now }).where('id', '=', deviceId);
    await touch.execute().catch(ignoreIfTransient);
  }
  return { ...user, deviceId, deletionOnly: user.deletionOnly === 1, status: statusAt(user, now) };
}

async function revoke(
  { db, clock }: Needs,
  which: RawBuilder<boolean>,
  cause: SignOutCause,
): Promise<string[]> {
  const revoked = await db.deleteFrom('sessions').where(which).returning('id').execute();
  const rows = revoked.map(({ id }) => ({ id, cause, revokedAt: clock.now() }));
  for (const chunk of inChunks(rows)) await db.insertInto('revokedTokens').values(chunk).execute();
  return revoked.map(({ id }) => id);
}

/** Revokes a member's tokens, but for one device's if given. Resolves to the devices signed out. */
export function revokeTokens(
  needs: Needs,
  userId: string,
  cause: SignOutCause,
  keptDeviceId = '',
): Promise<string[]> {
  return revoke(needs, sql`"userId" = ${userId} and id != ${keptDeviceId}`, cause);
}

export async function signOutDevice({ db, clock }: Needs, deviceId: string): Promise<void> {
  await db
    .transaction()
    .execute((db) => revoke({ db, clock }, sql`id = ${deviceId}`, 'signed_out'));
}

/** A revoked token is forgotten when it would have expired anyway. */
export async function forgetIdleTokens({ db, clock }: Needs): Promise<void> {
  const idleSince = clock.now() - SESSION_IDLE_MS;
  await db.deleteFrom('sessions').where('lastUsedAt', '<=', idleSince).execute();
  await db.deleteFrom('revokedTokens').where('revokedAt', '<=', idleSince).execute();
}

/** All that the member's tokens can then do is fetch the notice and delete the account. */
export async function limitTokensToDeletion(db: Db, userId: string): Promise<void> {
  await db.updateTable('sessions').set({ deletionOnly: 1 }).where('userId', '=', userId).execute();
}

/** The event that closes the sockets of a revoked token: one device's, or all of the member's. */
export function sessionEnded(userId: string, deviceId?: string): OutboundEvent {
  return { to: { userId, deviceId }, event: 'session.ended', payload: { cause: 'revoked' } };
}
