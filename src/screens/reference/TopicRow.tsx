import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { TagChip } from '@/components/ui/TagChip';
import { Touchable } from '@/components/ui/Touchable';
import { colors, spacing } from '@/constants/theme';
import type { TopicEntry } from '@/services/reference/HelpTopic';

interface TopicRowProps {
  entry: TopicEntry;
  /** Replaces the synopsis. */
  excerpt?: string;
  onPress: (topicId: string) => void;
}

export const TopicRow = memo(function TopicRow({ entry, excerpt, onPress }: TopicRowProps): ReactElement {
  return (
    <Touchable onPress={() => onPress(entry.id)} style={styles.row}>
      <AppText variant="name" style={styles.name}>
        {entry.name}
      </AppText>
      {entry.source === 'custom' && <TagChip label="Custom" color="warning" preservesCase />}
      {entry.versionTag !== undefined && <TagChip label={entry.versionTag} color="textSecondary" />}
      <AppText variant="secondary" color="textSecondary" numberOfLines={excerpt ? 2 : 1} style={styles.synopsis}>
        {excerpt ?? (entry.synopsis || 'No description')}
      </AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
    paddingVertical: 9,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  name: { maxWidth: '100%' },
  synopsis: { width: '100%' },
});
