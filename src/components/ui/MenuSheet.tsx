import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';
import { useActionAfterClose } from './useActionAfterClose';

export interface MenuItem {
  label: string;
  description?: string;
  icon: IconName;
  /** Called once the sheet is hidden. */
  onPress: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface MenuSheetProps {
  isVisible: boolean;
  title: string;
  items: MenuItem[];
  onClose: () => void;
}

export function MenuSheet({ isVisible, title, items, onClose }: MenuSheetProps): ReactElement {
  const { closeWithAction, onHidden } = useActionAfterClose(onClose);
  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose} onHidden={onHidden}>
      <View>
        {items.map(({ label, description, icon, onPress, isDestructive, isDisabled }, index) => (
          <Touchable key={index} disabled={isDisabled} onPress={() => closeWithAction(onPress)} style={styles.item}>
            <Icon name={icon} size={22} color={isDestructive ? 'error' : 'accent'} />
            <View style={styles.lines}>
              <AppText color={isDestructive ? 'error' : 'textPrimary'}>{label}</AppText>
              {description !== undefined && (
                <AppText variant="secondary" color="textMuted">
                  {description}
                </AppText>
              )}
            </View>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  item: {
    minHeight: sizes.button + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  lines: { flex: 1 },
});
