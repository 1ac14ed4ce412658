import { REMATCH_MS } from '@voicematch/protocol';
import { statusAt } from '../accounts/standing';
import { isPremium } from '../billing/entitlement';
import { inChunks } from '../db/chunks';
import type { Db, Tables } from '../db/tables';
import { toCard } from '../profiles/cards';
import type { Facts } from './model';

export interface FactsQuery {
  userIds: string[];
  /** The ids of the tickets that these members are about to start. */
  ticketIds: string[];
  termsVersion: string;
  now: number;
}

type Known = Map<string, Facts>;

/** The facts of an account that is gone, or never was. */
export function blankFacts(id: string): Facts {
  return {
    card: { id, nickname: '', avatarUrl: null, type: null, bio: '' },
    gender: null,
    barred: 'unauthorized',
    termsCurrent: false,
    premium: false,
    timeZone: 'UTC',
    quota: null,
    blocked: new Set(),
    met: new Map(),
    rings: [],
    usedTicketIds: new Set(),
  };
}

const BARS = {
  active: null,
  suspended: 'suspended',
  banned: 'banned',
  deleted: 'unauthorized',
} as const;

async function readAccounts(
  db: Db,
  known: Known,
  { userIds, termsVersion, now }: FactsQuery,
): Promise<void> {
  const rows = await db
    .selectFrom('users')
    .leftJoin('profiles', 'profiles.userId', 'users.id')
    .leftJoin('entitlements', 'entitlements.userId', 'users.id')
    .leftJoin('genderSearches', 'genderSearches.userId', 'users.id')
    .select(['users.id', 'status', 'suspendedUntil', 'termsVersion', 'users.timeZone'])
    .select(['nickname', 'avatarId', 'type', 'bio', 'gender', 'premium', 'expiresAt'])
    .select(['count', 'resetsAt', 'genderSearches.timeZone as quotaZone'])
    .where('users.id', 'in', userIds)
    .execute();
  for (const row of rows) {
    const { id, count, resetsAt, quotaZone } = row;
    Object.assign(known.get(id) as Facts, {
      card: toCard({ ...row, userId: id, nickname: row.nickname ?? '', bio: row.bio ?? '' }),
      gender: row.gender,
      barred: BARS[statusAt(row, now)],
      termsCurrent: row.termsVersion === termsVersion,
      premium: isPremium(row, now),
      timeZone: row.timeZone,
      quota: count && resetsAt && quotaZone ? { count, resetsAt, timeZone: quotaZone } : null,
    } satisfies Partial<Facts>);
  }
}

async function readBlocks(db: Db, known: Known, { userIds }: FactsQuery): Promise<void> {
  const rows = await db
    .selectFrom('blocks')
    .select(['blockerId', 'blockedId'])
    .where((is) => is.or([is('blockerId', 'in', userIds), is('blockedId', 'in', userIds)]))
    .execute();
  for (const { blockerId, blockedId } of rows) {
    known.get(blockerId)?.blocked.add(blockedId);
    known.get(blockedId)?.blocked.add(blockerId);
  }
}

/** Adds a proposal of the last day to the facts of whichever of its members are being read. */
export function noteProposal(
  factsOf: (userId: string) => Facts | undefined,
  row: Pick<Tables['proposals'], 'userA' | 'userB' | 'ringId' | 'state' | 'createdAt'>,
): void {
  const { userA, userB, ringId, state, createdAt } = row;
  if (ringId) {
    const ring = { id: ringId, toId: userB, at: createdAt, answered: state === 'accepted' };
    factsOf(userA)?.rings.push(ring);
  } else {
    factsOf(userA)?.met.set(userB, createdAt + REMATCH_MS);
    factsOf(userB)?.met.set(userA, createdAt + REMATCH_MS);
  }
}

async function readProposals(db: Db, known: Known, { userIds, now }: FactsQuery): Promise<void> {
  const recent = db
    .selectFrom('proposals')
    .select(['userA', 'userB', 'ringId', 'state', 'createdAt'])
    .where('createdAt', '>', now - REMATCH_MS);
  const rows = await recent
    .where('userA', 'in', userIds)
    .union(recent.where('userB', 'in', userIds))
    .orderBy('createdAt')
    .execute();
  for (const row of rows) noteProposal((id) => known.get(id), row);
}

async function readUsedIds(
  db: Db,
  known: Known,
  { userIds, ticketIds }: FactsQuery,
): Promise<void> {
  if (ticketIds.length === 0) return;
  const rows = await db
    .selectFrom('tickets')
    .select(['userId', 'id'])
    .where('userId', 'in', userIds)
    .where('id', 'in', ticketIds)
    .execute();
  for (const { userId, id } of rows) known.get(userId)?.usedTicketIds.add(id);
}

/** Reads a whole batch's members in four queries. */
export async function readFacts(db: Db, query: FactsQuery): Promise<Known> {
  const all: Known = new Map();
  for (const userIds of inChunks(query.userIds)) {
    const known: Known = new Map(userIds.map((id) => [id, blankFacts(id)]));
    for (const read of [readAccounts, readBlocks, readProposals, readUsedIds]) {
      await read(db, known, { ...query, userIds });
    }
    for (const [id, facts] of known) all.set(id, facts);
  }
  return all;
}
