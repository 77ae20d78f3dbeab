import { createAction } from '@reduxjs/toolkit';
import { getErrorMessage } from '../../api/errors';
import { showErrorToast } from '../../utils/toast';
import { addAppListener } from '../listeners';
import type { AppThunk } from '../types';
import { writeFailed } from './outboxSlice';
import { processOutbox } from './processOutbox';

const outboxStarted = createAction('outbox/started');

/** The outbox runs until the store's listeners are cleared. */
export function startOutbox(flushStorage: () => Promise<unknown>): AppThunk {
  return dispatch => {
    dispatch(
      addAppListener({
        actionCreator: writeFailed,
        effect: ({ payload }, { getState }) => {
          if (!getState().displayedWrites.itemIds.includes(payload.id)) {
            showErrorToast(getErrorMessage(payload.error));
          }
        },
      }),
    );
    dispatch(
      addAppListener({
        actionCreator: outboxStarted,
        effect: (_, listenerApi) => processOutbox(listenerApi, flushStorage),
      }),
    );
    dispatch(outboxStarted());
  };
}
