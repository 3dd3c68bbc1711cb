import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';
import { JetBrainsMono_800ExtraBold } from '@expo-google-fonts/jetbrains-mono/800ExtraBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync as loadFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppContent } from './AppContent';
import { AppProviders } from './components/AppProviders';
import { Button } from './components/ui/Button';
import { EmptyState } from './components/ui/EmptyState';
import { colors } from './constants/theme';
import type { AppServices } from './services/AppServices';
import { createAppStores, type AppStores } from './stores/createAppStores';
import { getUserMessage } from './utils/UserFacingError';

const FONT_ASSETS = {
  Inter_400Regular,
  Inter_600SemiBold,
  JetBrainsMono_400Regular,
  JetBrainsMono_700Bold,
  JetBrainsMono_800ExtraBold,
  ...MaterialCommunityIcons.font,
};

type Startup = { phase: 'loading' } | { phase: 'ready'; stores: AppStores } | { phase: 'failed'; error: unknown };

/** Android mounts App again when it recreates its activity, as for a new text size, while the sessions stay open. */
const storesByServices = new WeakMap<AppServices, AppStores>();

async function loadStores(services: AppServices): Promise<AppStores> {
  const stores = storesByServices.get(services) ?? (await createAppStores(services));
  storesByServices.set(services, stores);
  return stores;
}

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: AppServices }): ReactElement {
  const [startup, setStartup] = useState<Startup>({ phase: 'loading' });

  useEffect(() => {
    if (startup.phase !== 'loading') return SplashScreen.hide();
    Promise.all([loadStores(services), loadFonts(FONT_ASSETS)]).then(
      ([stores]) => setStartup({ phase: 'ready', stores }),
      (error: unknown) => setStartup({ phase: 'failed', error }),
    );
  }, [services, startup.phase]);

  return (
    <View style={styles.app}>
      <StatusBar style="light" />
      {startup.phase === 'ready' && (
        <AppProviders services={services} stores={startup.stores}>
          <AppContent />
        </AppProviders>
      )}
      {startup.phase === 'failed' && (
        <EmptyState
          icon="database-alert-outline"
          color="error"
          title="Poshdeck could not open its data"
          message={getUserMessage(startup.error, 'Nothing was deleted. Free some storage on this phone and try again.')}
        >
          <Button label="Try again" onPress={() => setStartup({ phase: 'loading' })} />
        </EmptyState>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, backgroundColor: colors.background },
});
