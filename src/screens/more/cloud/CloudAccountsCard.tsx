import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/contexts/AppContext';
import type { MoreStackParams } from '@/navigation/routes';

import { MoreCard } from '../MoreCard';
import { describeAccounts } from './describeAccounts';

export function CloudAccountsCard(): ReactElement {
  const navigation = useNavigation<NavigationProp<MoreStackParams>>();
  const accounts = useStore(useStores().cloudAccounts, (state) => state.accounts);
  const hasExpiredAccount = accounts.some((account) => account.status === 'expired');
  return (
    <MoreCard
      icon="cloud-outline"
      title="Cloud accounts"
      status={describeAccounts(accounts)}
      color={hasExpiredAccount ? 'warning' : 'accent'}
      onPress={() => navigation.navigate('CloudAccounts')}
    />
  );
}
