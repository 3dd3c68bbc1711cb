import { useEffect, type ReactElement } from 'react';
import { AppState, Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { colors } from '@/constants/theme';
import { useStores } from '@/contexts/AppContext';

import { Button } from './ui/Button';
import { EmptyState } from './ui/EmptyState';

/** Covers the app while it is locked, and whenever the app switcher may take its picture. */
export function PrivacyCover(): ReactElement | null {
  const { isLocked, isActive, unlock } = useStore(useStores().appLock);
  if (isActive && !isLocked) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover]}>
      {isLocked ? (
        <EmptyState
          icon="lock-outline"
          title="Poshdeck is locked"
          message="Unlock it with your face, fingerprint or passcode."
        >
          <Button icon="lock-open-variant-outline" label="Unlock" onPress={() => void unlock()} />
        </EmptyState>
      ) : (
        <EmptyState icon="console" title="Poshdeck" />
      )}
    </View>
  );
}

/** Mounted once, because every open sheet draws its own PrivacyCover. Returns whether the app is locked. */
export function useAppLock(): boolean {
  const { appLock } = useStores();
  const isLocked = useStore(appLock, (state) => state.isLocked);

  useEffect(() => {
    const { setActivity } = appLock.getState();
    if (AppState.currentState === 'active') setActivity('active');
    const subscription = AppState.addEventListener('change', (status) =>
      setActivity(status === 'active' || status === 'background' ? status : 'inactive'),
    );
    return () => subscription.remove();
  }, [appLock]);

  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  return isLocked;
}

const styles = StyleSheet.create({
  cover: { backgroundColor: colors.background },
});
