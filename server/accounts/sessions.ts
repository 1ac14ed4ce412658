import { DAY, HOUR, type Role, type Status } from '@voicematch/protocol';
import { hash, randomBytes } from 'node:crypto';
import type { Context } from '../context';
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
  termsVersion: string | null;
  timeZone: string;
}

type Needs = Pick<Context, 'db' | 'clock'>;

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
    .select(['sanctionReason', 'termsVersion', 'timeZone'])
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

/** Closes the sockets of a member's revoked tokens: those of the given devices, or all. */
export function closeSockets(
  context: Pick<Context, 'post'>,
  userId: string,
  deviceIds?: string[],
): void {
  context.post(
    (deviceIds ?? [undefined]).map((deviceId) => ({
      to: { userId, deviceId },
      event: 'session.ended',
      payload: { cause: 'revoked' },
    })),
  );
}
