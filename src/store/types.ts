import type {
  ListenerEffectAPI,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { Transports } from '../api/baseApi';
import type { ServerEventPayloads } from '../api/schema.generated';
import type { createRootReducer } from './rootReducer';

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;

export type AppDispatch = ThunkDispatch<RootState, Transports, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Transports,
  UnknownAction
>;

export type AppListenerApi = ListenerEffectAPI<RootState, AppDispatch>;

export type ServerEventHandlers = {
  [Name in keyof ServerEventPayloads]: (
    payload: ServerEventPayloads[Name],
  ) => AppThunk;
};
