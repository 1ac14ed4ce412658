import type { Migration } from 'kysely/migration';

export const timeWithSound: Migration = {
  async up({ schema }) {
    await schema.alterTable('calls').addColumn('talkedMs', 'bigint').execute();
  },
};
