import { useCallback, useEffect, useRef, useState } from 'react';

import { useServices, useStores } from '@/contexts/AppContext';
import type { Server, TrustedHostKey } from '@/services/storage/serverSchema';
import { testConnection, type ConnectionTestResult } from '@/stores/testConnection';

export type ConnectionTestState = ConnectionTestResult | 'running' | null;

interface ConnectionTestControls {
  state: ConnectionTestState;
  startTest: (
    server: Server,
    secret: string | null,
    onHostKeyTrusted: (hostKey: TrustedHostKey) => void,
  ) => Promise<void>;
  /** Cancels a running test, and removes a result. */
  resetTest: () => void;
}

export function useConnectionTest(): ConnectionTestControls {
  const services = useServices();
  const stores = useStores();
  const [state, setState] = useState<ConnectionTestState>(null);
  const controllerRef = useRef<AbortController>(null);

  const resetTest = useCallback(() => {
    controllerRef.current?.abort();
    setState(null);
  }, []);
  useEffect(() => resetTest, [resetTest]);

  const startTest: ConnectionTestControls['startTest'] = async (server, secret, onHostKeyTrusted) => {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setState('running');
    const result = await testConnection(services, stores, { server, secret, signal, onHostKeyTrusted });
    if (signal.aborted) return;
    const isCancelled = !result.isSuccess && result.failure.kind === 'cancelled';
    if (!isCancelled) services.playHaptic(result.isSuccess ? 'success' : 'error');
    setState(isCancelled ? null : result);
  };

  return { state, startTest, resetTest };
}
