import { useEffect } from 'react';

import { useStores } from '@/contexts/AppContext';
import { selectSession } from '@/stores/sessions/sessionsStore';

/** For a screen that shows a ConnectionBanner. */
export function useConnectOnMount(serverId: string): void {
  const { sessions } = useStores();
  useEffect(() => {
    // After a refusal, connecting asks for the password at once. The banner explains why first.
    const { failure } = selectSession(sessions.getState(), serverId);
    if (failure?.kind !== 'signInRefused') void sessions.getState().connect(serverId);
  }, [serverId, sessions]);
}
