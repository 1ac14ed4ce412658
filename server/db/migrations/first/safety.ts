import { sql } from 'kysely';
import { addIndex, primary, required, type Schema } from '../columns';

export async function createSafetyTables(schema: Schema): Promise<void> {
  await schema
    .createTable('blocks')
    .addColumn('blockerId', 'text', required)
    .addColumn('blockedId', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addPrimaryKeyConstraint('blocks_key', ['blockerId', 'blockedId'])
    .execute();
  await addIndex(schema, 'blocks', ['blockedId', 'blockerId']);

  await schema
    .createTable('reports')
    .addColumn('id', 'text', primary)
    .addColumn('reporterId', 'text', required)
    .addColumn('targetUserId', 'text', required)
    .addColumn('targetKind', 'text', required)
    .addColumn('targetId', 'text', required)
    .addColumn('reason', 'text', required)
    .addColumn('note', 'text')
    .addColumn('evidence', 'text')
    .addColumn('avatar', 'bytea')
    .addColumn('state', 'text', required)
    .addColumn('action', 'text')
    .addColumn('resolvedBy', 'text')
    .addColumn('resolvedAt', 'bigint')
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await addIndex(schema, 'reports', ['state', 'createdAt', 'id']);
  await addIndex(schema, 'reports', ['targetUserId', 'createdAt']);
  await schema
    .createIndex('reports_with_evidence')
    .on('reports')
    .column('resolvedAt')
    .where(sql.ref('evidence'), 'is not', null)
    .execute();

  await schema
    .createTable('entitlements')
    .addColumn('userId', 'text', primary)
    .addColumn('premium', 'integer', required)
    .addColumn('expiresAt', 'bigint')
    .addColumn('source', 'text', required)
    .execute();
}
