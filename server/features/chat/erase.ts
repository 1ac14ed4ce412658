import { REPORTABLE_MS } from '@voicematch/protocol';
import { sql } from 'kysely';
import { deleteSome } from '../../db/batches';
import type { Db } from '../../db/tables';

/** Written as the index `messages_recipient` has it, so that the index is used. */
export const recipient = sql<string>`replace(replace("conversationId", "senderId", ''), ':', '')`;

/**
 * Erases some of a deleted member's messages, received and sent, and resolves to how many. A sent
 * one is spared for as long as its recipient may report it.
 */
export async function eraseMessages(
  db: Db,
  userId: string,
  { now, limit }: { now: number; limit: number },
): Promise<number> {
  const received = await deleteSome(db, 'messages', sql`${recipient} = ${userId}`, limit);
  const lapsed = sql`"senderId" = ${userId} and "sentAt" <= ${now - REPORTABLE_MS}`;
  return received + (await deleteSome(db, 'messages', lapsed, limit - received));
}
