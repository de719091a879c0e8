import { useRef } from 'react';

export interface ActionAfterHide {
  closeThenRun: (action: () => void) => void;
  /** Pass it as the modal's `onHidden`. */
  runPendingAction: () => void;
}

/** iOS cannot present a picker or remove a screen while a modal over it is still visible. */
export function useActionAfterHide(closeModal: () => void): ActionAfterHide {
  const pendingActionRef = useRef<(() => void) | null>(null);
  return {
    closeThenRun(action) {
      pendingActionRef.current = action;
      closeModal();
    },
    runPendingAction() {
      const action = pendingActionRef.current;
      pendingActionRef.current = null;
      action?.();
    },
  };
}
