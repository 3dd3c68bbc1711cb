import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { HighlightedCode } from '@/components/HighlightedCode';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Panel } from '@/components/ui/Panel';
import { MAX_EDITOR_FONT_SIZE, MIN_EDITOR_FONT_SIZE } from '@/constants/limits';
import { colors, radii, spacing } from '@/constants/theme';
import { useStores } from '@/contexts/AppContext';

import { useUpdateSettings } from './useUpdateSettings';

const SAMPLE_SOURCE = "# Services that are down\nGet-Service |\n  Where Status -eq 'Stopped'";

export function EditorFontSizeSetting(): ReactElement {
  const fontSize = useStore(useStores().settings, (state) => state.settings.editorFontSize);
  const updateSettings = useUpdateSettings();
  return (
    <Panel>
      <View style={styles.row}>
        <AppText style={styles.label}>Font size</AppText>
        <IconButton
          icon="minus"
          label="Smaller font"
          isDisabled={fontSize <= MIN_EDITOR_FONT_SIZE}
          onPress={() => updateSettings({ editorFontSize: fontSize - 1 })}
        />
        <AppText variant="name" aria-live="polite" style={styles.value}>
          {fontSize}
        </AppText>
        <IconButton
          icon="plus"
          label="Larger font"
          isDisabled={fontSize >= MAX_EDITOR_FONT_SIZE}
          onPress={() => updateSettings({ editorFontSize: fontSize + 1 })}
        />
      </View>
      <ScrollView horizontal tabIndex={0} style={styles.sample} contentContainerStyle={styles.sampleContent}>
        <AppText variant="code" allowFontScaling={false} style={{ fontSize, lineHeight: fontSize * 1.5 }}>
          <HighlightedCode source={SAMPLE_SOURCE} />
        </AppText>
      </ScrollView>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  value: { minWidth: 32, textAlign: 'center' },
  sample: { backgroundColor: colors.background, borderRadius: radii.control },
  sampleContent: { padding: spacing.md },
});
