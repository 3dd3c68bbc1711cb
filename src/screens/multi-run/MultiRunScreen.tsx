import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { format } from 'date-fns';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { VirtualList } from '@/components/ui/VirtualList';
import { spacing } from '@/constants/theme';
import { useServices, useStores } from '@/contexts/AppContext';
import type { RootScreenProps } from '@/navigation/routes';
import { formatRunReport } from '@/stores/multi-run/formatRunReport';
import { isRunActive, listByStatus, sortServerRuns, type MultiRun } from '@/stores/multi-run/MultiRun';
import { formatCount } from '@/utils/formatCount';

import { RetryButton } from './RetryButton';
import { RunSummary } from './RunSummary';
import { ServerRunCard } from './ServerRunCard';

export function MultiRunScreen({ navigation }: RootScreenProps<'MultiRun'>): ReactElement | null {
  const { files } = useServices();
  const { multiRun, toast } = useStores();
  const run = useStore(multiRun, (state) => state.run);
  const openOutput = useCallback(
    (serverId: string) => navigation.navigate('MultiRunOutput', { serverId }),
    [navigation],
  );

  function shareReport(finishedRun: MultiRun): void {
    const name = `poshdeck-run-${format(finishedRun.startedAt, 'yyyy-MM-dd-HHmm')}.txt`;
    files
      .shareFile({ name, mimeType: 'text/plain', bytes: utf8fromStringLoose(formatRunReport(finishedRun)) })
      .catch((error: unknown) => toast.getState().showError(error, 'Could not share the report. Try again.'));
  }

  // Only the Servers list dismisses a run, so this screen is closed by then.
  if (!run) return null;
  const isActive = isRunActive(run);
  const canRetry = !isActive && listByStatus(run, 'ok').length < run.serverRuns.length;

  return (
    <Screen
      header={
        <ScreenHeader
          title={run.title}
          preservesCase
          subtitle={`${isActive ? 'Running' : 'Finished'} on ${formatCount(run.serverRuns.length, 'server')}`}
          onBack={() => navigation.goBack()}
          trailing={
            isActive ? (
              <IconButton icon="stop" label="Stop all" onPress={multiRun.getState().stopAll} />
            ) : (
              <IconButton icon="export-variant" label="Share report" onPress={() => shareReport(run)} />
            )
          }
        />
      }
      footer={
        canRetry && (
          <View style={styles.actions}>
            <RetryButton run={run} status="failed" />
            <RetryButton run={run} status="stopped" />
          </View>
        )
      }
    >
      <VirtualList
        data={sortServerRuns(run)}
        keyExtractor={({ serverId }) => serverId}
        renderItem={({ item }) => <ServerRunCard serverRun={item} onOpen={openOutput} />}
        ListHeaderComponent={<RunSummary run={run} />}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  actions: { gap: spacing.sm },
});
