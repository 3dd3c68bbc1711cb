import { format, isToday } from 'date-fns';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, spacing } from '@/constants/theme';
import type { HistoryEntry } from '@/services/storage/HistoryRepository';

import { getStatusAppearance } from '../commandStatus';
import { CommandText } from '../CommandText';

interface HistoryRowProps {
  entry: HistoryEntry;
  isRunning: boolean;
  onPress: () => void;
}

export function HistoryRow({ entry, isRunning, onPress }: HistoryRowProps): ReactElement {
  const { label, icon, color } = getStatusAppearance(isRunning ? undefined : entry);
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.lines}>
        <AppText variant="code" numberOfLines={3}>
          <CommandText command={entry.command + (entry.chunkCount ? ' …' : '')} isScript={entry.script !== undefined} />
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
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  lines: { flex: 1, gap: spacing.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
