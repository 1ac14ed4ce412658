// A card that was replaced or deleted is kept for a week, so that tidying up erases no evidence.
// What someone saw is looked up by when they saw it, which costs a match no write.
import { DAY, REPORTABLE_MS, type Card } from '@voicematch/protocol';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Db, Tables } from '../db/tables';
import { Refusal } from '../utils/refusal';
import { toCard } from './cards';

/** Each change keeps a copy, so this bounds what one member can make the server store. */
export const CARD_CHANGES_PER_DAY = 100;

const COLUMNS = ['userId', 'nickname', 'bio', 'type', 'avatarId'] as const;
export type CardVersion = Pick<Tables['pastCards'], (typeof COLUMNS)[number]>;

export interface Sighting {
  userId: string;
  at: number;
}

function currentVersion(db: Db, userId: string): Promise<CardVersion | undefined> {
  return db.selectFrom('profiles').select(COLUMNS).where('userId', '=', userId).executeTakeFirst();
}

/** A version's photo, also if it has been replaced since. */
export async function photoOf(db: Db, { userId, avatarId }: CardVersion): Promise<Buffer | null> {
  if (!avatarId) return null;
  const row = await db
    .selectFrom('pastCards')
    .select('image')
    .where((is) => is.and({ userId, avatarId }))
    .where('image', 'is not', null)
    .unionAll(db.selectFrom('avatars').select('image').where('id', '=', avatarId))
    .executeTakeFirst();
  return row?.image ?? null;
}

/** Keeps the member's present card, with its photo. Call it before the card is wiped. */
export async function keepCard(db: Db, userId: string, replacedAt: number): Promise<void> {
  const version = await currentVersion(db, userId);
  if (!version) return;
  await db
    .insertInto('pastCards')
    .values({ id: randomUUID(), ...version, replacedAt, image: await photoOf(db, version) })
    .execute();
}

async function requireChangesLeft(db: Db, userId: string, now: number): Promise<void> {
  const oldest = await db
    .selectFrom('pastCards')
    .select('replacedAt')
    .where('userId', '=', userId)
    .where('replacedAt', '>', now - DAY)
    .orderBy('replacedAt', 'desc')
    .limit(1)
    .offset(CARD_CHANGES_PER_DAY - 1)
    .executeTakeFirst();
  if (!oldest) return;
  throw new Refusal('rate_limited', "You've changed your profile too often. Try again tomorrow.", {
    retryAfterMs: oldest.replacedAt + DAY - now,
  });
}

/** Runs a member's own `edit`, and keeps the card that it replaces. Use a transaction. */
export async function editCard<Result>(
  db: Db,
  { userId, at }: Sighting,
  edit: () => Promise<Result>,
): Promise<Result> {
  const before = await currentVersion(db, userId);
  if (!before) return edit();
  const photo = await photoOf(db, before);
  const result = await edit();
  const after = await currentVersion(db, userId);
  if (isDeepStrictEqual(before, after)) return result;
  await requireChangesLeft(db, userId, at);
  // Only the last version that showed a photo holds it, and that one expires last.
  const image = before.avatarId === after?.avatarId ? null : photo;
  await db
    .insertInto('pastCards')
    .values({ id: randomUUID(), ...before, replacedAt: at, image })
    .execute();
  return result;
}

/** These members' cards that were still shown after `since`, oldest first, up to the present ones. */
export async function versionsSince(
  db: Db,
  userIds: string[],
  since: number,
): Promise<(CardVersion & { replacedAt?: number })[]> {
  if (userIds.length === 0) return [];
  // Read first, so that an edit between the two queries hides no version.
  const current = await db
    .selectFrom('profiles')
    .select(COLUMNS)
    .where('userId', 'in', userIds)
    .execute();
  const past = await db
    .selectFrom('pastCards')
    .select([...COLUMNS, 'replacedAt'])
    .where('userId', 'in', userIds)
    .where('replacedAt', '>', since)
    .orderBy('replacedAt')
    .execute();
  return [...past, ...current];
}

/** Adds to each sighting the card that its member showed at that time. */
export async function withCardsAsSeen<Row extends Sighting>(
  db: Db,
  sightings: Row[],
): Promise<(Row & { card: Card })[]> {
  const userIds = sightings.map(({ userId }) => userId);
  const versions = await versionsSince(db, userIds, Math.min(...sightings.map(({ at }) => at)));
  return sightings.flatMap((sighting) => {
    const shown = versions.find(
      ({ userId, replacedAt = Infinity }) => userId === sighting.userId && replacedAt > sighting.at,
    );
    return shown ? { ...sighting, card: toCard(shown) } : [];
  });
}

export async function erasePastCards(db: Db, userId: string): Promise<void> {
  await db.deleteFrom('pastCards').where('userId', '=', userId).execute();
}

/** Resolves to whether there were any. */
export async function expirePastCards(db: Db, now: number): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('pastCards')
    .where('replacedAt', '<=', now - REPORTABLE_MS)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}
