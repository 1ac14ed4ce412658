import type { Message, Page } from '@voicematch/protocol';
import type { SelectQueryBuilder } from 'kysely';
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

export function newestMessage(db: Db, a: string, b: string): Promise<Message | undefined> {
  return delivered(db)
    .where('conversationId', '=', conversationOf(a, b))
    .orderBy('sentAt', 'desc')
    .limit(1)
    .executeTakeFirst();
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
