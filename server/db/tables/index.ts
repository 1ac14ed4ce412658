import type { Kysely } from 'kysely';
import type { AccountTables } from './accounts';
import type { BillingTables } from './billing';
import type { CallTables } from './calls';
import type { MissedCallTables } from './missedCalls';
import type { ProfileTables } from './profiles';
import type { SafetyTables } from './safety';
import type { SocialTables } from './social';

/** Ids are text, times are milliseconds since 1970, and flags are 0 or 1, on both databases. */
export interface Tables
  extends
    AccountTables,
    ProfileTables,
    CallTables,
    MissedCallTables,
    SocialTables,
    SafetyTables,
    BillingTables {}

/** A connection pool, or a transaction. */
export type Db = Kysely<Tables>;
