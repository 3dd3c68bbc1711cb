import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { colors } from '@/constants/theme';
import { AppContext } from '@/contexts/AppContext';
import type { AppServices } from '@/services/AppServices';
import type { AppStores } from '@/stores/createAppStores';

import { PrivacyCover, useAppLock } from './PrivacyCover';
import { ToastMessage, useToastLifecycle } from './ToastMessage';
import { SheetOverlayContext } from './ui/Sheet';
import { SheetHostContext, useSheetHost } from './ui/sheetQueue';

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

const OVERLAY = (
  <>
    <ToastMessage />
    <PrivacyCover />
  </>
);

function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const sheetHost = useSheetHost(true);
  const isLocked = useAppLock();
  const overlay = useMemo(() => ({ element: OVERLAY, isContentHidden: isLocked }), [isLocked]);
  useToastLifecycle();
  return (
    <SheetHostContext value={sheetHost}>
      <SheetOverlayContext value={overlay}>
        {/* If it were flattened, `aria-hidden` would move every screen and web view to a new native parent. */}
        <View aria-hidden={isLocked} collapsable={false} style={styles.content}>
          {children}
        </View>
        {OVERLAY}
      </SheetOverlayContext>
    </SheetHostContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
