import { DAY, HOUR, type Role, type Status } from '@voicematch/protocol';
import { hash, randomBytes } from 'node:crypto';
import type { BaseContext } from '../baseContext';
import type { Db } from '../db/tables';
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

export async function findCaller({ db, clock }: Needs, token: string): Promise<Caller | undefined> {
  const now = clock.now();
  const deviceId = deviceIdOf(token);
  const row = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['userId', 'deletionOnly', 'lastUsedAt', 'role', 'status', 'suspendedUntil'])
    .select(['sanctionReason', 'sanctionCase', 'termsVersion', 'timeZone'])
    .where('sessions.id', '=', deviceId)
    .where('lastUsedAt', '>', now - SESSION_IDLE_MS)
    .executeTakeFirst();
  if (!row) return undefined;
  const { lastUsedAt, ...user } = row;
  if (now - lastUsedAt > HOUR) {
    await db.updateTable('sessions').set({ lastUsedAt: now }).where('id', '=', deviceId).execute();
  }
  return { ...user, deviceId, deletionOnly: user.deletionOnly === 1, status: statusAt(user, now) };
}

/** Revokes a member's tokens, but for one device's if given. Resolves to the devices signed out. */
export async function revokeTokens(db: Db, userId: string, keptDeviceId = ''): Promise<string[]> {
  const revoked = await db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', '!=', keptDeviceId)
    .returning('id')
    .execute();
  return revoked.map(({ id }) => id);
}

export async function revokeToken(db: Db, deviceId: string): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', deviceId).execute();
}

export async function revokeIdleTokens({ db, clock }: Needs): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('lastUsedAt', '<=', clock.now() - SESSION_IDLE_MS)
    .execute();
}

/** All that the member's tokens can then do is fetch the notice and delete the account. */
export async function limitTokensToDeletion(db: Db, userId: string): Promise<void> {
  await db.updateTable('sessions').set({ deletionOnly: 1 }).where('userId', '=', userId).execute();
}

/** The event that closes the sockets of a revoked token: one device's, or all of the member's. */
export function sessionEnded(userId: string, deviceId?: string): OutboundEvent {
  return { to: { userId, deviceId }, event: 'session.ended', payload: { cause: 'revoked' } };
}
