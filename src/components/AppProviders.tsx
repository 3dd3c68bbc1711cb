import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { colors } from '@/constants/theme';
import { AppContext } from '@/contexts/AppContext';
import type { AppServices } from '@/services/AppServices';
import type { AppStores } from '@/stores/createAppStores';

import { ToastMessage, useToastLifecycle } from './ToastMessage';
import { SheetOverlayContext } from './ui/Sheet';
import { createSheetQueue, SheetQueueContext } from './ui/sheetQueue';

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.accent, background: colors.background, card: colors.surface },
};

interface AppProvidersProps {
  services: AppServices;
  stores: AppStores;
  children: ReactNode;
}

export function AppProviders({ services, stores, children }: AppProvidersProps): ReactElement {
  const contextValue = useMemo(() => ({ services, stores }), [services, stores]);
  return (
    <AppContext value={contextValue}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <NavigationContainer theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
              <OverlayProvider>{children}</OverlayProvider>
            </NavigationContainer>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppContext>
  );
}

const OVERLAY = <ToastMessage />;

function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [sheetQueue] = useState(createSheetQueue);
  useToastLifecycle();
  return (
    <SheetQueueContext value={sheetQueue}>
      <SheetOverlayContext value={OVERLAY}>
        {children}
        {OVERLAY}
      </SheetOverlayContext>
    </SheetQueueContext>
  );
}
