import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { HOUR, type Entitlement } from '@voicematch/protocol';
import type { BillingService, Plan } from '../billing/BillingService';
import { request } from './http';
import { localBilling } from './localBilling';
import { refreshMe } from './me';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';

const billing: BillingService = localBilling;

export interface Subscription extends Entitlement {
  plan: Plan | null;
}

/** What can be bought: null if nothing is on sale. */
export function usePlan(): UseQueryResult<Plan | null> {
  return useQuery({
    meta: { persist: true },
    staleTime: HOUR,
    queryKey: queryKeys.plan,
    queryFn: () => billing.getPlan(),
  });
}

export function useSubscription(): UseQueryResult<Subscription> {
  return useQuery({
    queryKey: queryKeys.subscription,
    queryFn: async () => {
      const [plan, { premium, expiresAt }] = await Promise.all([
        billing.getPlan(),
        request('GET /me/entitlement'),
        // Keeps the ads and the counter in step with a plan that has just run out.
        refreshMe(),
      ]);
      queryClient.setQueryData(queryKeys.plan, plan);
      return { plan, premium, expiresAt };
    },
  });
}

/** Asks the server again whenever the store reports a change. Returns a function that stops. */
export function watchEntitlement(): () => void {
  return billing.onEntitlementChange(() => {
    void refreshMe();
    void queryClient.invalidateQueries({ queryKey: queryKeys.subscription });
  });
}

export type StoreOutcome = Awaited<ReturnType<BillingService['purchase' | 'restore']>>;

export function useStoreAction(): UseMutationResult<StoreOutcome, Error, 'purchase' | 'restore'> {
  return useMutation({
    mutationFn: (action: 'purchase' | 'restore'): Promise<StoreOutcome> => billing[action](),
  });
}
