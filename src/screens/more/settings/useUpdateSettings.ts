import { useStores } from '@/contexts/AppContext';
import type { Settings } from '@/services/storage/settingsSchema';

/** Returns a function that saves settings, and shows a failure as a toast. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { settings, toast } = useStores();
  return (changes) => {
    settings
      .getState()
      .updateSettings(changes)
      .catch((error: unknown) => toast.getState().showError(error, 'The setting could not be saved. Try again.'));
  };
}
