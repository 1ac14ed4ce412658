import type { Role, Status } from '@voicematch/protocol';
import type { Generated } from 'kysely';

export interface AccountTables {
  secrets: { name: string; value: string };
  users: {
    id: string;
    /** The folded username; null once the account is deleted. */
    username: string | null;
    passwordHash: string | null;
    /** `YYYY-MM-DD`. Set once, together with the first acceptance of the terms. */
    birthDate: string | null;
    /** The newest terms that the member has accepted; null until registration. */
    termsVersion: string | null;
    timeZone: Generated<string>;
    role: Generated<Role>;
    status: Generated<Status>;
    suspendedUntil: number | null;
    sanctionReason: string | null;
    /** 1 if the device had been refused for age before this registration. */
    refusedBefore: Generated<number>;
    createdAt: number;
  };
  sessions: {
    /** The token's hash. A token is a device, so this is also the device's id. */
    id: string;
    userId: string;
    deletionOnly: Generated<number>;
    lastUsedAt: number;
  };
}
