import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryStatus, type InfiniteData } from '@reduxjs/toolkit/query';
import { createTransform, type PersistConfig } from 'redux-persist';
import {
  getActingProfileId,
  type CacheEntry,
  type CacheState,
} from './cacheReducer';
import {
  CHAT_ENDPOINT_NAMES,
  DETAIL_ENDPOINT_NAMES,
  PERSISTED_ENDPOINT_NAMES,
} from './persistedEndpoints';

/** Increment it when a persisted response changes shape: the stored cache is then discarded. */
const CACHE_VERSION = 1;

export const MAX_ENTRY_COUNT = 100;

/** At 3 bytes per character, the stored value stays below Android's 2 MB row limit. */
export const MAX_CHARACTER_COUNT = 500_000;

type CacheEntries = Record<string, CacheEntry>;

export const cachePersistConfig: PersistConfig<CacheState> = {
  key: 'api',
  version: CACHE_VERSION,
  storage: AsyncStorage,
  whitelist: ['mutations', 'provided', 'queries'],
  // RTK Query merges the stored state itself, through extractRehydrationInfo.
  stateReconciler: false,
  transforms: [
    // Rehydration requires this key, and no mutation result is stored.
    createTransform(() => ({}), null, { whitelist: ['mutations'] }),
    createTransform(selectTagsToPersist, null, { whitelist: ['provided'] }),
    createTransform(selectEntriesToPersist, null, { whitelist: ['queries'] }),
  ],
  migrate: async state =>
    state?._persist.version === CACHE_VERSION ? state : undefined,
  throttle: 500,
  timeout: 0,
};

/** Keeps the lists, then the most recently fetched details, up to the count and size limits. */
export function selectEntriesToPersist(entries: CacheEntries): CacheEntries {
  const rankedEntries = Object.entries(entries)
    .filter(([, entry]) => isPersisted(entry))
    .sort(([, first], [, second]) => compareEntries(first, second))
    .slice(0, MAX_ENTRY_COUNT);

  const selectedEntries: CacheEntries = {};
  let remainingCharacterCount = MAX_CHARACTER_COUNT;
  for (const [cacheKey, entry] of rankedEntries) {
    const storedEntry = toStoredEntry(entry);
    const characterCount = JSON.stringify(storedEntry).length;
    if (characterCount <= remainingCharacterCount) {
      selectedEntries[cacheKey] = storedEntry;
      remainingCharacterCount -= characterCount;
    }
  }
  return selectedEntries;
}

/** With its tags, a restored entry is dropped by an event even if no screen has shown it yet. */
function selectTagsToPersist(
  { keys }: CacheState['provided'],
  _stateKey: PropertyKey,
  { queries }: CacheState,
) {
  const tagEntries = Object.entries(keys).filter(([cacheKey]) =>
    isPersisted(queries[cacheKey] ?? {}),
  );
  return { keys: Object.fromEntries(tagEntries) };
}

function isPersisted({
  data,
  endpointName,
  originalArgs,
}: CacheEntry): boolean {
  const isGuardianChatView =
    CHAT_ENDPOINT_NAMES.has(endpointName) &&
    getActingProfileId(originalArgs) !== undefined;
  return (
    data !== undefined &&
    PERSISTED_ENDPOINT_NAMES.has(endpointName) &&
    !isGuardianChatView
  );
}

function compareEntries(first: CacheEntry, second: CacheEntry): number {
  const getRank = (entry: CacheEntry) =>
    Number(DETAIL_ENDPOINT_NAMES.has(entry.endpointName));
  const getFetchTime = (entry: CacheEntry) => entry.fulfilledTimeStamp ?? 0;
  return (
    getRank(first) - getRank(second) ||
    getFetchTime(second) - getFetchTime(first)
  );
}

/** A stored entry is always fulfilled: a restored pending status would prevent its refetch. */
function toStoredEntry(entry: CacheEntry) {
  const { data } = entry;
  return {
    ...entry,
    status: QueryStatus.fulfilled,
    error: undefined,
    data: isPagedData(data)
      ? {
          pages: data.pages.slice(0, 1),
          pageParams: data.pageParams.slice(0, 1),
        }
      : data,
  };
}

function isPagedData(data: unknown): data is InfiniteData<unknown, unknown> {
  return data instanceof Object && 'pageParams' in data;
}
