import type { Gender, Role, TypeCode } from '@voicematch/protocol';
import { randomUUID } from 'node:crypto';
import { pino } from 'pino';
import { readSettings } from '../config/settings';
import { openStorage } from '../db/storage';
import type { Context } from '../features/context';
import { pairOf } from '../features/friends/pair';
import { publishLegal } from '../features/legal/publish';
import { issueToken } from '../members/sessions';
import { systemClock } from '../utils/clock';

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

export type Seeding = Pick<Context, 'db' | 'clock' | 'legal'>;

/** Opens the database that these settings name, for seeding it from outside any server. */
export async function openSeeding(env: Record<string, string | undefined>): Promise<Seeding> {
  const settings = readSettings(env);
  const { db } = await openStorage(settings.database, pino({ level: 'silent' }));
  return {
    db,
    clock: systemClock,
    legal: await publishLegal({ db, clock: systemClock, settings }),
  };
}

/** Writes a registered member straight to the tables. They have a token and no password. */
export async function seedMember(context: Seeding, traits: Traits = {}): Promise<Seeded> {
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

export async function seedFriendship({ db, clock }: Seeding, a: string, b: string): Promise<void> {
  await db
    .insertInto('friendships')
    .values({ ...pairOf(a, b), since: clock.now() })
    .execute();
}
