import { useRef } from 'react';

type DeferredAction = {
  closeSheet(deferredAction?: () => void): void;
  /** For the sheet's `onClosed`. */
  runDeferredAction(): void;
};

/** Defers an action until a sheet has closed, because iOS cannot present two modals at once. */
export function useDeferredAction(onClose: () => void): DeferredAction {
  const actionRef = useRef<() => void>(undefined);

  function closeSheet(deferredAction?: () => void) {
    actionRef.current = deferredAction;
    onClose();
  }

  function runDeferredAction() {
    actionRef.current?.();
    actionRef.current = undefined;
  }

  return { closeSheet, runDeferredAction };
}
