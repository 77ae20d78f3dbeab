import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  createTransform,
  getStoredState,
  type PersistConfig,
  type PersistedState,
} from 'redux-persist';
import type { OutboxItem, OutboxState } from './outboxSlice';

/** A new `version` needs a `migrate` function, and a test that opens the previous format. */
export const outboxPersistConfig: PersistConfig<OutboxState> = {
  key: 'outbox',
  version: 1,
  storage: AsyncStorage,
  transforms: [createTransform(omitSentItems, null, { whitelist: ['items'] })],
  // After the default timeout, redux-persist would overwrite the stored items.
  timeout: 0,
};

/** Rejects after a read error, where redux-persist would overwrite the stored items. */
export async function readStoredOutbox(): Promise<PersistedState> {
  // The library declares the result as a plain object.
  return (await getStoredState(outboxPersistConfig)) as PersistedState;
}

function omitSentItems(items: OutboxItem[]): OutboxItem[] {
  return items.filter(item => item.status !== 'sent');
}
