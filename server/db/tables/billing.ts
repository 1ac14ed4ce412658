export interface BillingTables {
  entitlements: { userId: string; premium: number; expiresAt: number | null; source: string };
}
