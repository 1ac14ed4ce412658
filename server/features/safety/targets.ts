import type { ReportDraft } from '@voicematch/protocol';
import { sql } from 'kysely';
import type { Db } from '../../db/tables';
import { findReceivedMessage } from '../chat/messages';
import { between } from '../friends/friendships';
import { isPair } from '../friends/pair';

export interface Target {
  userId: string;
  text?: string;
}

type Finder = (db: Db, reporterId: string, id: string) => Promise<Target | undefined>;

/** Whether one member's card was ever before another: in a preview, a call, a request or the board. */
async function couldSee(db: Db, a: string, b: string): Promise<boolean> {
  const together = sql`("userA" = ${a} and "userB" = ${b}) or ("userA" = ${b} and "userB" = ${a})`;
  const { rows } = await sql`
    select 1 where exists (select 1 from proposals where ${together})
      or exists (select 1 from calls where ${together})
      or exists (select 1 from friendships where ${isPair(a, b)})
      or exists (select 1 from "friendRequests" where ${between(a, b)})
      or exists (select 1 from posts where "authorId" = ${b})`.execute(db);
  return rows.length > 0;
}

/** Each finds only what the reporter could see. A block since then makes no difference. */
export const findTarget: Record<ReportDraft['targetKind'], Finder> = {
  user: async (db, reporterId, userId) =>
    (await couldSee(db, reporterId, userId)) ? { userId } : undefined,

  post: (db, _, id) =>
    db
      .selectFrom('posts')
      .select(['authorId as userId', 'text'])
      .where('id', '=', id)
      .where('state', '=', 'visible')
      .executeTakeFirst(),

  async message(db, reporterId, id) {
    const message = await findReceivedMessage(db, reporterId, id);
    return message && { userId: message.senderId, text: message.text };
  },

  async call(db, reporterId, id) {
    const call = await db
      .selectFrom('calls')
      .select(['userA', 'userB'])
      .where('id', '=', id)
      .executeTakeFirst();
    if (call?.userA === reporterId) return { userId: call.userB };
    return call?.userB === reporterId ? { userId: call.userA } : undefined;
  },
};
