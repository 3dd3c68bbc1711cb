import { useCallback } from 'react';

import { useServices, useStores } from '@/contexts/AppContext';

/** Returns a function that copies text and confirms it with a toast. */
export function useCopyText(): (text: string) => void {
  const { copyText } = useServices();
  const { toast } = useStores();
  return useCallback(
    (text) => {
      const { showToast, showError } = toast.getState();
      copyText(text).then(
        () => showToast('Copied'),
        (error: unknown) => showError(error, 'Could not copy. Try a smaller selection.'),
      );
    },
    [copyText, toast],
  );
}
