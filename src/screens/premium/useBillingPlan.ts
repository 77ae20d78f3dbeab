import { useEffect, useState } from 'react';
import { REQUEST_TIMEOUT_MS } from '../../constants/network';
import { useMe } from '../../hooks/useMe';
import { useRefetchOnReconnect } from '../../hooks/useRefetchOnReconnect';
import { useServices } from '../../services/ServicesContext';
import type { BillingPlan, BillingService } from '../../services/types';

export type BillingPlanQuery = {
  plan: BillingPlan | null;
  isLoading: boolean;
  hasFailed: boolean;
  reloadPlan(): void;
};

/** Returns null unless the server can verify the store's receipts. */
export function useAvailableBilling(): BillingService | null {
  const { billing } = useServices();
  const { billingStores } = useMe().capabilities;
  return billing && billingStores.includes(billing.store) ? billing : null;
}

export function useBillingPlan(
  billing: BillingService | null,
): BillingPlanQuery {
  const [plan, setPlan] = useState<BillingPlan | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const isLoading = billing !== null && plan === null && !hasFailed;

  useEffect(() => {
    if (!isLoading) {
      return;
    }
    const markFailed = () => setHasFailed(true);
    const timeoutId = setTimeout(markFailed, REQUEST_TIMEOUT_MS);
    billing.getPlan().then(setPlan, markFailed);
    return () => clearTimeout(timeoutId);
  }, [billing, isLoading]);

  const reloadPlan = () => setHasFailed(false);
  useRefetchOnReconnect(reloadPlan);

  // A plan can still arrive after the timeout.
  return { plan, isLoading, hasFailed: hasFailed && plan === null, reloadPlan };
}
