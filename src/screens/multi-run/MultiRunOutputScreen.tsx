import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StatusBanner } from '@/components/ui/StatusBanner';
import { spacing } from '@/constants/theme';
import { useStores } from '@/contexts/AppContext';
import { useCopyText } from '@/hooks/useCopyText';
import type { RootScreenProps } from '@/navigation/routes';
import { selectOutput } from '@/stores/sessions/sessionsStore';
import { formatBlockOutput } from '@/stores/sessions/transcript';
import { formatDuration } from '@/utils/formatDuration';

import { describeServerRun, listOutputLines, STATUS_APPEARANCES } from './describeServerRun';
import { RunOutputList } from './RunOutputList';

/** One server's part of the run. Unlike the Console, opening it does not connect. */
export function MultiRunOutputScreen({ route, navigation }: RootScreenProps<'MultiRunOutput'>): ReactElement | null {
  const { serverId } = route.params;
  const { multiRun, sessions } = useStores();
  const serverRun = useStore(multiRun, ({ run }) => run?.serverRuns.find((other) => other.serverId === serverId));
  const liveOutput = useStore(sessions, (state) => selectOutput(state, serverId));
  const lines = useMemo(() => (serverRun ? listOutputLines(serverRun, liveOutput) : []), [serverRun, liveOutput]);
  const copyText = useCopyText();

  if (!serverRun) return null;
  const { serverName, status, durationMs, problem, execution } = serverRun;
  const { label, icon, color } = STATUS_APPEARANCES[status];
  const exitCode = execution?.result.exitCode;
  const facts = [label, exitCode && `exit code ${exitCode}`, durationMs !== undefined && formatDuration(durationMs)];

  return (
    <Screen
      isFullWidth={lines.length > 0}
      header={
        <ScreenHeader
          title={serverName}
          preservesCase
          subtitle={facts.filter(Boolean).join(' · ')}
          onBack={() => navigation.goBack()}
          trailing={
            execution &&
            lines.length > 0 && (
              <IconButton
                icon="content-copy"
                label="Copy output"
                onPress={() => copyText(formatBlockOutput(execution.output, execution.blockId))}
              />
            )
          }
        />
      }
      footer={
        <View style={lines.length > 0 && styles.padded}>
          <Button
            variant="secondary"
            icon="console"
            label="Open Console"
            onPress={() => navigation.navigate('Console', { serverId })}
          />
        </View>
      }
    >
      {execution?.result.status === 'unknown' && (
        <View style={styles.padded}>
          <StatusBanner tone="warning" title="It may have run" message="Check the server before you retry." />
        </View>
      )}
      {lines.length > 0 ? (
        <RunOutputList lines={lines} output={execution?.output ?? liveOutput} edgeColor={color} />
      ) : (
        <EmptyState
          icon={icon}
          color={color}
          title={describeServerRun(serverRun, liveOutput)}
          message={problem?.message}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  padded: { padding: spacing.md },
});
