import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, type ColorName } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ListCardProps {
  title: string;
  /** Follows the title, such as a StateDot or a TagChip. */
  titleAccessory?: ReactNode;
  /** The lines under the title. */
  children?: ReactNode;
  leading?: ReactNode;
  /** Sits outside the pressable area, so it can be a button. A pressable card without it shows a chevron. */
  trailing?: ReactNode;
  edgeColor?: ColorName;
  isSelected?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}

export function ListCard(props: ListCardProps): ReactElement {
  const {
    title,
    titleAccessory,
    children,
    leading,
    trailing,
    edgeColor = 'border',
    isSelected,
    onPress,
    onLongPress,
  } = props;
  const content = (
    <>
      {leading}
      <View style={styles.lines}>
        <View style={styles.titleRow}>
          <AppText variant="name" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          {titleAccessory}
        </View>
        {children}
      </View>
      {onPress && !trailing && isSelected === undefined && <Icon name="chevron-right" />}
      {isSelected === true && <Icon name="checkbox-marked" size={24} color="accent" />}
      {isSelected === false && <Icon name="checkbox-blank-outline" size={24} />}
    </>
  );
  return (
    <View style={[styles.card, { borderLeftColor: colors[edgeColor] }]}>
      {onPress ? (
        <Touchable
          role={isSelected === undefined ? 'button' : 'checkbox'}
          aria-checked={isSelected}
          onPress={onPress}
          onLongPress={onLongPress}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    borderWidth: 1,
    borderLeftWidth: 3,
    borderColor: colors.border,
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  lines: { flex: 1, gap: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexShrink: 1, minWidth: 0 },
  trailing: { paddingRight: spacing.md },
});
