import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices, useStores } from '@/contexts/AppContext';
import type { MoreStackParams } from '@/navigation/routes';
import { formatCount } from '@/utils/formatCount';

import { MoreCard } from '../MoreCard';

export function SettingsCards(): ReactElement {
  const navigation = useNavigation<NavigationProp<MoreStackParams>>();
  const stores = useStores();
  const { appVersion } = useServices().configuration;
  const { editorFontSize, isAppLockEnabled } = useStore(stores.settings, (state) => state.settings);
  const trustedKeyCount = useStore(
    stores.servers,
    (state) => state.servers.filter((server) => server.trustedHostKey).length,
  );
  return (
    <>
      <MoreCard
        icon="cog-outline"
        title="Settings"
        status={`Font size ${editorFontSize} · App lock ${isAppLockEnabled ? 'on' : 'off'}`}
        onPress={() => navigation.navigate('Settings')}
      />
      <MoreCard
        icon="shield-key-outline"
        title="Trusted keys"
        status={trustedKeyCount > 0 ? formatCount(trustedKeyCount, 'server') : 'None yet'}
        onPress={() => navigation.navigate('TrustedKeys')}
      />
      <MoreCard
        icon="information-outline"
        title="About"
        status={`Poshdeck ${appVersion}`}
        onPress={() => navigation.navigate('About')}
      />
    </>
  );
}
