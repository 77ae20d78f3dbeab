import {
  createSelector,
  createSlice,
  nanoid,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { QueryError } from '../../api/errors';
import {
  isForUnlinkedCandidate,
  linkedCandidatesLoaded,
} from '../cache/cacheReducer';
import type { WriteArguments, WriteType } from './queuedEndpoints';

export type Write<Type extends WriteType = WriteType> = {
  [Key in Type]: {
    type: Key;
    args: WriteArguments[Key];
    /** The name of the member whom the write concerns, for the list of unsent items. */
    memberName?: string;
  };
}[Type];

export type OutboxItem<Type extends WriteType = WriteType> = Write<Type> & {
  id: string;
  createdAt: string;
  /** A `sent` item stays until the queries that it invalidated are refetched, so no screen reverts. */
  status: 'waiting' | 'sent' | 'failed';
  error?: QueryError;
};

export type OutboxState = { items: OutboxItem[] };

const initialState: OutboxState = { items: [] };

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    writeQueued: {
      prepare: (write: Write): { payload: OutboxItem } => ({
        payload: {
          ...write,
          id: nanoid(),
          createdAt: new Date().toISOString(),
          status: 'waiting',
        },
      }),
      reducer(state, action: PayloadAction<OutboxItem>) {
        state.items.push(action.payload);
      },
    },
    writeSent(state, action: PayloadAction<string>) {
      updateItem(state, action.payload, { status: 'sent' });
    },
    writeFailed(
      state,
      { payload }: PayloadAction<{ id: string; error: QueryError }>,
    ) {
      updateItem(state, payload.id, { status: 'failed', error: payload.error });
    },
    writeRetried(state, action: PayloadAction<string>) {
      updateItem(state, action.payload, {
        status: 'waiting',
        error: undefined,
      });
    },
    writeRemoved(state, action: PayloadAction<string>) {
      state.items = state.items.filter(item => item.id !== action.payload);
    },
  },
  extraReducers: builder =>
    builder.addCase(linkedCandidatesLoaded, (state, action) => {
      state.items = state.items.filter(
        item => !isForUnlinkedCandidate(item.args, action.payload),
      );
    }),
});

function updateItem(
  state: OutboxState,
  id: string,
  changes: Pick<OutboxItem, 'status' | 'error'>,
): void {
  const item = state.items.find(candidate => candidate.id === id);
  if (item !== undefined) {
    Object.assign(item, changes);
  }
}

export const {
  writeFailed,
  writeQueued,
  writeRemoved,
  writeRetried,
  writeSent,
} = outboxSlice.actions;

export const selectUnsentItems = createSelector(
  (state: { outbox: OutboxState }) => state.outbox.items,
  items => items.filter(item => item.status !== 'sent'),
);
