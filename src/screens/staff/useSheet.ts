import { useRef, useState } from 'react';
import type { SheetProps } from '../../components/Sheet';

export type SheetStateProps = Pick<
  SheetProps,
  'isOpen' | 'onClose' | 'onClosed'
>;

type SheetState = {
  openSheet(): void;
  /** Resolves once the sheet has closed, when navigating is safe. */
  closeSheet(): Promise<void>;
  sheetProps: SheetStateProps;
};

export function useSheet(): SheetState {
  const [isOpen, setIsOpen] = useState(false);
  const closedPromise = useRef(Promise.resolve());
  const resolveClosed = useRef<() => void>(undefined);

  function openSheet() {
    closedPromise.current = new Promise(resolve => {
      resolveClosed.current = resolve;
    });
    setIsOpen(true);
  }

  function closeSheet() {
    setIsOpen(false);
    return closedPromise.current;
  }

  return {
    openSheet,
    closeSheet,
    sheetProps: {
      isOpen,
      onClose: closeSheet,
      onClosed: () => resolveClosed.current?.(),
    },
  };
}
