import { getPurchaseStage } from './purchaseStage';

const INITIAL_STATE = {
  isPremium: false,
  hasUnconfirmedReceipt: false,
  isPaymentPending: false,
  hasPlanFailed: false,
  outcome: null,
};

test.each([
  [{}, 'offer', null],
  [{ outcome: 'failed' }, 'offer', 'failed'],
  [{ hasPlanFailed: true }, 'planFailed', 'storeUnreachable'],
  [{ isPaymentPending: true, hasPlanFailed: true }, 'pending', 'pending'],
  [
    { isPaymentPending: true, outcome: 'nothingToRestore' },
    'pending',
    'pending',
  ],
  [{ isPaymentPending: true, outcome: 'rejected' }, 'pending', 'rejected'],
  [
    { hasUnconfirmedReceipt: true, isPaymentPending: true },
    'unconfirmed',
    'unconfirmed',
  ],
  [{ isPremium: true, outcome: 'activated' }, 'active', 'activated'],
  [{ isPremium: true, outcome: 'failed' }, 'active', null],
])('%j is the stage %s with the notice %s', (state, stageName, noticeName) => {
  expect(getPurchaseStage({ ...INITIAL_STATE, ...state })).toEqual({
    stageName,
    noticeName,
  });
});
