import type { Migration } from 'kysely/migration';
import { createAccountTables } from './first/accounts';
import { createCallTables } from './first/calls';
import { createProfileTables } from './first/profiles';
import { createSafetyTables } from './first/safety';
import { createSocialTables } from './first/social';

/** Run in the order of their names. A released migration never changes. */
export const migrations: Record<string, Migration> = {
  '001-first': {
    async up({ schema }) {
      await createAccountTables(schema);
      await createProfileTables(schema);
      await createCallTables(schema);
      await createSocialTables(schema);
      await createSafetyTables(schema);
    },
  },
};
