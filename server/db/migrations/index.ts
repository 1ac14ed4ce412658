import type { Migration } from 'kysely/migration';
import { addAccountRecords } from './accounts';
import { createAccountTables } from './first/accounts';
import { createCallTables } from './first/calls';
import { createProfileTables } from './first/profiles';
import { createSafetyTables } from './first/safety';
import { createSocialTables } from './first/social';
import { holdsAndMissedCalls } from './holdsAndMissedCalls';
import { addModeration } from './moderation';
import { timeWithSound } from './timeWithSound';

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
  '002-holds-and-missed-calls': holdsAndMissedCalls,
  '003-moderation': { up: addModeration },
  '004-time-with-sound': timeWithSound,
  '005-accounts': { up: addAccountRecords },
};
