import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { colors, spacing } from '@/constants/theme';
import { formatEncoding } from '@/services/scripts/scriptFile';
import type { Script } from '@/services/storage/scriptSchema';
import { formatByteCount } from '@/utils/formatByteCount';

import type { EditorStore } from './editorStore';

export function EditorStatusBar({ editor, script }: { editor: EditorStore; script: Script }): ReactElement {
  const status = useStore(editor, (state) => state.status);
  return (
    <View style={styles.bar}>
      <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.2}>
        Ln {status?.line ?? 1}, Col {status?.column ?? 1}
      </AppText>
      <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.2}>
        {formatEncoding(script.encoding)} · {formatByteCount(status?.byteCount ?? script.byteCount)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
});
