import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useStores } from '@/contexts/AppContext';
import type { ScriptReference } from '@/services/storage/HistoryRepository';

type OpenScriptError = (script: ScriptReference, errorPosition: { line: number; column: number }) => void;

/** Returns a function that shows an error's line in the editor, returning to that editor when it is already open. */
export function useOpenScriptError(): OpenScriptError {
  const navigation = useNavigation();
  const { scripts, toast } = useStores();
  return useCallback(
    ({ id: scriptId }, errorPosition) => {
      if (scriptId === undefined || !scripts.getState().scripts.some(({ id }) => id === scriptId)) {
        return toast.getState().showToast('This script is not on this phone.', 'info');
      }
      navigation.navigate('ScriptEditor', { scriptId, errorPosition }, { pop: true });
    },
    [navigation, scripts, toast],
  );
}
