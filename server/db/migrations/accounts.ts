import { sql, type Kysely } from 'kysely';
import { addIndex, orElse, primary, required } from './columns';

/** Reasons for signing out, repeatable recovery, the operator's Premium, and erasure in batches. */
export async function addAccountRecords(db: Kysely<unknown>): Promise<void> {
  const { schema } = db;
  await schema
    .createTable('revokedTokens')
    .addColumn('id', 'text', primary)
    .addColumn('cause', 'text', required)
    .addColumn('revokedAt', 'bigint', required)
    .execute();
  await addIndex(schema, 'revokedTokens', ['revokedAt']);

  await schema.alterTable('users').addColumn('spentRecoveryHash', 'text').execute();
  await schema.alterTable('users').addColumn('erasingSince', 'bigint').execute();
  await schema
    .createIndex('users_erasing')
    .on('users')
    .column('erasingSince')
    .where('erasingSince', 'is not', null)
    .execute();

  await schema.alterTable('entitlements').addColumn('announced', 'integer', orElse(1)).execute();
  await addIndex(schema, 'entitlements', ['announced']);

  await schema.dropIndex('messages_senderId').execute();
  await addIndex(schema, 'messages', ['senderId', 'sentAt', 'id']);
  await schema
    .createIndex('messages_recipient')
    .on('messages')
    .expression(sql`replace(replace("conversationId", "senderId", ''), ':', '')`)
    .execute();

  // Earlier deletions left the messages sent to a member, and the replies under a thread.
  await sql`update users set "erasingSince" = 0 where status = 'deleted'`.execute(db);
  await sql`
    update posts set state = 'removed', text = ''
    where state = 'visible' and "parentId" in (select id from posts where state = 'removed')`.execute(
    db,
  );
}
