import { sql } from 'kysely';
import { addIndex, orElse, primary, required, type Schema } from '../columns';

export async function createSocialTables(schema: Schema): Promise<void> {
  await schema
    .createTable('posts')
    .addColumn('id', 'text', primary)
    .addColumn('authorId', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('text', 'text', required)
    .addColumn('parentId', 'text')
    .addColumn('replyCount', 'integer', orElse(0))
    .addColumn('state', 'text', orElse('visible'))
    .addColumn('createdAt', 'bigint', required)
    .execute();
  // Partial, because PostgreSQL won't read an index in order behind an `is null` column.
  await schema
    .createIndex('posts_threads')
    .on('posts')
    .columns(['kind', 'state', 'createdAt', 'id'])
    .where(sql.ref('parentId'), 'is', null)
    .execute();
  await schema
    .createIndex('posts_replies')
    .on('posts')
    .columns(['parentId', 'state', 'createdAt', 'id'])
    .where('parentId', 'is not', null)
    .execute();
  await addIndex(schema, 'posts', ['authorId', 'state', 'parentId', 'id']);

  await schema
    .createTable('friendRequests')
    .addColumn('id', 'text', primary)
    .addColumn('fromId', 'text', required)
    .addColumn('toId', 'text', required)
    .addColumn('callId', 'text')
    .addColumn('state', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await addIndex(schema, 'friendRequests', ['toId', 'state', 'createdAt', 'id']);
  await addIndex(schema, 'friendRequests', ['fromId', 'toId']);

  await schema
    .createTable('friendships')
    .addColumn('userLow', 'text', required)
    .addColumn('userHigh', 'text', required)
    .addColumn('since', 'bigint', required)
    .addColumn('lastMessageAt', 'bigint', orElse(0))
    .addColumn('readByLow', 'bigint', orElse(0))
    .addColumn('readByHigh', 'bigint', orElse(0))
    .addPrimaryKeyConstraint('friendships_key', ['userLow', 'userHigh'])
    .execute();
  await addIndex(schema, 'friendships', ['userHigh']);

  await schema
    .createTable('messages')
    .addColumn('id', 'text', required)
    .addColumn('conversationId', 'text', required)
    .addColumn('senderId', 'text', required)
    .addColumn('text', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('sentAt', 'bigint', required)
    .addPrimaryKeyConstraint('messages_key', ['id', 'senderId'])
    .execute();
  await addIndex(schema, 'messages', ['conversationId', 'state', 'sentAt', 'id']);
  await addIndex(schema, 'messages', ['senderId']);
}
