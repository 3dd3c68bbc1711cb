import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { CloudAccountCard } from '@/components/cloud/CloudAccountCard';
import { ExpiredAccountBanner } from '@/components/cloud/ExpiredAccountBanner';
import { LinkingBanner } from '@/components/cloud/LinkingBanner';
import { LinkProviderButtons } from '@/components/cloud/LinkProviderButtons';
import { NoAccountsState } from '@/components/cloud/NoAccountsState';
import { useAccountLinking } from '@/components/cloud/useAccountLinking';
import { OfflineBanner } from '@/components/OfflineBanner';
import { AppText } from '@/components/ui/AppText';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { ListSectionTitle } from '@/components/ui/ListSectionTitle';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useStores } from '@/contexts/AppContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import type { CloudAccount } from '@/services/cloud/CloudAccountRepository';
import { CLOUD_PROVIDER_NAMES } from '@/services/cloud/CloudProvider';

import { describeAccounts } from './describeAccounts';

export function CloudAccountsScreen(): ReactElement {
  const navigation = useNavigation();
  const { cloudAccounts, toast } = useStores();
  const { accounts, providerIds, unlinkAccount } = useStore(cloudAccounts);
  const isOnline = useIsOnline();
  const linking = useAccountLinking();
  const unlinkSheet = useSheetTarget<CloudAccount>();
  const accountToUnlink = unlinkSheet.target;

  function unlinkAndReport(account: CloudAccount): void {
    unlinkAccount(account.id).then(
      () => toast.getState().showToast(`Unlinked ${account.displayLabel}`),
      (error: unknown) => toast.getState().showError(error, 'Could not unlink the account. Try again.'),
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader title="Cloud accounts" subtitle={describeAccounts(accounts)} onBack={() => navigation.goBack()} />
      }
    >
      <ScrollContent contentContainerStyle={styles.content}>
        {!isOnline && <OfflineBanner message="You can link an account when you are back online." />}
        <LinkingBanner linking={linking} />
        {accounts
          .filter((account) => account.status === 'expired')
          .map((account) => (
            <ExpiredAccountBanner key={account.id} account={account} linking={linking} />
          ))}
        {accounts.length === 0 ? (
          <NoAccountsState linking={linking} />
        ) : (
          <>
            <ListSectionTitle title="Accounts" count={accounts.length} />
            {accounts.map((account) => (
              <CloudAccountCard
                key={account.id}
                account={account}
                trailing={
                  <IconButton
                    icon="link-variant-off"
                    label={`Unlink ${account.displayLabel} on ${CLOUD_PROVIDER_NAMES[account.provider]}`}
                    onPress={() => unlinkSheet.open(account)}
                  />
                }
              />
            ))}
            {providerIds.length > 0 && <ListSectionTitle title="Add an account" />}
            <LinkProviderButtons linking={linking} />
            <AppText variant="secondary" color="textMuted">
              Your files are under Scripts, in Cloud. The sign-in is kept in this phone’s secure storage, and Poshdeck
              never sees your password.
            </AppText>
          </>
        )}
      </ScrollContent>
      {accountToUnlink && (
        <ConfirmSheet
          isVisible={unlinkSheet.isVisible}
          title={`Unlink ${CLOUD_PROVIDER_NAMES[accountToUnlink.provider]}?`}
          message={`Poshdeck signs out of ${accountToUnlink.displayLabel}. Scripts on this phone and files in the cloud are kept.`}
          icon="link-variant-off"
          confirmLabel="Unlink"
          isDestructive
          onClose={unlinkSheet.close}
          onConfirm={() => unlinkAndReport(accountToUnlink)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
