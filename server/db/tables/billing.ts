import type { Generated } from 'kysely';

export interface BillingTables {
  entitlements: {
    userId: string;
    premium: number;
    expiresAt: number | null;
    source: string;
    /** 0 from an operator's change until a server has told the member's devices. */
    announced: Generated<number>;
  };
}
