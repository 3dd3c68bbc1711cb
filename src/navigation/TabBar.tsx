import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { applyOpacity, colors, MOTION_DURATION_MS, radii, sizes, spacing } from '@/constants/theme';
import { useServices } from '@/contexts/AppContext';

import type { TabParams } from './routes';

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Servers: 'server',
  Scripts: 'code-braces-box',
  Reference: 'book-open-variant',
  More: 'dots-horizontal-circle-outline',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { playHaptic } = useServices();
  const [rowWidth, setRowWidth] = useState(0);
  const tabWidth = rowWidth / state.routes.length;
  const frameOffset = state.index * tabWidth;
  const frameStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(frameOffset, { duration: MOTION_DURATION_MS }) }],
  }));

  function selectTab(route: { key: string; name: string }, isSelected: boolean): void {
    // The event lets the selected tab's stack return to its first screen.
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (isSelected || event.defaultPrevented) return;
    playHaptic('selection');
    navigation.navigate(route.name);
  }

  return (
    <View style={[styles.container, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
      <View style={styles.bar}>
        <View role="tablist" style={styles.row} onLayout={(event) => setRowWidth(event.nativeEvent.layout.width)}>
          {rowWidth > 0 && <Animated.View style={[styles.frame, { width: tabWidth }, frameStyle]} />}
          {state.routes.map((route, index) => {
            const isSelected = index === state.index;
            const color = isSelected ? 'accent' : 'textMuted';
            return (
              <Touchable
                key={route.key}
                role="tab"
                aria-selected={isSelected}
                onPress={() => selectTab(route, isSelected)}
                style={styles.tab}
              >
                <Icon name={TAB_ICONS[route.name as keyof TabParams]} size={22} color={color} />
                <AppText
                  variant="label"
                  color={color}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.1}
                  style={styles.label}
                >
                  {route.name}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xs,
    backgroundColor: colors.background,
  },
  bar: {
    width: '100%',
    maxWidth: 520,
    height: sizes.tabBar,
    padding: 3,
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderTopWidth: 2,
    borderTopColor: colors.accent,
  },
  row: { flex: 1, flexDirection: 'row' },
  frame: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: radii.control - 2,
    borderWidth: 1,
    borderColor: applyOpacity(colors.accent, 0.45),
    backgroundColor: applyOpacity(colors.accent, 0.1),
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  label: { letterSpacing: 0.3 },
});
