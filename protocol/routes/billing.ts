import { z } from 'zod';
import type { RouteSpecs } from './route';

const entitlementSchema = z.object({ premium: z.boolean(), expiresAt: z.number().nullable() });
export type Entitlement = z.infer<typeof entitlementSchema>;

export const billingRoutes = {
  'GET /me/entitlement': {
    summary: "The member's plan, and whether this server allows test purchases",
    reply: entitlementSchema.extend({ testPurchases: z.boolean() }),
  },
  'POST /me/entitlement/test': {
    summary: 'Take 30 days of premium free of charge, where test purchases are on',
    reply: entitlementSchema,
  },
} as const satisfies RouteSpecs;
