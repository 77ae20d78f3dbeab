import { useEffect, useEffectEvent, useState } from 'react';
import { getErrorMessage } from '../../api/errors';
import {
  isReceiptRejection,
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

export type PurchaseFlow = {
  runningAction: ActionName | null;
  outcome: NoticeName | null;
  /** The server's message for the outcome `rejected`. */
  rejectionReason?: string;
  isPaymentPending: boolean;
  hasUnconfirmedReceipt: boolean;
  purchasePlan(): void;
  restorePurchase(): void;
  resubmitReceipt(): void;
};

/** The outcome of an accepted receipt that grants no Premium. */
const INACTIVE_OUTCOMES: Record<PurchaseStatus, NoticeName> = {
  pending: 'pending',
  paid: 'ended',
  failed: 'failed',
};

export function usePurchaseFlow(billing: BillingService): PurchaseFlow {
  const { user } = useMe();
  const unconfirmedReceipt = useAppSelector(
    state => state.purchase.unconfirmedReceipt,
  );
  const [submitReceipt, submission] = useSubmitReceiptMutation();
  const [reportPaymentFailure] = useReportPaymentFailureMutation();
  const [runningAction, setRunningAction] = useState<ActionName | null>(null);
  const [outcome, setOutcome] = useState<NoticeName | null>(null);
  // The App Store issues no receipt for a pending payment, so the server cannot report it.
  const [isPaymentPending, setIsPaymentPending] = useState(false);

  async function runAction(
    name: ActionName,
    action: () => Promise<NoticeName>,
  ) {
    setRunningAction(name);
    setOutcome(null);
    // Only the billing service rejects; a mutation resolves with its error.
    setOutcome(await action().catch((): NoticeName => 'storeUnreachable'));
    setRunningAction(null);
  }

  async function confirmReceipt(receipt: StoreReceipt): Promise<NoticeName> {
    const { data, error } = await submitReceipt(receipt);
    if (data === undefined) {
      return isReceiptRejection(error) ? 'rejected' : 'unconfirmed';
    }
    setIsPaymentPending(data.status === 'pending');
    return data.isPremium ? 'activated' : INACTIVE_OUTCOMES[data.status];
  }

  async function purchasePlan(): Promise<NoticeName> {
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
    setIsPaymentPending(result.status === 'pending');
    return result.status;
  }

  async function restorePurchase(): Promise<NoticeName> {
    const receipt = await billing.restore();
    return receipt === null ? 'nothingToRestore' : confirmReceipt(receipt);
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
    rejectionReason: submission.error && getErrorMessage(submission.error),
    isPaymentPending,
    hasUnconfirmedReceipt: unconfirmedReceipt !== null && !isFirstSubmission,
    purchasePlan: () => runAction('purchase', purchasePlan),
    restorePurchase: () => runAction('restore', restorePurchase),
    resubmitReceipt,
  };
}
