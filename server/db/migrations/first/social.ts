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
  await addIndex(schema, 'posts', ['parentId', 'state', 'kind', 'createdAt', 'id']);
  await addIndex(schema, 'posts', ['authorId']);

  await schema
    .createTable('friendRequests')
    .addColumn('id', 'text', primary)
    .addColumn('fromId', 'text', required)
    .addColumn('toId', 'text', required)
    .addColumn('callId', 'text')
    .addColumn('state', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await addIndex(schema, 'friendRequests', ['toId', 'state']);
  await addIndex(schema, 'friendRequests', ['fromId', 'toId']);

  await schema
    .createTable('friendships')
    .addColumn('userLow', 'text', required)
    .addColumn('userHigh', 'text', required)
    .addColumn('since', 'bigint', required)
    .addPrimaryKeyConstraint('friendships_key', ['userLow', 'userHigh'])
    .execute();
  await addIndex(schema, 'friendships', ['userHigh']);

  await schema
    .createTable('messages')
    .addColumn('id', 'text', primary)
    .addColumn('conversationId', 'text', required)
    .addColumn('senderId', 'text', required)
    .addColumn('text', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('sentAt', 'bigint', required)
    .execute();
  await addIndex(schema, 'messages', ['conversationId', 'sentAt']);
  await addIndex(schema, 'messages', ['senderId']);
}
