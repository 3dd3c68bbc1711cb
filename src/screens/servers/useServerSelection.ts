import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { BackHandler } from 'react-native';

import { groupServers } from '@/services/servers/groupServers';
import type { Server } from '@/services/storage/serverSchema';

export interface ServerSelection {
  isActive: boolean;
  /** In the order of the list. It includes the servers that a search hides. */
  selectedServers: Server[];
  start: () => void;
  end: () => void;
  areSelected: (servers: Server[]) => boolean;
  /** Deselects `servers` when all of them are selected, and otherwise selects them. */
  toggleServers: (servers: Server[]) => void;
}

export function useServerSelection(allServers: Server[]): ServerSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const isActive = selectedIds !== null;
  const selectedServers = useMemo(
    () => groupServers(allServers.filter(({ id }) => selectedIds?.has(id))).flatMap(({ servers }) => servers),
    [allServers, selectedIds],
  );
  const areSelected = (servers: Server[]): boolean => servers.every(({ id }) => selectedIds?.has(id));

  useFocusEffect(
    useCallback(() => {
      if (!isActive) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isActive]),
  );

  function toggleServers(servers: Server[]): void {
    const shouldSelect = !areSelected(servers);
    const nextIds = new Set(selectedIds);
    for (const { id } of servers) {
      if (shouldSelect) nextIds.add(id);
      else nextIds.delete(id);
    }
    setSelectedIds(nextIds);
  }

  return {
    isActive,
    selectedServers,
    start: () => setSelectedIds(new Set()),
    end: () => setSelectedIds(null),
    areSelected,
    toggleServers,
  };
}
