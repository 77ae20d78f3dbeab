import {
  buildErrorResult,
  NETWORK_ERROR_RESULT,
} from '../../test-support/fakeTransports';
import { startTestSession } from '../../test-support/testSession';
import { purchasesApi } from '../api/purchasesApi';
import { eraseAccountData } from './session';

const RECEIPT = { store: 'app_store', receipt: '1001' };

async function submitReceiptAndExit(result) {
  const { stop, store } = await startTestSession({ 'POST /purchases': result });
  await store.dispatch(purchasesApi.endpoints.submitReceipt.initiate(RECEIPT));
  await stop();
}

async function readReceiptAfterRestart() {
  const { store } = await startTestSession();
  return store.getState().purchase.unconfirmedReceipt;
}

test.each([
  ['a network error', NETWORK_ERROR_RESULT],
  ['a store outage', buildErrorResult('store_unavailable')],
  ['a rate limit', buildErrorResult('rate_limit_exceeded')],
])('a receipt survives %s and a restart', async (_, result) => {
  await submitReceiptAndExit(result);

  expect(await readReceiptAfterRestart()).toEqual(RECEIPT);
});

test.each([
  ['accepted', { status: 'paid', isPremium: true, premiumUntil: null }],
  ['rejected', buildErrorResult('receipt_rejected')],
  ['owned by another account', buildErrorResult('receipt_of_another_account')],
])('a receipt that is %s is discarded', async (_, result) => {
  await submitReceiptAndExit(result);

  expect(await readReceiptAfterRestart()).toBeNull();
});

test('sign-out erases the receipt', async () => {
  await submitReceiptAndExit(NETWORK_ERROR_RESULT);

  await eraseAccountData();

  expect(await readReceiptAfterRestart()).toBeNull();
});
