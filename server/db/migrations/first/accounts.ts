import { addIndex, orElse, primary, required, type Schema } from '../columns';

export async function createAccountTables(schema: Schema): Promise<void> {
  await schema
    .createTable('secrets')
    .addColumn('name', 'text', primary)
    .addColumn('value', 'text', required)
    .execute();

  await schema
    .createTable('users')
    .addColumn('id', 'text', primary)
    .addColumn('username', 'text')
    .addColumn('passwordHash', 'text')
    .addColumn('recoveryHash', 'text')
    .addColumn('birthDate', 'text')
    .addColumn('termsVersion', 'text')
    .addColumn('timeZone', 'text', orElse('UTC'))
    .addColumn('role', 'text', orElse('member'))
    .addColumn('status', 'text', orElse('active'))
    .addColumn('suspendedUntil', 'bigint')
    .addColumn('sanctionReason', 'text')
    .addColumn('refusedBefore', 'integer', orElse(0))
    .addColumn('createdAt', 'bigint', required)
    .addUniqueConstraint('users_username', ['username'])
    .execute();
  await addIndex(schema, 'users', ['role']);
  await addIndex(schema, 'users', ['status', 'termsVersion', 'createdAt']);

  await schema
    .createTable('sessions')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', required)
    .addColumn('deletionOnly', 'integer', orElse(0))
    .addColumn('lastUsedAt', 'bigint', required)
    .execute();
  await addIndex(schema, 'sessions', ['userId']);
  await addIndex(schema, 'sessions', ['lastUsedAt']);

  await schema
    .createTable('termsTexts')
    .addColumn('version', 'text', primary)
    .addColumn('text', 'text', required)
    .addColumn('publishedAt', 'bigint', required)
    .execute();

  await schema
    .createTable('acceptances')
    .addColumn('userId', 'text', required)
    .addColumn('version', 'text', required)
    .addColumn('acceptedAt', 'bigint', required)
    .addPrimaryKeyConstraint('acceptances_key', ['userId', 'acceptedAt', 'version'])
    .execute();

  await schema
    .createTable('heldNames')
    .addColumn('id', 'text', primary)
    .addColumn('cause', 'text', required)
    .addColumn('heldUntil', 'bigint', required)
    .execute();
  await addIndex(schema, 'heldNames', ['heldUntil']);
}
