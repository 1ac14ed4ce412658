import { addIndex, primary, required, type Schema } from '../columns';

export async function createCallTables(schema: Schema): Promise<void> {
  await schema
    .createTable('tickets')
    .addColumn('userId', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('deviceId', 'text', required)
    .addColumn('rank', 'bigint', required)
    .addColumn('type', 'text', required)
    .addColumn('gender', 'text', required)
    .addColumn('typeFilter', 'text', required)
    .addColumn('genderFilter', 'text')
    .addColumn('away', 'integer', required)
    .addColumn('state', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('expiresAt', 'bigint', required)
    .addPrimaryKeyConstraint('tickets_key', ['userId', 'id'])
    .execute();
  await addIndex(schema, 'tickets', ['state', 'createdAt']);

  await schema
    .createTable('proposals')
    .addColumn('id', 'text', primary)
    .addColumn('origin', 'text', required)
    .addColumn('ringId', 'text')
    .addColumn('userA', 'text', required)
    .addColumn('userB', 'text', required)
    .addColumn('deviceA', 'text')
    .addColumn('deviceB', 'text')
    .addColumn('decisionA', 'text', required)
    .addColumn('decisionB', 'text', required)
    .addColumn('connectEarly', 'integer', required)
    .addColumn('state', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await addIndex(schema, 'proposals', ['userA', 'createdAt']);
  await addIndex(schema, 'proposals', ['userB', 'createdAt']);
  await addIndex(schema, 'proposals', ['state', 'createdAt']);

  await schema
    .createTable('calls')
    .addColumn('id', 'text', primary)
    .addColumn('origin', 'text', required)
    .addColumn('userA', 'text', required)
    .addColumn('userB', 'text', required)
    .addColumn('startedAt', 'bigint', required)
    .addColumn('endedAt', 'bigint')
    .addColumn('endReason', 'text')
    .execute();
  await addIndex(schema, 'calls', ['userA', 'startedAt']);
  await addIndex(schema, 'calls', ['userB', 'startedAt']);
  await addIndex(schema, 'calls', ['endedAt']);

  await schema
    .createTable('genderSearches')
    .addColumn('userId', 'text', primary)
    .addColumn('count', 'integer', required)
    .addColumn('resetsAt', 'bigint', required)
    .addColumn('timeZone', 'text', required)
    .execute();
}
