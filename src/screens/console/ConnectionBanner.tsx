import { useEffect, useState, type ComponentProps, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { ChangedHostKeySheet, type HostKeyChange } from '@/components/prompts/ChangedHostKeySheet';
import { StatusBanner } from '@/components/ui/StatusBanner';
import { INTERRUPT_TIMEOUT_MS } from '@/constants/limits';
import { spacing } from '@/constants/theme';
import { useStores } from '@/contexts/AppContext';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import { describeFailure } from '@/services/remote/describeFailure';
import type { Server, TrustedHostKey } from '@/services/storage/serverSchema';
import { isSessionOpen, type Session } from '@/stores/sessions/sessionReducer';

type Banner = ComponentProps<typeof StatusBanner>;

interface ConnectionBannerProps {
  server: Server;
  session: Session;
  onEditServer: (serverId: string) => void;
}

/** Explains every state in which the user cannot run a command, and offers the next step. */
export function ConnectionBanner({ server, session, onEditServer }: ConnectionBannerProps): ReactElement {
  const { sessions, servers, network, toast } = useStores();
  const isOnline = useStore(network, (state) => state.isConnected);
  const hasInterruptTimedOut = useInterruptTimeout(session.interruptedAt);
  const hostKeySheet = useSheetTarget<HostKeyChange>();
  const failedServerId = session.failure?.jumpServer?.id ?? server.id;
  const connect = (): void => void sessions.getState().connect(server.id);
  const disconnect = (): void => void sessions.getState().disconnect(server.id);

  function replaceHostKey(trustedHostKey: TrustedHostKey): void {
    servers
      .getState()
      .updateServer(hostKeySheet.target?.jumpServer?.id ?? server.id, { trustedHostKey })
      .then(connect, (error: unknown) => toast.getState().showError(error, 'Could not save the new key. Try again.'));
  }

  function getBanner(): Banner | null {
    const { state, failure } = session;
    if (!isOnline) return { tone: 'warning', icon: 'wifi-off', ...describeFailure({ kind: 'offline' }) };
    if (hasInterruptTimedOut) {
      return {
        tone: 'warning',
        title: 'The command has not stopped',
        message: 'Some calls cannot be interrupted. Keep waiting, or disconnect and lose this session’s variables.',
        actions: [{ label: 'Disconnect now', onPress: disconnect }],
      };
    }
    if (isSessionOpen(state)) return null;
    if (state === 'connecting') {
      return {
        tone: 'busy',
        title: `Connecting to ${server.host}`,
        actions: [{ label: 'Cancel', onPress: disconnect }],
      };
    }
    const reconnect = { label: 'Reconnect', onPress: connect };
    if (!failure || failure.kind === 'offline') {
      return { tone: 'info', icon: 'lan-disconnect', title: 'Not connected', actions: [reconnect] };
    }
    if (state === 'closed') return { tone: 'warning', ...describeFailure(failure), actions: [reconnect] };
    if (failure.kind === 'hostKeyChanged') {
      const actions = [{ label: 'Compare fingerprints', onPress: () => hostKeySheet.open(failure) }];
      return { tone: 'error', icon: 'shield-alert', ...describeFailure(failure), actions };
    }
    const needsPassword =
      failure.kind === 'signInRefused' && servers.getState().getServer(failedServerId)?.authMethod === 'password';
    const actions = [
      { label: 'Edit server', onPress: () => onEditServer(failedServerId) },
      { label: needsPassword ? 'Re-enter password' : 'Try again', onPress: connect },
    ];
    return { tone: 'error', ...describeFailure(failure), actions };
  }

  const banner = getBanner();
  return (
    <>
      {banner && (
        <ScrollView
          style={styles.frame}
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
        >
          <StatusBanner {...banner} />
        </ScrollView>
      )}
      {hostKeySheet.target && (
        <ChangedHostKeySheet
          isVisible={hostKeySheet.isVisible}
          serverName={server.name}
          change={hostKeySheet.target}
          onClose={hostKeySheet.close}
          onReplace={replaceHostKey}
        />
      )}
    </>
  );
}

function useInterruptTimeout(interruptedAt: number | undefined): boolean {
  const [expiredInterrupt, setExpiredInterrupt] = useState<number | null>(null);
  useEffect(() => {
    if (interruptedAt === undefined) return;
    const remainingMs = interruptedAt + INTERRUPT_TIMEOUT_MS - Date.now();
    const timer = setTimeout(() => setExpiredInterrupt(interruptedAt), remainingMs);
    return () => clearTimeout(timer);
  }, [interruptedAt]);
  return interruptedAt === expiredInterrupt;
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0 },
  content: { padding: spacing.md },
});
