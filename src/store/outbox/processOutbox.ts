import { isAnyOf } from '@reduxjs/toolkit';
import { baseApi } from '../../api/baseApi';
import {
  hasErrorCode,
  isTransportError,
  type QueryError,
} from '../../api/errors';
import { connectionRestored, serverResponded } from '../connectionSlice';
import type { AppListenerApi, AppThunk, RootState } from '../types';
import {
  writeFailed,
  writeQueued,
  writeRemoved,
  writeSent,
  type OutboxItem,
  type Write,
} from './outboxSlice';
import {
  PRIORITY_WRITE_TYPES,
  queuedEndpoints,
  type WriteArguments,
  type WriteType,
} from './queuedEndpoints';

const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;
const MAX_SERVER_ERROR_RETRIES = 4;

const shouldEndBackoff = isAnyOf(
  connectionRestored,
  serverResponded,
  writeQueued,
);

type WriteResult = Promise<{ error?: QueryError }>;

const endpointsByType: {
  [Type in WriteType]: {
    initiate(
      args: WriteArguments[Type],
      options: { track: boolean },
    ): AppThunk<WriteResult>;
  };
} = queuedEndpoints;

/** Sends the waiting items one at a time, until the listener is cancelled. */
export async function processOutbox(
  listenerApi: AppListenerApi,
  flushStorage: () => Promise<unknown>,
): Promise<void> {
  const { condition, dispatch, getState, pause } = listenerApi;
  let retryErrors: QueryError[] = [];

  while (true) {
    const item = selectNextItem(getState());
    if (item === undefined) {
      await condition((_, state) => selectNextItem(state) !== undefined);
      continue;
    }

    await pause(flushStorage());
    const { error } = await pause(dispatch(sendWrite(item)));
    if (error === undefined) {
      dispatch(writeSent(item.id));
      dispatch(removeAfterRefetch(item.id));
      retryErrors = [];
    } else if (shouldRetry(error, retryErrors)) {
      await condition(shouldEndBackoff, getBackoffMs(retryErrors.length));
      retryErrors.push(error);
    } else {
      dispatch(writeFailed({ id: item.id, error }));
      retryErrors = [];
    }
  }
}

function selectNextItem(state: RootState): OutboxItem | undefined {
  const items = state.outbox.items.filter(item => item.status === 'waiting');
  return (
    items.find(item => PRIORITY_WRITE_TYPES.includes(item.type)) ?? items[0]
  );
}

function sendWrite<Type extends WriteType>(
  write: Write<Type>,
): AppThunk<WriteResult> {
  return endpointsByType[write.type].initiate(write.args, { track: false });
}

/** An outage is retried without limit; a server error must not block the queue forever. */
function shouldRetry(error: QueryError, retryErrors: QueryError[]): boolean {
  return isServerError(error)
    ? retryErrors.filter(isServerError).length < MAX_SERVER_ERROR_RETRIES
    : isTransportError(error) || hasErrorCode(error, 'service_unavailable');
}

function isServerError(error: QueryError): boolean {
  return hasErrorCode(error, 'internal_error');
}

function getBackoffMs(retryCount: number): number {
  return Math.min(INITIAL_BACKOFF_MS * 2 ** retryCount, MAX_BACKOFF_MS);
}

function removeAfterRefetch(itemId: string): AppThunk<Promise<void>> {
  return async dispatch => {
    await Promise.all(dispatch(baseApi.util.getRunningQueriesThunk()));
    dispatch(writeRemoved(itemId));
  };
}
