import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import {
  writeDisplayed,
  writeHidden,
} from '../store/outbox/displayedWritesSlice';
import {
  writeQueued,
  writeRemoved,
  writeRetried,
  type OutboxItem,
  type Write,
} from '../store/outbox/outboxSlice';
import type { WriteType } from '../store/outbox/queuedEndpoints';
import { useAppDispatch, useAppSelector } from './useAppStore';

type OutboxActions = {
  /** Returns the id of the new outbox item. */
  enqueueWrite(write: Write): string;
  retryWrite(itemId: string): void;
  discardWrite(itemId: string): void;
};

type ItemOfType<Type extends WriteType> = Extract<OutboxItem, { type: Type }>;

export function useOutboxActions(): OutboxActions {
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      enqueueWrite: write => dispatch(writeQueued(write)).payload.id,
      retryWrite: itemId => dispatch(writeRetried(itemId)),
      discardWrite: itemId => dispatch(writeRemoved(itemId)),
    }),
    [dispatch],
  );
}

/** Suppresses the failure toast of the outbox item `itemId` while the caller, which shows its error, is focused. */
export function useSuppressFailureToast(itemId: string | undefined): void {
  const dispatch = useAppDispatch();

  useFocusEffect(
    useCallback(() => {
      if (itemId !== undefined) {
        dispatch(writeDisplayed(itemId));
        return () => dispatch(writeHidden(itemId));
      }
    }, [dispatch, itemId]),
  );
}

/** Returns the outbox items of `type`, oldest first. */
export function useOutboxItems<Type extends WriteType>(
  type: Type,
): ItemOfType<Type>[] {
  return useAppSelector(
    state =>
      state.outbox.items.filter(
        (item): item is ItemOfType<Type> => item.type === type,
      ),
    shallowEqual,
  );
}
