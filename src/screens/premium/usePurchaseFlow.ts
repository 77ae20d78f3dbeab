import { useEffect, useEffectEvent, useState } from 'react';
import {
  useReportPaymentFailureMutation,
  useSubmitReceiptMutation,
} from '../../api/purchasesApi';
import type { PurchaseStatus } from '../../api/schema.generated';
import { useAppSelector } from '../../hooks/useAppStore';
import { useMe } from '../../hooks/useMe';
import { useRefetchOnReconnect } from '../../hooks/useRefetchOnReconnect';
import type { BillingService, StoreReceipt } from '../../services/types';
import type { NoticeName } from './PurchaseNotice';

type ActionName = 'purchase' | 'restore' | 'resubmit';

const NOTICE_WITHOUT_PREMIUM: Record<PurchaseStatus, NoticeName> = {
  pending: 'pending',
  paid: 'ended',
  failed: 'failed',
};

export function usePurchaseFlow(billing: BillingService) {
  const { user } = useMe();
  const unconfirmedReceipt = useAppSelector(
    state => state.purchase.unconfirmedReceipt,
  );
  const [submitReceipt, submission] = useSubmitReceiptMutation();
  const [reportPaymentFailure] = useReportPaymentFailureMutation();
  const [runningAction, setRunningAction] = useState<ActionName | null>(null);
  const [outcome, setOutcome] = useState<NoticeName | null>(null);

  async function runAction(
    name: ActionName,
    action: () => Promise<NoticeName | null>,
  ) {
    setRunningAction(name);
    submission.reset();
    // Only the billing service rejects; a mutation resolves with its error.
    setOutcome(await action().catch((): NoticeName => 'storeUnreachable'));
    setRunningAction(null);
  }

  async function confirmReceipt(
    storeReceipt: StoreReceipt,
  ): Promise<NoticeName | null> {
    const { data } = await submitReceipt(storeReceipt);
    if (data === undefined) {
      return null;
    }
    return data.isPremium ? 'activated' : NOTICE_WITHOUT_PREMIUM[data.status];
  }

  function purchasePlan() {
    setOutcome(null);
    runAction('purchase', async () => {
      const result = await billing.purchase(user.id);
      if (result.status === 'completed') {
        return confirmReceipt(result.storeReceipt);
      }
      if (result.status === 'pending' && result.storeReceipt) {
        return confirmReceipt(result.storeReceipt);
      }
      if (result.status === 'failed') {
        reportPaymentFailure({ store: billing.store });
      }
      return result.status;
    });
  }

  function restorePurchase() {
    runAction('restore', async () => {
      const storeReceipt = await billing.restore();
      if (storeReceipt !== null) {
        return confirmReceipt(storeReceipt);
      }
      // The App Store issues no receipt until a pending payment completes.
      return outcome === 'pending' ? 'pending' : 'nothingToRestore';
    });
  }

  function resubmitReceipt() {
    if (unconfirmedReceipt !== null && runningAction === null) {
      runAction('resubmit', () => confirmReceipt(unconfirmedReceipt));
    }
  }

  const resubmitOnMount = useEffectEvent(resubmitReceipt);
  useEffect(() => resubmitOnMount(), []);
  useRefetchOnReconnect(resubmitReceipt);

  const isFirstSubmission =
    runningAction === 'purchase' || runningAction === 'restore';

  return {
    runningAction,
    outcome,
    hasUnconfirmedReceipt: unconfirmedReceipt !== null && !isFirstSubmission,
    rejection: unconfirmedReceipt === null ? submission.error : undefined,
    purchasePlan,
    restorePurchase,
    resubmitReceipt,
  };
}
