import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { TagChip } from '@/components/ui/TagChip';
import { spacing } from '@/constants/theme';

/** Names every server of a confirmation. A long list scrolls, so that the warning and the form stay in view. */
export function ServerNames({ names }: { names: string[] }): ReactElement {
  return (
    <ScrollView tabIndex={0} nestedScrollEnabled style={styles.frame} contentContainerStyle={styles.names}>
      {names.map((name, index) => (
        <TagChip key={index} label={name} preservesCase />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0, maxHeight: 124 },
  names: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
