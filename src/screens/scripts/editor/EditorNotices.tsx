import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { StatusBanner } from '@/components/ui/StatusBanner';
import { spacing } from '@/constants/theme';

import type { EditorStore } from './editorStore';

export function EditorNotices({ editor }: { editor: EditorStore }): ReactElement | null {
  const isSignatureBroken = useStore(editor, (state) => state.isSigned && state.isModified);
  const hasDraftFailed = useStore(editor, (state) => state.hasDraftFailed && state.isModified);
  const [isSignatureAcknowledged, setIsSignatureAcknowledged] = useState(false);
  const showsSignatureNotice = isSignatureBroken && !isSignatureAcknowledged;
  if (!showsSignatureNotice && !hasDraftFailed) return null;

  return (
    <View style={styles.notices}>
      {hasDraftFailed && (
        <StatusBanner
          tone="error"
          title="Your changes are not being kept"
          message="Free some storage on this phone, then save."
        />
      )}
      {showsSignatureNotice && (
        <StatusBanner
          tone="warning"
          icon="signature-freehand"
          title="This edit breaks the script's signature"
          message="Undo to keep it valid, or sign the script again."
          actions={[{ label: 'Got it', onPress: () => setIsSignatureAcknowledged(true) }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm, padding: spacing.sm },
});
