import { useIsFocused } from '@react-navigation/native';
import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useCanQueryServer } from '@/components/cmdlet-picker/useCanQueryServer';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { LoadingPlaceholder } from '@/components/ui/LoadingPlaceholder';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useStores } from '@/contexts/AppContext';
import { useConnectOnMount } from '@/hooks/useConnectOnMount';
import type { RootScreenProps } from '@/navigation/routes';
import type { OverviewTable } from '@/services/overview/overviewTables';
import { isSessionOpen } from '@/stores/sessions/sessionReducer';
import { selectSession } from '@/stores/sessions/sessionsStore';

import { ConnectionBanner } from '../console/ConnectionBanner';
import { ServerBusyBanner } from '../results/ServerBusyBanner';
import { OverviewSections } from './OverviewSections';
import { OverviewStatistics } from './OverviewStatistics';
import { useOverview } from './useOverview';

export function OverviewScreen({ route, navigation }: RootScreenProps<'Overview'>): ReactElement {
  const { serverId } = route.params;
  const { servers, sessions } = useStores();
  const server = useStore(servers, (state) => state.getServer(serverId));
  const session = useStore(sessions, (state) => selectSession(state, serverId));
  const canQuery = useCanQueryServer(serverId);
  const { overview, updatedAt, refreshOverview } = useOverview(serverId, useIsFocused());

  useConnectOnMount(serverId);

  const isIdle = canQuery && session.state === 'connected';
  const hasValues = overview.isWindows !== undefined;
  const system = overview.system && 'items' in overview.system ? overview.system.items[0] : undefined;
  const status = updatedAt === null ? isIdle && 'Reading' : `Updated ${format(updatedAt, 'H:mm:ss')}`;
  const openConsole = (): void => navigation.popTo('Console', { serverId });
  const openTable = canQuery
    ? (table: OverviewTable): void => navigation.navigate('Results', { serverId, ...table })
    : undefined;

  function renderContent(): ReactElement {
    if (isSessionOpen(session.state) && !canQuery) {
      return (
        <EmptyState
          icon="gauge-empty"
          title="No overview for this server"
          message="It needs an SSH connection and a PowerShell that is not in Constrained Language Mode."
        >
          <Button label="Open Console" onPress={openConsole} />
        </EmptyState>
      );
    }
    return (
      <ScrollContent refreshControl={<PullToRefresh refreshing={false} onRefresh={refreshOverview} />}>
        {session.state === 'running' && <ServerBusyBanner onOpenConsole={openConsole} />}
        {system && (
          <AppText variant="caption" color="textSecondary">
            {[system.Name, system.System].filter(Boolean).join(' · ')}
          </AppText>
        )}
        {hasValues && <OverviewStatistics overview={overview} onOpenTable={openTable} />}
        {hasValues && <OverviewSections overview={overview} onOpenTable={openTable} />}
        {!hasValues && (canQuery || session.state === 'connecting') && <LoadingPlaceholder />}
      </ScrollContent>
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={server?.name ?? 'Overview'}
          preservesCase
          subtitle={status ? `Overview · ${status}` : 'Overview'}
          onBack={() => navigation.goBack()}
          trailing={<IconButton icon="refresh" label="Refresh" isDisabled={!isIdle} onPress={refreshOverview} />}
        />
      }
    >
      {server && (
        <ConnectionBanner
          server={server}
          session={session}
          onEditServer={(editedServerId) => navigation.navigate('ServerForm', { serverId: editedServerId })}
        />
      )}
      {renderContent()}
    </Screen>
  );
}
