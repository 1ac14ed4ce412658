import type { ClientPayload, Finding, Message } from '@voicematch/protocol';
import { ownCard } from '../../members/cards';
import { Refusal } from '../../utils/refusal';
import type { Context } from '../context';
import { nextSentAt, NOT_FRIENDS } from '../friends/chatMarks';
import { areFriends } from '../friends/friendships';
import { countUnreadChats } from '../friends/list';
import { conversationOf } from '../friends/pair';

type Draft = ClientPayload<'message.send'>;

const filtered = (found: Finding | null): Refusal =>
  new Refusal('filtered', undefined, { field: 'text', found: found ?? undefined });

/** If the sender has used this id before, the answer that they got then. */
export async function earlierSend(
  { db, filter }: Context,
  senderId: string,
  { id, toId, text }: Draft,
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
  if (row.state !== 'sent') throw filtered(filter.check(text));
  return { id, senderId, text: row.text, sentAt: row.sentAt };
}

/** Stores a message, then hands it to both people's devices. */
export async function deliverMessage(
  context: Context,
  senderId: string,
  draft: Draft,
): Promise<Message> {
  const { id, toId } = draft;
  const { db, clock, filter, emit } = context;
  const found = filter.check(draft.text);
  if (found && !(await areFriends(db, senderId, toId)))
    throw new Refusal('not_friends', NOT_FRIENDS);
  const from = await ownCard(db, senderId);
  const stored = await db.transaction().execute(async (db) =>
    db
      .insertInto('messages')
      .values({
        id,
        senderId,
        conversationId: conversationOf(senderId, toId),
        text: found ? '' : draft.text,
        state: found ? 'blocked' : 'sent',
        // A refused message takes no place in the chat, so it moves nobody up a list of friends.
        sentAt: found ? clock.now() : await nextSentAt(db, senderId, toId, clock.now()),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning(['id', 'senderId', 'text', 'sentAt'])
      .executeTakeFirst(),
  );
  if (!stored) {
    // A retry reached another server while the first try was still being stored.
    const earlier = await earlierSend(context, senderId, draft);
    if (!earlier) throw new Refusal('not_friends', NOT_FRIENDS);
    return earlier;
  }
  if (found) throw filtered(found);
  for (const userId of [toId, senderId]) {
    const payload = { ...stored, toId, from, unreadChats: await countUnreadChats(db, userId) };
    emit([{ to: { userId }, event: 'message.new', payload }]);
  }
  return stored;
}
