import type { NoticeName } from './PurchaseNotice';

type PurchaseState = {
  isPremium: boolean;
  hasUnconfirmedReceipt: boolean;
  isPaymentPending: boolean;
  hasPlanFailed: boolean;
  /** The result of the latest purchase or restore. */
  outcome: NoticeName | null;
};

type PurchaseStage = {
  stageName: 'active' | 'unconfirmed' | 'pending' | 'planFailed' | 'offer';
  noticeName: NoticeName | null;
};

/** The offer comes last, so that a member who may already have paid cannot pay again. */
export function getPurchaseStage(state: PurchaseState): PurchaseStage {
  const { outcome } = state;
  if (state.isPremium) {
    const isNew = outcome === 'activated';
    return { stageName: 'active', noticeName: isNew ? outcome : null };
  }
  if (state.hasUnconfirmedReceipt) {
    return { stageName: 'unconfirmed', noticeName: 'unconfirmed' };
  }
  if (state.isPaymentPending) {
    const isError = outcome === 'rejected' || outcome === 'storeUnreachable';
    return { stageName: 'pending', noticeName: isError ? outcome : 'pending' };
  }
  if (state.hasPlanFailed) {
    return { stageName: 'planFailed', noticeName: 'storeUnreachable' };
  }
  return { stageName: 'offer', noticeName: outcome };
}
