import { REMATCH_MS } from '@voicematch/protocol';
import { sql } from 'kysely';
import { cachedQuery } from '../db/cachedQuery';
import { inChunks } from '../db/chunks';
import type { Db } from '../db/tables';
import { toCard } from '../members/cards';
import { isPremium } from '../members/premium';
import { statusAt } from '../members/standing';
import { History } from './steps/history';
import type { MemberSnapshot } from './steps/model';
import type { Reads } from './steps/reads';

export interface SnapshotQuery extends Reads {
  termsVersion: string;
  withFriends: boolean;
  now: number;
}

type Members = { userIds: string[] };
type Snapshots = Map<string, MemberSnapshot>;

/** The snapshot of an account that is gone, or never was. */
export function blankSnapshot(id: string): MemberSnapshot {
  return {
    card: { id, nickname: '', avatarUrl: null, type: null, bio: '' },
    gender: null,
    barred: 'unauthorized',
    termsCurrent: false,
    premium: false,
    timeZone: 'UTC',
    quota: null,
    blocked: new Set(),
    friends: new Set(),
    history: null,
    namedTickets: new Map(),
  };
}

const BARRED_BY_STATUS = {
  active: null,
  suspended: 'suspended',
  banned: 'banned',
  deleted: 'unauthorized',
} as const;

const selectAccounts = cachedQuery((db, { userIds }: Members) =>
  db
    .selectFrom('users')
    .leftJoin('profiles', 'profiles.userId', 'users.id')
    .leftJoin('entitlements', 'entitlements.userId', 'users.id')
    .leftJoin('genderSearches', 'genderSearches.userId', 'users.id')
    .select([
      'users.id',
      'status',
      'suspendedUntil',
      'termsVersion',
      'users.timeZone',
      'underReview',
    ])
    .select(['nickname', 'avatarId', 'type', 'bio', 'gender', 'premium', 'expiresAt'])
    .select(['count', 'resetsAt', 'genderSearches.timeZone as quotaZone'])
    .where('users.id', 'in', userIds),
);

async function readAccounts(
  db: Db,
  snapshots: Snapshots,
  { userIds, termsVersion, now }: SnapshotQuery,
): Promise<void> {
  const rows = await selectAccounts(db, { userIds });
  for (const row of rows) {
    const { id, count, resetsAt, quotaZone } = row;
    Object.assign(snapshots.get(id) as MemberSnapshot, {
      card: toCard({ ...row, userId: id, nickname: row.nickname ?? '', bio: row.bio ?? '' }),
      gender: row.gender,
      barred: BARRED_BY_STATUS[statusAt(row, now)] ?? (row.underReview ? 'under_review' : null),
      termsCurrent: row.termsVersion === termsVersion,
      premium: isPremium(row, now),
      timeZone: row.timeZone,
      quota: count && resetsAt && quotaZone ? { count, resetsAt, timeZone: quotaZone } : null,
    } satisfies Partial<MemberSnapshot>);
  }
}

const selectBlocks = cachedQuery((db, { userIds }: Members) =>
  db
    .selectFrom('blocks')
    .select(['blockerId', 'blockedId'])
    .where((is) => is.or([is('blockerId', 'in', userIds), is('blockedId', 'in', userIds)])),
);

async function readBlocks(db: Db, snapshots: Snapshots, { userIds }: SnapshotQuery): Promise<void> {
  const rows = await selectBlocks(db, { userIds });
  for (const { blockerId, blockedId } of rows) {
    snapshots.get(blockerId)?.blocked.add(blockedId);
    snapshots.get(blockedId)?.blocked.add(blockerId);
  }
}

async function readFriends(
  db: Db,
  snapshots: Snapshots,
  { userIds, withFriends }: SnapshotQuery,
): Promise<void> {
  if (!withFriends) return;
  const rows = await db
    .selectFrom('friendships')
    .select(['userLow', 'userHigh'])
    .where((is) => is.or([is('userLow', 'in', userIds), is('userHigh', 'in', userIds)]))
    .execute();
  for (const { userLow, userHigh } of rows) {
    snapshots.get(userLow)?.friends.add(userHigh);
    snapshots.get(userHigh)?.friends.add(userLow);
  }
}

const selectProposals = cachedQuery((db, { userIds, since }: Members & { since: number }) => {
  const recent = db
    .selectFrom('proposals')
    .select(['userA', 'userB', 'ringId', 'crossedRingId', 'state', 'createdAt'])
    .where('createdAt', '>', since);
  return recent
    .where('userA', 'in', userIds)
    .union(recent.where('userB', 'in', userIds))
    .orderBy('createdAt');
});

async function readHistories(
  db: Db,
  snapshots: Snapshots,
  { historyIds, now }: SnapshotQuery,
): Promise<void> {
  const userIds = historyIds.filter((id) => snapshots.has(id));
  if (userIds.length === 0) return;
  const rows = await selectProposals(db, { userIds, since: now - REMATCH_MS });
  for (const id of userIds) (snapshots.get(id) as MemberSnapshot).history = new History();
  for (const row of rows) {
    for (const id of [row.userA, row.userB]) snapshots.get(id)?.history?.addProposal(id, row);
  }
}

/** By pairs: SQLite would try each of a list of ids on each of a list of members. */
const selectTickets = cachedQuery((db, { userIds, ids }: Members & { ids: string[] }) => {
  const pairs = userIds.map((userId, index) => sql`(${userId}, ${ids[index]})`);
  return db
    .with(
      'named(userId, id)',
      () => sql<{ userId: string; id: string }>`(values ${sql.join(pairs)})`,
    )
    .selectFrom('named')
    .innerJoin('tickets', (join) =>
      join.onRef('tickets.userId', '=', 'named.userId').onRef('tickets.id', '=', 'named.id'),
    )
    .select(['tickets.userId', 'tickets.id', 'ending']);
});

async function readNamedTickets(db: Db, snapshots: Snapshots, query: SnapshotQuery): Promise<void> {
  const tickets = query.tickets.filter(({ userId }) => snapshots.has(userId));
  if (tickets.length === 0) return;
  const rows = await selectTickets(db, {
    userIds: tickets.map(({ userId }) => userId),
    ids: tickets.map(({ id }) => id),
  });
  for (const { userId, id, ending } of rows) snapshots.get(userId)?.namedTickets.set(id, ending);
}

/** Reads a whole batch's members in five queries at most. */
export async function readSnapshots(db: Db, query: SnapshotQuery): Promise<Snapshots> {
  const all: Snapshots = new Map();
  for (const userIds of inChunks(query.userIds)) {
    const snapshots: Snapshots = new Map(userIds.map((id) => [id, blankSnapshot(id)]));
    for (const read of [readAccounts, readBlocks, readFriends, readHistories, readNamedTickets]) {
      await read(db, snapshots, { ...query, userIds });
    }
    for (const [id, snapshot] of snapshots) all.set(id, snapshot);
  }
  return all;
}
