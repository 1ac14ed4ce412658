import type { Migration } from 'kysely/migration';
import { addIndex, orElse, required } from './columns';

export const holdsAndMissedCalls: Migration = {
  async up({ schema }) {
    await schema.alterTable('tickets').addColumn('unanswered', 'integer', orElse(0)).execute();
    await schema.alterTable('tickets').addColumn('ending', 'text').execute();
    await schema.alterTable('proposals').addColumn('crossedRingId', 'text').execute();

    await schema
      .createTable('missedCalls')
      .addColumn('userId', 'text', required)
      .addColumn('callerId', 'text', required)
      .addColumn('origin', 'text', required)
      .addColumn('at', 'bigint', required)
      .addColumn('seen', 'integer', required)
      .addPrimaryKeyConstraint('missedCalls_key', ['userId', 'callerId'])
      .execute();
    await addIndex(schema, 'missedCalls', ['callerId']);
  },
};
