import type { Gender, Role, TypeCode } from '@voicematch/protocol';
import { randomUUID } from 'node:crypto';
import { issueToken } from '../accounts/sessions';
import type { Context } from '../context';
import { pairOf } from '../friends/pair';

export interface Traits {
  nickname?: string;
  gender?: Gender;
  /** Null for a member who hasn't taken the quiz. */
  type?: TypeCode | null;
  bio?: string;
  role?: Role;
  timeZone?: string;
  premium?: boolean;
}

export interface Seeded {
  id: string;
  token: string;
  username: string;
  nickname: string;
}

type Needs = Pick<Context, 'db' | 'clock' | 'legal'>;

/** Writes a registered member straight to the tables. They have a token and no password. */
export async function seedMember(context: Needs, traits: Traits = {}): Promise<Seeded> {
  const { nickname = 'Robin', gender = 'other', type = 'INFP', bio = '', role, timeZone } = traits;
  const id = randomUUID();
  const username = `member-${id.slice(-12)}`;
  const now = context.clock.now();
  const { termsVersion } = context.legal;
  return context.db.transaction().execute(async (db) => {
    await db
      .insertInto('users')
      .values({
        id,
        username,
        birthDate: '1991-03-14',
        termsVersion,
        role,
        timeZone,
        createdAt: now,
      })
      .execute();
    await db
      .insertInto('profiles')
      .values({ userId: id, nickname, gender, bio, type, lastSeenAt: now })
      .execute();
    if (traits.premium) {
      await db
        .insertInto('entitlements')
        .values({ userId: id, premium: 1, source: 'test' })
        .execute();
    }
    return { id, username, nickname, token: await issueToken({ ...context, db }, id) };
  });
}

export async function seedFriendship({ db, clock }: Needs, a: string, b: string): Promise<void> {
  await db
    .insertInto('friendships')
    .values({ ...pairOf(a, b), since: clock.now() })
    .execute();
}
