import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExpiredAccountBanner } from '@/components/cloud/ExpiredAccountBanner';
import { LinkingBanner } from '@/components/cloud/LinkingBanner';
import { useAccountLinking } from '@/components/cloud/useAccountLinking';
import { StatusBanner } from '@/components/ui/StatusBanner';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useIsSlow } from '@/hooks/useIsSlow';
import type { CloudAccount } from '@/services/cloud/CloudAccountRepository';
import { formatCount } from '@/utils/formatCount';

import type { DirectoryListing } from './useDirectoryListing';

interface ListingBannerProps {
  account: CloudAccount;
  listing: DirectoryListing;
}

/** Says why a directory's entries are missing, incomplete or out of date. */
export function ListingBanner({ account, listing }: ListingBannerProps): ReactElement | null {
  const { state, entries, reload, cancel } = listing;
  const isOnline = useIsOnline();
  const isSlow = useIsSlow(state.status === 'loading');
  const linking = useAccountLinking();

  function renderBanner(): ReactElement | null {
    // DirectoryView shows the offline banner above the list, where it cannot scroll out of view.
    if (!isOnline) return null;
    if (account.status === 'expired') {
      return (
        <>
          <LinkingBanner linking={linking} />
          <ExpiredAccountBanner account={account} linking={linking} />
        </>
      );
    }
    if (isSlow) {
      const title = entries.length === 0 ? 'Loading…' : `Loading… ${formatCount(entries.length, 'item')}`;
      return <StatusBanner tone="busy" title={title} actions={[{ label: 'Cancel', onPress: cancel }]} />;
    }
    const actions = [{ label: 'Try again', onPress: reload }];
    if (state.status === 'failed') {
      return <StatusBanner tone="error" title="Could not load this folder" message={state.message} actions={actions} />;
    }
    return state.status === 'cancelled' ? (
      <StatusBanner tone="info" title="Loading cancelled" actions={actions} />
    ) : null;
  }

  const banner = renderBanner();
  return banner && <View style={styles.banners}>{banner}</View>;
}

const styles = StyleSheet.create({
  banners: { gap: spacing.sm, paddingBottom: spacing.md },
});
