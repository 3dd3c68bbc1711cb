import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { applyOpacity, colors, radii, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { MenuItem } from './MenuSheet';
import { Touchable } from './Touchable';

interface SwipeActionsProps {
  /** Offer the same actions in a long-press menu, for users who cannot swipe. */
  actions: MenuItem[];
  /** While `isOpen`, a press on the row closes the actions, so the row must ignore it. */
  children: (isOpen: boolean) => ReactNode;
}

export function SwipeActions({ actions, children }: SwipeActionsProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isOpen, setIsOpen] = useState(false);

  function renderActions(): ReactElement {
    return (
      <View aria-hidden={!isOpen} style={styles.actions}>
        {actions.map(({ label, icon, onPress, isDestructive }) => {
          const color = isDestructive ? 'error' : 'accent';
          return (
            <Touchable
              key={label}
              tabIndex={isOpen ? 0 : -1}
              onPress={() => {
                swipeableRef.current?.close();
                onPress();
              }}
              style={[styles.action, { backgroundColor: applyOpacity(colors[color], 0.14) }]}
            >
              <Icon name={icon} color={color} />
              <AppText variant="label" color={color} maxFontSizeMultiplier={1.2}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      onSwipeableClose={() => setIsOpen(false)}
    >
      {children(isOpen)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm, paddingLeft: spacing.sm },
  action: { width: 76, alignItems: 'center', justifyContent: 'center', gap: spacing.xs, borderRadius: radii.card },
});
