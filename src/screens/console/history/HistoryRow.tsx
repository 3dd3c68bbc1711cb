import { format, isToday } from 'date-fns';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { colors, spacing } from '@/constants/theme';
import type { HistoryEntry } from '@/services/storage/HistoryRepository';

import { getStatusAppearance } from '../commandStatus';
import { CommandText } from '../CommandText';

interface HistoryRowProps {
  entry: HistoryEntry;
  isRunning: boolean;
  isPinned: boolean;
  onPress: () => void;
  onTogglePin: () => void;
}

export function HistoryRow({ entry, isRunning, isPinned, onPress, onTogglePin }: HistoryRowProps): ReactElement {
  const { label, icon, color } = getStatusAppearance(isRunning ? undefined : entry);
  return (
    <View style={styles.row}>
      <Touchable onPress={onPress} style={styles.entry}>
        <View style={styles.lines}>
          <AppText variant="code" numberOfLines={3}>
            <CommandText
              command={entry.command + (entry.chunkCount ? ' …' : '')}
              isScript={entry.script !== undefined}
            />
          </AppText>
          <View style={styles.details}>
            <Icon name={icon} size={14} color={color} />
            <AppText variant="caption" color={color}>
              {label}
            </AppText>
            <AppText variant="caption" color="textMuted">
              · {format(entry.ranAt, isToday(entry.ranAt) ? 'H:mm' : 'd MMM, H:mm')}
            </AppText>
          </View>
        </View>
        <Icon name={entry.script ? 'chevron-right' : 'arrow-bottom-left'} size={18} color="textMuted" />
      </Touchable>
      {!entry.script && (
        <IconButton
          variant="plain"
          icon={isPinned ? 'pin' : 'pin-outline'}
          color={isPinned ? 'accent' : 'textMuted'}
          label={isPinned ? 'Unpin command' : 'Pin command'}
          onPress={onTogglePin}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  entry: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  lines: { flex: 1, gap: spacing.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
