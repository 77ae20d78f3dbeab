import { nanoid } from '@reduxjs/toolkit';
import type {
  BillingPlan,
  BillingService,
  PurchaseResult,
  StoreReceipt,
} from '../../src/services/types';

export const PURCHASE_OUTCOMES = [
  'completed',
  'failed',
  'pending',
  'cancelled',
  'invalidReceipt',
] as const;

type PurchaseOutcome = (typeof PURCHASE_OUTCOMES)[number];

const STORE = 'app_store';

const PLAN: BillingPlan = {
  productId: 'app.baytain.premium.monthly',
  localizedPrice: '£9.99',
  period: 'month',
};

/** Issues the receipts that the development server's fake verifier accepts or rejects. */
export class FakeBillingService implements BillingService {
  readonly store = STORE;
  private nextOutcome: PurchaseOutcome = 'completed';
  private lastCompletedReceipt: StoreReceipt | null = null;

  /** Applies `outcome` to one purchase; the purchases after it complete. */
  setNextOutcome(outcome: PurchaseOutcome): void {
    this.nextOutcome = outcome;
  }

  async getPlan(): Promise<BillingPlan> {
    return PLAN;
  }

  async purchase(userId: string): Promise<PurchaseResult> {
    const outcome = this.nextOutcome;
    this.nextOutcome = 'completed';

    switch (outcome) {
      case 'completed':
        this.lastCompletedReceipt = createReceipt(`fake-active:${userId}`);
        return { status: 'completed', storeReceipt: this.lastCompletedReceipt };
      case 'invalidReceipt':
        return {
          status: 'completed',
          storeReceipt: createReceipt(`fake-invalid:${nanoid()}`),
        };
      default:
        return { status: outcome };
    }
  }

  async restore(): Promise<StoreReceipt | null> {
    return this.lastCompletedReceipt;
  }
}

function createReceipt(receipt: string): StoreReceipt {
  return { store: STORE, receipt };
}
