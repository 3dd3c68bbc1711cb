import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useStores } from '@/contexts/AppContext';
import type { Server } from '@/services/storage/serverSchema';
import { isSessionOpen } from '@/stores/sessions/sessionReducer';
import type { SessionsState } from '@/stores/sessions/sessionsStore';

import type { ServerSelection } from './useServerSelection';

interface ServersHeaderProps {
  serverCount: number;
  matchingServers: Server[];
  selection: ServerSelection;
  onAddServer: () => void;
}

function selectConnectedCount({ sessions }: SessionsState): number {
  return Object.values(sessions).filter((session) => session && isSessionOpen(session.state)).length;
}

export function ServersHeader(props: ServersHeaderProps): ReactElement {
  const { serverCount, matchingServers, selection, onAddServer } = props;
  const connectedCount = useStore(useStores().sessions, selectConnectedCount);
  if (selection.isActive) {
    const areAllSelected = selection.areSelected(matchingServers);
    return (
      <ScreenHeader
        title="Run on servers"
        subtitle={`${selection.selectedServers.length} of ${serverCount} selected`}
        leading={<IconButton icon="close" label="Cancel selection" onPress={selection.end} />}
        trailing={
          <IconButton
            icon={areAllSelected ? 'select-remove' : 'check-all'}
            label={areAllSelected ? 'Deselect all' : 'Select all'}
            isDisabled={matchingServers.length === 0}
            onPress={() => selection.toggleServers(matchingServers)}
          />
        }
      />
    );
  }
  return (
    <ScreenHeader
      title="Servers"
      subtitle={serverCount > 0 ? `${connectedCount} connected` : undefined}
      leading={
        serverCount > 1 && (
          <IconButton icon="checkbox-multiple-marked-outline" label="Select servers" onPress={selection.start} />
        )
      }
      trailing={<IconButton icon="plus" label="New server" onPress={onAddServer} />}
    />
  );
}
