import { useRef } from 'react';

interface ActionAfterClose {
  closeWithAction: (action: () => void) => void;
  /** Pass it to the Sheet. */
  onHidden: () => void;
}

/** Defers an action until a Sheet is hidden. iOS cannot navigate or present another modal before then. */
export function useActionAfterClose(onClose: () => void): ActionAfterClose {
  const pendingAction = useRef<(() => void) | null>(null);
  return {
    closeWithAction: (action) => {
      pendingAction.current = action;
      onClose();
    },
    onHidden: () => {
      const action = pendingAction.current;
      pendingAction.current = null;
      action?.();
    },
  };
}
