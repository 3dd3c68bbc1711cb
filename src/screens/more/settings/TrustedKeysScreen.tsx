import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { FingerprintPanel } from '@/components/prompts/FingerprintPanel';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { Panel } from '@/components/ui/Panel';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { VirtualList } from '@/components/ui/VirtualList';
import { spacing } from '@/constants/theme';
import { useStores } from '@/contexts/AppContext';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import { formatServerAddress } from '@/services/servers/formatServerAddress';
import type { Server } from '@/services/storage/serverSchema';
import { formatCount } from '@/utils/formatCount';

export function TrustedKeysScreen(): ReactElement {
  const navigation = useNavigation();
  const stores = useStores();
  const servers = useStore(stores.servers, (state) => state.servers);
  const removal = useSheetTarget<Server>();
  const entries = servers
    .flatMap((server) => (server.trustedHostKey ? [{ server, hostKey: server.trustedHostKey }] : []))
    .sort((first, second) => second.hostKey.trustedAt.localeCompare(first.hostKey.trustedAt));

  function forgetKey(): void {
    if (!removal.target) return;
    const { showToast, showError } = stores.toast.getState();
    stores.servers
      .getState()
      .updateServer(removal.target.id, { trustedHostKey: undefined })
      .then(
        () => showToast('Key forgotten'),
        (error: unknown) => showError(error, 'The key could not be forgotten. Try again.'),
      );
  }

  function renderEntry({ item: { server, hostKey } }: { item: (typeof entries)[number] }): ReactElement {
    return (
      <Panel style={styles.entry}>
        <View style={styles.row}>
          <View style={styles.lines}>
            <AppText variant="name">{server.name}</AppText>
            <AppText variant="codeSmall" color="textSecondary" numberOfLines={1}>
              {formatServerAddress(server)}
            </AppText>
          </View>
          <Button variant="plain" label="Forget" onPress={() => removal.open(server)} />
        </View>
        <FingerprintPanel hostKey={hostKey} label={format(hostKey.trustedAt, 'd MMM yyyy')} />
      </Panel>
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Trusted keys"
          subtitle={formatCount(entries.length, 'server')}
          onBack={navigation.goBack}
        />
      }
    >
      {entries.length === 0 ? (
        <EmptyState
          icon="shield-key-outline"
          title="No trusted keys yet"
          message="A key appears here once you confirm an SSH server’s fingerprint."
        />
      ) : (
        <VirtualList
          data={entries}
          keyExtractor={({ server }) => server.id}
          renderItem={renderEntry}
          contentContainerStyle={styles.list}
        />
      )}
      <ConfirmSheet
        isVisible={removal.isVisible}
        title={`Forget the key of ${removal.target?.name}?`}
        icon="shield-off-outline"
        message="You will be asked to check its fingerprint the next time you connect."
        confirmLabel="Forget key"
        isDestructive
        onClose={removal.close}
        onConfirm={forgetKey}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.lg },
  entry: { marginBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  lines: { flex: 1, gap: 2 },
});
