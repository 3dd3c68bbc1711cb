import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { sizes, spacing } from '@/constants/theme';
import { useStores } from '@/contexts/AppContext';

import { StatusBanner } from './ui/StatusBanner';

const HEADER_CLEARANCE = 70;

export function ToastMessage(): ReactElement | null {
  const toast = useStore(useStores().toast, (state) => state.toast);
  const insets = useSafeAreaInsets();
  if (!toast) return null;
  return (
    <View style={[styles.layer, { top: insets.top + HEADER_CLEARANCE }]}>
      <View style={styles.toast}>
        <StatusBanner tone={toast.tone} title={toast.message} />
      </View>
    </View>
  );
}

/** Mounted once, because every open sheet draws its own ToastMessage. */
export function useToastLifecycle(): void {
  const store = useStores().toast;
  const toast = useStore(store, (state) => state.toast);
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(store.getState().hideToast, toast.tone === 'error' ? 7000 : 2500);
    return () => clearTimeout(timer);
  }, [store, toast]);
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: spacing.lg, right: spacing.lg, alignItems: 'center', pointerEvents: 'none' },
  toast: {
    width: '100%',
    maxWidth: sizes.maxContentWidth / 1.5,
    borderRadius: spacing.md,
    boxShadow: '0 6px 24px #000000CC',
  },
});
