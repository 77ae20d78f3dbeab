import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSlice } from '@reduxjs/toolkit';
import type { PersistConfig } from 'redux-persist';
import { isReceiptRejection, purchasesApi } from '../api/purchasesApi';
import type { StoreReceipt } from '../services/types';

type PurchaseState = { unconfirmedReceipt: StoreReceipt | null };

const initialState: PurchaseState = { unconfirmedReceipt: null };
const { submitReceipt } = purchasesApi.endpoints;

/** Keeps a receipt until the server has accepted or rejected it. */
export const purchaseSlice = createSlice({
  name: 'purchase',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addMatcher(submitReceipt.matchPending, (state, { meta }) => {
        state.unconfirmedReceipt = meta.arg.originalArgs;
      })
      .addMatcher(submitReceipt.matchFulfilled, () => initialState)
      .addMatcher(submitReceipt.matchRejected, (state, { payload }) => {
        if (isReceiptRejection(payload)) {
          state.unconfirmedReceipt = null;
        }
      }),
});

export const purchasePersistConfig: PersistConfig<PurchaseState> = {
  key: 'purchase',
  version: 1,
  storage: AsyncStorage,
  // After the default timeout, redux-persist would overwrite the stored receipt.
  timeout: 0,
};
