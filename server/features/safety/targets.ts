import type { TargetKind } from '@voicematch/protocol';
import { sql } from 'kysely';
import type { Db } from '../../db/tables';
import { findReceivedMessage } from '../chat/messages';
import { between } from '../friends/friendships';
import { lastMetAt } from './encounters';

export interface Target {
  userId: string;
  /** When the reporter saw the member's card. */
  seenAt: number;
  /** Of a post or message, unless it has been erased. */
  text?: string;
}

type Finder = (db: Db, reporterId: string, id: string, now: number) => Promise<Target | undefined>;

/** Whether one member's card was before another at any time: in a call, a request or the board. */
async function everSaw(db: Db, a: string, b: string): Promise<boolean> {
  const together = sql`("userA" = ${a} and "userB" = ${b}) or ("userA" = ${b} and "userB" = ${a})`;
  const { rows } = await sql`
    select 1 where exists (select 1 from calls where ${together})
      or exists (select 1 from "friendRequests" where ${between(a, b)})
      or exists (select 1 from posts where "authorId" = ${b})`.execute(db);
  return rows.length > 0;
}

/** Each finds only what the reporter could see. A block since then makes no difference. */
export const findTarget: Record<TargetKind, Finder> = {
  async user(db, reporterId, userId, now) {
    const seenAt = await lastMetAt(db, reporterId, userId, now);
    if (seenAt !== undefined) return { userId, seenAt };
    return (await everSaw(db, reporterId, userId)) ? { userId, seenAt: now } : undefined;
  },

  // Also one that was deleted while the report was being written.
  async post(db, _, id, now) {
    const post = await db
      .selectFrom('posts')
      .select(['authorId', 'text'])
      .where('id', '=', id)
      .executeTakeFirst();
    return post && { userId: post.authorId, text: post.text || undefined, seenAt: now };
  },

  async message(db, reporterId, id) {
    const message = await findReceivedMessage(db, reporterId, id);
    return message && { userId: message.senderId, text: message.text, seenAt: message.sentAt };
  },

  async call(db, reporterId, id) {
    const call = await db
      .selectFrom('calls')
      .leftJoin('proposals', 'proposals.id', 'calls.id')
      .select(['calls.userA', 'calls.userB', 'startedAt', 'proposals.createdAt as previewedAt'])
      .where('calls.id', '=', id)
      .executeTakeFirst();
    if (!call || ![call.userA, call.userB].includes(reporterId)) return undefined;
    const userId = call.userA === reporterId ? call.userB : call.userA;
    return { userId, seenAt: call.previewedAt ?? call.startedAt };
  },
};
