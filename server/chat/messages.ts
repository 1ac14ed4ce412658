import type { Message, Page } from '@voicematch/protocol';
import { sql, type SelectQueryBuilder } from 'kysely';
import { readPage } from '../db/paging';
import type { Db, Tables } from '../db/tables';
import { conversationOf } from '../friends/pair';

function delivered(db: Db): SelectQueryBuilder<Tables, 'messages', Message> {
  return db
    .selectFrom('messages')
    .select(['id', 'senderId', 'text', 'sentAt'])
    .where('state', '=', 'sent');
}

export function listMessages(
  db: Db,
  a: string,
  b: string,
  cursor: string | undefined,
): Promise<Page<Message>> {
  return readPage(
    delivered(db).where('conversationId', '=', conversationOf(a, b)),
    { columns: ['sentAt', 'id'], keyOf: ({ sentAt, id }) => [sentAt, id] },
    cursor,
  );
}

/** The newest message of each of a member's chats, by friend, in one round trip. */
export async function newestMessages(
  db: Db,
  userId: string,
  friendIds: string[],
): Promise<Map<string, Message>> {
  const seeks = friendIds.map((friendId) =>
    db
      .selectFrom(
        delivered(db)
          .select(sql<string>`cast(${friendId} as text)`.as('friendId'))
          .where('conversationId', '=', conversationOf(userId, friendId))
          .orderBy('sentAt', 'desc')
          .limit(1)
          .as('newest'),
      )
      .selectAll(),
  );
  const [first, ...rest] = seeks;
  const rows = first ? await first.unionAll(rest).execute() : [];
  return new Map(rows.map(({ friendId, ...message }) => [friendId, message]));
}

/** The message with this id that someone sent to the reader, even if they are friends no more. */
export async function findReceivedMessage(
  db: Db,
  readerId: string,
  id: string,
): Promise<Message | undefined> {
  const namesakes = await delivered(db).select('conversationId').where('id', '=', id).execute();
  return namesakes.find(
    ({ senderId, conversationId }) => conversationId === conversationOf(readerId, senderId),
  );
}

export async function removeMessage(
  db: Db,
  { id, senderId }: Pick<Message, 'id' | 'senderId'>,
): Promise<void> {
  await db
    .updateTable('messages')
    .set({ state: 'removed', text: '' })
    .where('id', '=', id)
    .where('senderId', '=', senderId)
    .execute();
}
