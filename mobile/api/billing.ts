import type { Entitlement } from '@voicematch/protocol';
import { createListeners } from '../utils/listeners';
import { ApiError, request } from './http';

export interface BillingService {
  /** Null where nothing is on sale. */
  getPlan(): Promise<{ priceText: string } | null>;
  /** `confirm` stands where a store would show its own sheet. Cancelling changes nothing. */
  purchase(confirm: () => Promise<boolean>): Promise<'purchased' | 'cancelled'>;
  restore(): Promise<Entitlement>;
  /** Returns a function that unsubscribes. */
  onEntitlementChange(handler: (entitlement: Entitlement) => void): () => void;
}

const changes = createListeners<Entitlement>();

/** Sells nothing: it asks the server for a test entitlement, which the server may refuse. */
export const billing: BillingService = {
  async getPlan() {
    const { testPurchases } = await request('GET /me/entitlement');
    return testPurchases ? { priceText: 'Free for 30 days (test purchase)' } : null;
  },
  async purchase(confirm) {
    if (!(await confirm())) return 'cancelled';
    try {
      changes.tell(await request('POST /me/entitlement/test'));
      return 'purchased';
    } catch (error) {
      if (error instanceof ApiError && error.code === 'forbidden') return 'cancelled';
      throw error;
    }
  },
  async restore() {
    const entitlement = await request('GET /me/entitlement');
    changes.tell(entitlement);
    return entitlement;
  },
  onEntitlementChange: changes.add,
};
