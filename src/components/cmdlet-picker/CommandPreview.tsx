import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { colors, radii, sizes, spacing } from '@/constants/theme';
import { maskSecrets } from '@/powershell/maskSecrets';

import { HighlightedCode } from '../HighlightedCode';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

interface CommandPreviewProps {
  command: string;
  /** The parameters that stopped Insert. Their rows may be scrolled out of view. */
  invalidNames: string[];
  onInsert: () => void;
}

export function CommandPreview({ command, invalidNames, onInsert }: CommandPreviewProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  // One row leaves room for the field that is being edited.
  const isCompact = isKeyboardVisible || width > height;

  return (
    <>
      {invalidNames.length > 0 && (
        <AppText variant="secondary" color="error" numberOfLines={2}>
          Check {invalidNames.map((name) => `-${name}`).join(', ')} first.
        </AppText>
      )}
      <View style={[styles.footer, isCompact && styles.compactFooter]}>
        <ScrollView
          tabIndex={0}
          role="group"
          aria-label="Command preview"
          style={[styles.preview, isCompact && styles.compactPreview]}
          contentContainerStyle={styles.previewContent}
        >
          <AppText variant="codeSmall">
            <HighlightedCode source={maskSecrets(command)} />
          </AppText>
        </ScrollView>
        <Button label="Insert" onPress={onInsert} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md },
  compactFooter: { flexDirection: 'row', alignItems: 'flex-end' },
  preview: {
    minHeight: sizes.button,
    maxHeight: 96,
    backgroundColor: colors.background,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  compactPreview: { flex: 1, maxHeight: 56 },
  previewContent: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
