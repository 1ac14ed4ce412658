import type { Role, SignOutCause, Status } from '@voicematch/protocol';
import type { Generated } from 'kysely';

export interface AccountTables {
  secrets: { name: string; value: string };
  users: {
    id: string;
    /** The folded username; null once the account is deleted. */
    username: string | null;
    passwordHash: string | null;
    recoveryHash: string | null;
    /** The code that set the present password, so that a repeat of that request is recognised. */
    spentRecoveryHash: string | null;
    /** `YYYY-MM-DD`. Set once, together with the first acceptance of the terms. */
    birthDate: string | null;
    /** The newest terms that the member has accepted; null until registration. */
    termsVersion: string | null;
    timeZone: Generated<string>;
    role: Generated<Role>;
    status: Generated<Status>;
    suspendedUntil: number | null;
    sanctionReason: string | null;
    /** The number of the case behind the suspension or ban. */
    sanctionCase: string | null;
    /** 1 while open reports pause the member's searches and rings. */
    underReview: Generated<number>;
    /** 1 if the device had been refused for age before this registration. */
    refusedBefore: Generated<number>;
    createdAt: number;
    /** When the account was deleted, for as long as it may have data left to erase. */
    erasingSince: number | null;
  };
  /** Every version of the terms that was ever in force, as Markdown. */
  termsTexts: { version: string; text: string; publishedAt: number };
  acceptances: { userId: string; version: string; acceptedAt: number };
  /** Usernames that can't be taken, although their accounts are gone. */
  heldNames: {
    /** The username's keyed hash. */
    id: string;
    cause: 'age' | 'sanction';
    heldUntil: number;
  };
  /** Tokens that no longer work, by hash, kept to tell their devices why. They name no account. */
  revokedTokens: { id: string; cause: SignOutCause; revokedAt: number };
  sessions: {
    /** The token's hash. A token is a device, so this is also the device's id. */
    id: string;
    userId: string;
    deletionOnly: Generated<number>;
    lastUsedAt: number;
  };
}
