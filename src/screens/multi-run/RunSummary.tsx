import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListSectionTitle } from '@/components/ui/ListSectionTitle';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { StatisticCard } from '@/components/ui/StatisticCard';
import { StatusBanner } from '@/components/ui/StatusBanner';
import { spacing } from '@/constants/theme';
import { useStores } from '@/contexts/AppContext';
import { isUnfinished, listByStatus, type MultiRun } from '@/stores/multi-run/MultiRun';
import { formatCount } from '@/utils/formatCount';

export function RunSummary({ run }: { run: MultiRun }): ReactElement {
  const { multiRun } = useStores();
  const serverCount = run.serverRuns.length;
  const unfinishedCount = run.serverRuns.filter(isUnfinished).length;
  const runningCount = unfinishedCount - listByStatus(run, 'queued').length;
  const stoppedCount = listByStatus(run, 'stopped').length;
  const withheldCount = run.serverRuns.filter(({ problem }) => problem?.kind === 'passwordWithheld').length;

  return (
    <View style={styles.summary}>
      <View style={styles.statistics}>
        <StatisticCard label="OK" value={listByStatus(run, 'ok').length} color="success" />
        <StatisticCard label="Failed" value={listByStatus(run, 'failed').length} color="error" />
        {unfinishedCount === 0 && stoppedCount > 0 ? (
          <StatisticCard label="Stopped" value={stoppedCount} color="textMuted" />
        ) : (
          <StatisticCard label="Running" value={runningCount} color="accent" />
        )}
      </View>
      <ProgressBar label="Servers finished" fraction={1 - unfinishedCount / serverCount} />
      {run.isStopRequested && unfinishedCount > 0 && (
        <StatusBanner
          tone="busy"
          title={`Stopping ${formatCount(unfinishedCount, 'server')}`}
          message="Some calls cannot be interrupted. If you disconnect, their result is unknown."
          actions={[{ label: 'Disconnect now', onPress: multiRun.getState().disconnectRunningServers }]}
        />
      )}
      {withheldCount > 0 && (
        <StatusBanner
          tone="warning"
          icon="shield-lock-outline"
          title={`Password not tried on ${formatCount(withheldCount, 'server')}`}
          message="A sign-in with the same password failed, and more attempts could lock the account."
        />
      )}
      <ListSectionTitle title="Results" count={serverCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  statistics: { flexDirection: 'row', gap: spacing.sm },
});
