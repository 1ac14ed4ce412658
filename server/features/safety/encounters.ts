import {
  REPORTABLE_MS,
  type Acquaintance,
  type Encounter,
  type Message,
  type Page,
} from '@voicematch/protocol';
import { sql, type AliasedRawBuilder, type RawBuilder } from 'kysely';
import { readPage } from '../../db/paging';
import type { Db } from '../../db/tables';
import { withCardsAsSeen, type Sighting } from '../../members/cardHistory';
import { Refusal } from '../../utils/refusal';
import type { Context } from '../context';
import { deliveredMessages } from '../friends/newestMessages';
import { conversationOf, isPair } from '../friends/pair';

type Met = Sighting & Pick<Encounter, 'id' | 'kind'>;

/** Everyone whom a member met in the last week, as a table named `met`. No block filters it. */
function metBy(viewerId: string, now: number): AliasedRawBuilder<Met, 'met'> {
  const since = now - REPORTABLE_MS;
  const proposals = (own: string, other: string): RawBuilder<unknown> => sql`
    select id, ${sql.ref(other)} as "userId", "createdAt" as at,
      case when state = 'accepted' then 'call' when origin = 'match' then 'preview' else 'ring' end
        as kind
    from proposals where ${sql.ref(own)} = ${viewerId} and "createdAt" > ${since}`;
  return sql<Met>`(
    ${proposals('userA', 'userB')} union all ${proposals('userB', 'userA')} union all
    select id, "otherId", at, kind from encounters where "viewerId" = ${viewerId} and at > ${since}
  )`.as('met');
}

/** Adds the card as it was seen, and the little that the viewer may know of the member now. */
async function describe<Row extends Sighting>(
  db: Db,
  viewerId: string,
  sightings: Row[],
): Promise<(Row & Acquaintance)[]> {
  if (sightings.length === 0) return [];
  const users = await db
    .selectFrom('users')
    .leftJoin('blocks', (join) => join.onRef('blockedId', '=', 'id').on('blockerId', '=', viewerId))
    .select(['id', 'status', 'blockerId'])
    .where(
      'id',
      'in',
      sightings.map(({ userId }) => userId),
    )
    .execute();
  return (await withCardsAsSeen(db, sightings)).map((seen) => {
    const user = users.find(({ id }) => id === seen.userId);
    return { ...seen, blocked: Boolean(user?.blockerId), deleted: user?.status === 'deleted' };
  });
}

export async function listEncounters(
  { db, clock }: Context,
  viewerId: string,
  cursor: string | undefined,
): Promise<Page<Encounter>> {
  const { items, next } = await readPage(
    db.selectFrom(metBy(viewerId, clock.now())).selectAll(),
    { columns: ['at', 'id'], keyOf: ({ at, id }) => [at, id] },
    cursor,
  );
  return { items: await describe(db, viewerId, items), next };
}

/** When a member last had another's card before them. Friends have it all the time. */
export async function lastMetAt(
  db: Db,
  viewerId: string,
  otherId: string,
  now: number,
): Promise<number | undefined> {
  const friendship = db.selectFrom('friendships').select('since').where(isPair(viewerId, otherId));
  if (await friendship.executeTakeFirst()) return now;
  const latest = await db
    .selectFrom(metBy(viewerId, now))
    .select('at')
    .where('userId', '=', otherId)
    .orderBy('at', 'desc')
    .limit(1)
    .executeTakeFirst();
  return latest?.at;
}

/** Whether anyone has met this member within the week, and so may still report them. */
export async function wasMetLately(db: Db, userId: string, now: number): Promise<boolean> {
  const since = now - REPORTABLE_MS;
  const { rows } = await sql`
    select 1 where exists (select 1 from ${metBy(userId, now)} where kind <> 'request')
      or exists (select 1 from encounters where "otherId" = ${userId} and at > ${since})
      or exists (select 1 from friendships where "userLow" = ${userId} or "userHigh" = ${userId})
  `.execute(db);
  return rows.length > 0;
}

export async function findAcquaintance(
  { db, clock }: Context,
  viewerId: string,
  userId: string,
): Promise<Acquaintance> {
  const at = await lastMetAt(db, viewerId, userId, clock.now());
  const [found] = await describe(db, viewerId, at === undefined ? [] : [{ userId, at }]);
  if (!found) throw new Refusal('not_found', "You haven't met them in the last 7 days.");
  return found;
}

export function listReceivedMessages(
  { db, clock }: Context,
  viewerId: string,
  { senderId, cursor }: { senderId: string; cursor?: string },
): Promise<Page<Message>> {
  return readPage(
    deliveredMessages(db)
      .where('conversationId', '=', conversationOf(viewerId, senderId))
      .where('senderId', '=', senderId)
      .where('sentAt', '>', clock.now() - REPORTABLE_MS),
    { columns: ['sentAt', 'id'], keyOf: ({ sentAt, id }) => [sentAt, id] },
    cursor,
  );
}
