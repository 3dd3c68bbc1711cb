import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CloudAccountCard } from '@/components/cloud/CloudAccountCard';
import { LinkingBanner } from '@/components/cloud/LinkingBanner';
import { NoAccountsState } from '@/components/cloud/NoAccountsState';
import { useAccountLinking } from '@/components/cloud/useAccountLinking';
import { OfflineBanner } from '@/components/OfflineBanner';
import { ListSectionTitle } from '@/components/ui/ListSectionTitle';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { ROOT_DIRECTORY } from '@/services/cloud/CloudStore';

import { DirectoryView, type RenderFile } from './DirectoryView';
import type { CloudLocation } from './useCloudLocation';

interface CloudBrowserProps {
  location: CloudLocation;
  renderFile: RenderFile;
  /** The revisions that scripts are linked to. The open directory is listed again when this array changes. */
  linkedRevisions?: string[];
}

/** The accounts, then the directories of the chosen one. */
export function CloudBrowser({ location, renderFile, linkedRevisions }: CloudBrowserProps): ReactElement {
  const { accounts, account, directory, openDirectory } = location;
  const isOnline = useIsOnline();
  const linking = useAccountLinking();

  if (account) {
    return (
      <DirectoryView
        key={account.id + directory}
        account={account}
        directory={directory}
        renderFile={renderFile}
        linkedRevisions={linkedRevisions}
        onOpenDirectory={(path) => openDirectory(account, path)}
        onOpenParent={location.openParent}
      />
    );
  }
  return (
    <ScrollContent contentContainerStyle={styles.content}>
      {!isOnline && <OfflineBanner message="Cloud storage is back when you are online." />}
      <LinkingBanner linking={linking} />
      {accounts.length === 0 ? (
        <NoAccountsState linking={linking} />
      ) : (
        <ListSectionTitle title="Accounts" count={accounts.length} />
      )}
      {accounts.map((listedAccount) => (
        <CloudAccountCard
          key={listedAccount.id}
          account={listedAccount}
          onPress={() => openDirectory(listedAccount, ROOT_DIRECTORY)}
        />
      ))}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, paddingTop: spacing.xs },
});
