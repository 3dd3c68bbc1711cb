import { useLayoutEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SEARCH_DEBOUNCE_MS } from '@/constants/limits';
import { colors, spacing } from '@/constants/theme';
import { useStores } from '@/contexts/AppContext';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

import { AppText } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { ListSectionTitle } from '../ui/ListSectionTitle';
import { SearchField } from '../ui/SearchField';
import { Touchable } from '../ui/Touchable';
import { VirtualList, type VirtualListHandle } from '../ui/VirtualList';
import { createRows, createSections, type CmdletRow, type CmdletSummary } from './cmdletRows';
import { ReferenceBanner } from './ReferenceBanner';
import { ServerCommandsBanner } from './ServerCommandsBanner';

interface CmdletListProps {
  serverId?: string;
  searchText: string;
  onSearchTextChange: (text: string) => void;
  onSelect: (cmdlet: CmdletSummary) => void;
}

export function CmdletList({ serverId, searchText, onSearchTextChange, onSelect }: CmdletListProps): ReactElement {
  const { commands, reference, servers } = useStores();
  const searchTerm = useDebouncedValue(searchText, SEARCH_DEBOUNCE_MS).trim();
  const referenceEntries = useStore(reference, (state) => state.entries.cmdlet);
  const aliasTarget = useStore(reference, (state) => state.entriesById.get(searchTerm.toLowerCase())?.aliasTarget);
  const recentNames = useStore(commands, (state) => state.recentNames);
  const modules = useStore(commands, (state) => state.commandsByServerId[serverId ?? '']?.modules);
  const serverName = useStore(servers, (state) => state.servers.find(({ id }) => id === serverId)?.name ?? '');

  const sections = useMemo(
    () => createSections(referenceEntries, modules ?? [], serverName),
    [referenceEntries, modules, serverName],
  );
  const rows = useMemo(
    () => createRows(sections, recentNames, searchTerm, aliasTarget),
    [sections, recentNames, searchTerm, aliasTarget],
  );

  const listRef = useRef<VirtualListHandle<CmdletRow>>(null);
  useLayoutEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [searchTerm]);

  return (
    <>
      <SearchField placeholder="Search cmdlets" value={searchText} onChangeText={onSearchTextChange} />
      <VirtualList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          <View style={styles.banners}>
            {serverId !== undefined && <ServerCommandsBanner serverId={serverId} />}
            {(searchTerm === '' || rows.length === 0) && <ReferenceBanner />}
          </View>
        }
        ListEmptyComponent={
          <EmptyState icon="magnify" title="No matching cmdlets" message="Try a part of the name, such as “service”." />
        }
        renderItem={({ item }) =>
          item.kind === 'title' ? (
            <View style={styles.title}>
              <ListSectionTitle title={item.title} count={item.count} />
            </View>
          ) : (
            <CmdletListItem cmdlet={item.cmdlet} onPress={() => onSelect(item.cmdlet)} />
          )
        }
      />
    </>
  );
}

function CmdletListItem({ cmdlet, onPress }: { cmdlet: CmdletSummary; onPress: () => void }): ReactElement {
  return (
    <Touchable aria-label={cmdlet.name} accessibilityHint={cmdlet.description} onPress={onPress} style={styles.item}>
      <View style={styles.lines}>
        <AppText variant="name" numberOfLines={2}>
          {cmdlet.name}
        </AppText>
        <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
          {cmdlet.description}
        </AppText>
      </View>
      <Icon name="chevron-right" color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banners: { gap: spacing.sm },
  title: { paddingTop: spacing.sm },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 10,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  lines: { flex: 1, gap: 2 },
});
