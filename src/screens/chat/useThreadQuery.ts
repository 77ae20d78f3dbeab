import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { trimCachedMessages } from '../../api/chatCache';
import {
  useGetChatQuery,
  useListMessagesQuery,
} from '../../api/chatQueriesApi';
import type { ChatResponse } from '../../api/schema.generated';
import { useActorQuery } from '../../hooks/useActor';
import { useAppDispatch } from '../../hooks/useAppStore';
import { listGaps } from '../../utils/messageSequence';
import type { QueryResult } from '../shared/QueryView';

/** Loads a thread, then fetches every gap in its sequence numbers. */
export function useThreadQuery(
  interestId: string,
  isEnabled: boolean,
): QueryResult<ChatResponse> {
  const dispatch = useAppDispatch();
  const chatQuery = { ...useActorQuery(), interestId };
  const { currentData, error, isFetching, refetch } = useGetChatQuery(
    isEnabled ? chatQuery : skipToken,
  );

  // A running refetch can close the gap itself.
  const gap = isFetching
    ? undefined
    : listGaps(currentData?.messages ?? []).at(0);
  const gapResult = useListMessagesQuery(
    gap ? { ...chatQuery, ...gap } : skipToken,
  );

  useEffect(
    () => () => {
      dispatch(trimCachedMessages(interestId));
    },
    [dispatch, interestId],
  );

  function refetchThread() {
    if (gap !== undefined) {
      gapResult.refetch();
    }
    return refetch();
  }

  return {
    currentData,
    error: error ?? gapResult.error,
    isFetching,
    refetch: refetchThread,
  };
}
