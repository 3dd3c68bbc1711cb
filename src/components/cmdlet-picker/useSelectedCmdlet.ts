import { useEffect, useRef, useState } from 'react';

import { useStores } from '@/contexts/AppContext';
import type { CommandMetadata } from '@/powershell/CommandMetadata';
import { getUserMessage } from '@/utils/UserFacingError';

import type { CmdletSummary } from './cmdletRows';

/** Loading while it has neither `metadata` nor `errorMessage`. */
export interface CmdletSelection {
  cmdlet: CmdletSummary;
  metadata?: CommandMetadata;
  errorMessage?: string;
}

interface SelectedCmdlet {
  selection: CmdletSelection | null;
  selectCmdlet: (cmdlet: CmdletSummary) => Promise<void>;
  clearSelection: () => void;
}

export function useSelectedCmdlet(serverId: string | undefined): SelectedCmdlet {
  const { commands } = useStores();
  const [selection, setSelection] = useState<CmdletSelection | null>(null);
  const pendingRead = useRef<AbortController | null>(null);
  useEffect(() => () => pendingRead.current?.abort(), []);

  async function selectCmdlet(cmdlet: CmdletSummary): Promise<void> {
    pendingRead.current?.abort();
    pendingRead.current = new AbortController();
    const { signal } = pendingRead.current;
    setSelection({ cmdlet });
    try {
      const metadata = await commands.getState().readMetadata(cmdlet.name, serverId, signal);
      if (!signal.aborted) setSelection({ cmdlet, metadata });
    } catch (error) {
      if (!signal.aborted)
        setSelection({ cmdlet, errorMessage: getUserMessage(error, 'The server did not send them.') });
    }
  }

  function clearSelection(): void {
    pendingRead.current?.abort();
    setSelection(null);
  }

  return { selection, selectCmdlet, clearSelection };
}
