import {
  createAction,
  createNextState,
  isRejectedWithValue,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { baseApi } from '../../api/baseApi';
import { hasErrorCode, type QueryError } from '../../api/errors';
import type { ErrorCode } from '../../api/schema.generated';
import { CHAT_ENDPOINT_NAMES } from './persistedEndpoints';

export type CacheState = ReturnType<typeof baseApi.reducer>;

/** The fields of an RTK Query cache entry that this app reads. */
export type CacheEntry = {
  endpointName?: string;
  originalArgs?: unknown;
  data?: unknown;
  error?: unknown;
  fulfilledTimeStamp?: number;
};

const ACCESS_ERROR_CODES: ErrorCode[] = [
  'account_blocked',
  'guardian_chat_access_disabled',
  'guardian_link_inactive',
  'not_found',
  'permission_denied',
  'verification_required',
];

/** The payload lists the profile id of every candidate whom the guardian may still act for. */
export const linkedCandidatesLoaded = createAction<string[]>(
  'cache/linkedCandidatesLoaded',
);

/** The payload is the profile id of the candidate whose chats the guardian may no longer read. */
export const guardianChatAccessEnded = createAction<string>(
  'cache/guardianChatAccessEnded',
);

/** RTK Query keeps `data` after a failed refetch. This erases it when access has ended. */
export function reduceCache(
  state: CacheState | undefined,
  action: UnknownAction,
): CacheState {
  const nextState = baseApi.reducer(state, action);
  if (isRejectedWithValue(action)) {
    return eraseData(nextState, hasAccessError);
  }
  if (linkedCandidatesLoaded.match(action)) {
    return eraseData(nextState, entry =>
      isForUnlinkedCandidate(entry.originalArgs, action.payload),
    );
  }
  if (guardianChatAccessEnded.match(action)) {
    return eraseData(
      nextState,
      entry =>
        CHAT_ENDPOINT_NAMES.has(entry.endpointName) &&
        getActingProfileId(entry.originalArgs) === action.payload,
    );
  }
  return nextState;
}

export function getActingProfileId(args: unknown): unknown {
  return args instanceof Object && 'actingProfileId' in args
    ? args.actingProfileId
    : undefined;
}

export function isForUnlinkedCandidate(
  args: unknown,
  linkedProfileIds: unknown[],
): boolean {
  const profileId = getActingProfileId(args);
  return profileId !== undefined && !linkedProfileIds.includes(profileId);
}

function hasAccessError(entry: CacheEntry): boolean {
  // baseApi declares no endpoints itself, so its entries type `error` as unknown.
  const error = entry.error as QueryError | undefined;
  return ACCESS_ERROR_CODES.some(code => hasErrorCode(error, code));
}

function eraseData(
  state: CacheState,
  predicate: (entry: CacheEntry) => boolean,
): CacheState {
  return createNextState(state, draft => {
    for (const entry of Object.values(draft.queries)) {
      if (entry !== undefined && predicate(entry)) {
        // updateQueryData skips an entry only if the key is absent.
        delete entry.data;
      }
    }
  });
}
