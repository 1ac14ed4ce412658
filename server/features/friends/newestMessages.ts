import type { Message } from '@voicematch/protocol';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Db, Tables } from '../../db/tables';
import { conversationOf } from './pair';

export function deliveredMessages(db: Db): SelectQueryBuilder<Tables, 'messages', Message> {
  return db
    .selectFrom('messages')
    .select(['id', 'senderId', 'text', 'sentAt'])
    .where('state', '=', 'sent');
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
        deliveredMessages(db)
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
