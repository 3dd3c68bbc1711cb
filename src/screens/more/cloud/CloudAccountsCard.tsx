import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { useStores } from '@/contexts/AppContext';
import type { MoreStackParams } from '@/navigation/routes';

import { describeAccounts } from './describeAccounts';

export function CloudAccountsCard(): ReactElement {
  const navigation = useNavigation<NavigationProp<MoreStackParams>>();
  const accounts = useStore(useStores().cloudAccounts, (state) => state.accounts);
  const hasExpiredAccount = accounts.some((account) => account.status === 'expired');
  return (
    <ListCard
      title="Cloud accounts"
      leading={<IconTile icon="cloud-outline" />}
      edgeColor={hasExpiredAccount ? 'warning' : 'accent'}
      onPress={() => navigation.navigate('CloudAccounts')}
    >
      <AppText variant="secondary" color={hasExpiredAccount ? 'warning' : 'textSecondary'}>
        {describeAccounts(accounts)}
      </AppText>
    </ListCard>
  );
}
