import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OfflineBanner } from '@/components/OfflineBanner';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { LoadingPlaceholder } from '@/components/ui/LoadingPlaceholder';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { SearchField } from '@/components/ui/SearchField';
import { SEARCH_DEBOUNCE_MS } from '@/constants/limits';
import { VirtualList } from '@/components/ui/VirtualList';
import { spacing } from '@/constants/theme';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { CloudAccount } from '@/services/cloud/CloudAccountRepository';
import type { CloudEntry, CloudFile } from '@/services/cloud/CloudStore';
import { hasScriptExtension } from '@/services/scripts/scriptName';
import { formatCount } from '@/utils/formatCount';

import { ListingBanner } from './ListingBanner';
import { LocationBar } from './LocationBar';
import { useDirectoryListing, type DirectoryListing } from './useDirectoryListing';

const MIN_SEARCHABLE_ENTRY_COUNT = 12;

export interface FileContext extends Pick<DirectoryListing, 'knownRevisions'> {
  account: CloudAccount;
  /** False while the phone is offline or the account is expired. */
  isAvailable: boolean;
}

export type RenderFile = (file: CloudFile, context: FileContext) => ReactElement;

interface DirectoryViewProps {
  account: CloudAccount;
  directory: string;
  renderFile: RenderFile;
  linkedRevisions: string[] | undefined;
  onOpenDirectory: (directory: string) => void;
  onOpenParent: (() => void) | undefined;
}

export function DirectoryView(props: DirectoryViewProps): ReactElement {
  const { account, directory, renderFile, linkedRevisions, onOpenDirectory, onOpenParent } = props;
  const isOnline = useIsOnline();
  const isAvailable = isOnline && account.status === 'linked';
  const isFocused = useIsFocused();
  const listing = useDirectoryListing(account.id, directory, { isEnabled: isAvailable && isFocused, linkedRevisions });
  const {
    knownRevisions,
    state: { status },
  } = listing;
  const [wasPulled, setWasPulled] = useState(false);
  if (wasPulled && status !== 'loading') setWasPulled(false);

  const [searchText, setSearchText] = useState('');
  const searchTerm = useDebouncedValue(searchText, SEARCH_DEBOUNCE_MS).trim().toLowerCase();
  const usableEntries = useMemo(
    () => listing.entries.filter((entry) => entry.kind === 'directory' || hasScriptExtension(entry.name)),
    [listing.entries],
  );
  const matchingEntries = useMemo(
    () => usableEntries.filter((entry) => entry.name.toLowerCase().includes(searchTerm)),
    [usableEntries, searchTerm],
  );
  const otherFileCount = listing.entries.length - usableEntries.length;

  function reloadByPull(): void {
    setWasPulled(true);
    listing.reload();
  }

  function renderEntry(entry: CloudEntry): ReactElement {
    if (entry.kind === 'file') return renderFile(entry, { account, isAvailable, knownRevisions });
    return (
      <ListCard
        title={entry.name}
        leading={<IconTile icon="folder-outline" color="violet" />}
        onPress={isAvailable ? () => onOpenDirectory(entry.path) : undefined}
      />
    );
  }

  function renderEmptyState(): ReactElement | null {
    if (searchTerm !== '')
      return <EmptyState icon="magnify" title="No matching names" message="Try a part of the name." />;
    if (status === 'loading') return <LoadingPlaceholder />;
    if (status !== 'ready') return null;
    return (
      <EmptyState icon="folder-open-outline" title="No scripts here" message="Scripts end in .ps1, .psm1 or .psd1." />
    );
  }

  return (
    <>
      <View style={styles.controls}>
        <LocationBar
          account={account}
          directory={directory}
          onOpenParent={onOpenParent}
          onRefresh={isAvailable && status !== 'loading' ? listing.reload : undefined}
        />
        {!isOnline && <OfflineBanner message="This folder loads when you are back online." />}
        {(usableEntries.length >= MIN_SEARCHABLE_ENTRY_COUNT || searchText !== '') && (
          <SearchField placeholder="Search this folder" value={searchText} onChangeText={setSearchText} />
        )}
      </View>
      <VirtualList
        // A new search starts at the top.
        key={searchTerm}
        tabIndex={0}
        data={matchingEntries}
        keyExtractor={(entry) => entry.path}
        getItemType={(entry) => entry.kind}
        renderItem={({ item }) => <View style={styles.item}>{renderEntry(item)}</View>}
        ListHeaderComponent={<ListingBanner account={account} listing={listing} />}
        ListEmptyComponent={renderEmptyState()}
        ListFooterComponent={
          otherFileCount > 0 ? (
            <AppText variant="secondary" color="textMuted" style={styles.footer}>
              {formatCount(otherFileCount, 'other file')} not shown
            </AppText>
          ) : null
        }
        refreshControl={<PullToRefresh refreshing={wasPulled} onRefresh={reloadByPull} />}
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  item: { paddingBottom: spacing.sm },
  footer: { textAlign: 'center', paddingVertical: spacing.sm },
});
