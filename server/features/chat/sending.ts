import type { ClientPayload, Message } from '@voicematch/protocol';
import type { Db } from '../../db/tables';
import { ownCard } from '../../members/cards';
import { Refusal } from '../../utils/refusal';
import type { Context } from '../context';
import { nextSentAt, NOT_FRIENDS } from '../friends/chatMarks';
import { conversationOf } from '../friends/pair';

type Draft = ClientPayload<'message.send'>;

const filtered = (): Refusal => new Refusal('filtered', undefined, { field: 'text' });

/** If the sender has used this id before, the answer that they got then. */
export async function earlierSend(
  db: Db,
  senderId: string,
  { id, toId }: Draft,
): Promise<Message | undefined> {
  const row = await db
    .selectFrom('messages')
    .selectAll()
    .where('id', '=', id)
    .where('senderId', '=', senderId)
    .executeTakeFirst();
  if (!row) return undefined;
  if (row.conversationId !== conversationOf(senderId, toId)) {
    throw new Refusal('duplicate', "You've already used that id for another message.");
  }
  if (row.state !== 'sent') throw filtered();
  return { id, senderId, text: row.text, sentAt: row.sentAt };
}

/** Stores a message, then hands it to both people's devices. */
export async function deliverMessage(
  { db, clock, filter, emit }: Context,
  senderId: string,
  draft: Draft,
): Promise<Message> {
  const { id, toId } = draft;
  const allowed = filter.allows(draft.text);
  const from = await ownCard(db, senderId);
  const stored = await db.transaction().execute(async (db) =>
    db
      .insertInto('messages')
      .values({
        id,
        senderId,
        conversationId: conversationOf(senderId, toId),
        text: allowed ? draft.text : '',
        state: allowed ? 'sent' : 'blocked',
        sentAt: await nextSentAt(db, senderId, toId, clock.now()),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning(['id', 'senderId', 'text', 'sentAt'])
      .executeTakeFirst(),
  );
  if (!stored) {
    // A retry reached another server while the first try was still being stored.
    const earlier = await earlierSend(db, senderId, draft);
    if (!earlier) throw new Refusal('not_friends', NOT_FRIENDS);
    return earlier;
  }
  if (!allowed) throw filtered();
  const payload = { ...stored, toId, from };
  emit([toId, senderId].map((userId) => ({ to: { userId }, event: 'message.new', payload })));
  return stored;
}
