import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/contexts/AppContext';
import type { MoreStackParams } from '@/navigation/routes';
import { formatCount } from '@/utils/formatCount';

import { MoreCard } from '../MoreCard';

export function CustomHelpCard(): ReactElement {
  const navigation = useNavigation<NavigationProp<MoreStackParams>>();
  const files = useStore(useStores().reference, (state) => state.customFiles);
  const invalidCount = files.filter(({ state }) => state === 'invalid').length;
  const summary = formatCount(files.length, 'file') + (invalidCount > 0 ? ` · ${invalidCount} invalid` : '');

  return (
    <MoreCard
      icon="book-plus-outline"
      title="Custom help"
      status={files.length === 0 ? 'Add help for your own modules' : summary}
      color={invalidCount > 0 ? 'warning' : 'accent'}
      onPress={() => navigation.navigate('CustomHelp')}
    />
  );
}
