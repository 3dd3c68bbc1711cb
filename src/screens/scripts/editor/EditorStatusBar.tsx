import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { EDITOR_STATUS_DEBOUNCE_MS } from '@/constants/limits';
import { colors, spacing } from '@/constants/theme';
import { formatEncoding } from '@/services/scripts/scriptFile';
import type { Script } from '@/services/storage/scriptSchema';
import { formatByteCount } from '@/utils/formatByteCount';

import type { EditorStatus } from './editorBridge';
import type { EditorStore } from './editorStore';

/** Follows a cursor move at once, and typing after a pause, so that a keystroke renders nothing in React Native. */
function useSettledStatus(editor: EditorStore): EditorStatus | null {
  const [settledStatus, setSettledStatus] = useState(() => editor.getState().status);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = editor.subscribe(({ status }, { status: previousStatus }) => {
      if (status === previousStatus) return;
      clearTimeout(timer);
      const isTyping = previousStatus !== null && status?.byteCount !== previousStatus.byteCount;
      if (isTyping) timer = setTimeout(() => setSettledStatus(status), EDITOR_STATUS_DEBOUNCE_MS);
      else setSettledStatus(status);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [editor]);
  return settledStatus;
}

export function EditorStatusBar({ editor, script }: { editor: EditorStore; script: Script }): ReactElement {
  const status = useSettledStatus(editor);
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
