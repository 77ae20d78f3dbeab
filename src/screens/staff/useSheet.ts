import { useRef, useState } from 'react';

/** The state of a Sheet. `closeSheet` resolves once it has closed, when navigating is safe. */
export function useSheet() {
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

export type SheetStateProps = ReturnType<typeof useSheet>['sheetProps'];
