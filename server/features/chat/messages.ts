import type { Message, Page } from '@voicematch/protocol';
import { readPage } from '../../db/paging';
import type { Db } from '../../db/tables';
import { deliveredMessages } from '../friends/newestMessages';
import { conversationOf } from '../friends/pair';

export function listMessages(
  db: Db,
  a: string,
  b: string,
  cursor: string | undefined,
): Promise<Page<Message>> {
  return readPage(
    deliveredMessages(db).where('conversationId', '=', conversationOf(a, b)),
    { columns: ['sentAt', 'id'], keyOf: ({ sentAt, id }) => [sentAt, id] },
    cursor,
  );
}

/** The message with this id that someone sent to the reader, even if they are friends no more. */
export async function findReceivedMessage(
  db: Db,
  readerId: string,
  id: string,
): Promise<Message | undefined> {
  const withThatId = await deliveredMessages(db)
    .select('conversationId')
    .where('id', '=', id)
    .execute();
  return withThatId.find(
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
