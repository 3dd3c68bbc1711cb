import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { HighlightedCode } from '@/components/HighlightedCode';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes, spacing, syntaxColors } from '@/constants/theme';
import type { Suggestion, SuggestionKind } from '@/services/completion/Suggestion';
import { truncateText } from '@/utils/truncateText';

const MAX_LABEL_LENGTH = 60;
const MAX_FONT_SCALE = 1.4;

const WORD_COLORS: Partial<Record<SuggestionKind, string>> = {
  command: syntaxColors.command,
  parameter: syntaxColors.parameter,
  variable: syntaxColors.variable,
  directory: syntaxColors.string,
};

interface SuggestionRowProps {
  suggestions: Suggestion[];
  /** The row returns to its start when this changes. */
  draft: string;
  onSelect: (suggestion: Suggestion) => void;
  onOpenPinMenu: (command: string) => void;
}

/** Keeps its height without suggestions, so that the output does not jump while the user types. */
export function SuggestionRow({ suggestions, draft, onSelect, onOpenPinMenu }: SuggestionRowProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => scrollRef.current?.scrollTo({ x: 0, animated: false }), [draft]);

  return (
    <ScrollView
      ref={scrollRef}
      role="group"
      aria-label="Suggestions"
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
      style={styles.row}
    >
      {suggestions.length === 0 && draft.trim() === '' && (
        <AppText variant="secondary" color="textMuted" maxFontSizeMultiplier={1} style={styles.hint}>
          Pinned and frequent commands appear here
        </AppText>
      )}
      {suggestions.map((suggestion) => {
        const { kind, text, start } = suggestion;
        const label = truncateText(suggestion.label, MAX_LABEL_LENGTH);
        const isWholeCommand = kind === 'pinned' || kind === 'history';
        return (
          <Touchable
            key={`${kind}:${start}:${text}`}
            aria-label={`${kind === 'pinned' ? 'Pinned' : 'Suggestion'}: ${label}`}
            onPress={() => onSelect(suggestion)}
            onLongPress={isWholeCommand ? () => onOpenPinMenu(text) : undefined}
            style={styles.target}
          >
            <View aria-hidden style={styles.chip}>
              {kind === 'pinned' && <Icon name="pin" size={14} color="accent" />}
              {kind === 'history' && <Icon name="history" size={14} color="textMuted" />}
              <AppText
                variant="code"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                style={[styles.label, { color: WORD_COLORS[kind] ?? colors.textPrimary }]}
              >
                {isWholeCommand ? <HighlightedCode source={label} /> : label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, height: sizes.touchTarget },
  content: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.md },
  hint: { paddingHorizontal: 2 },
  target: { minWidth: sizes.touchTarget, maxWidth: 260, height: sizes.touchTarget, paddingVertical: 6 },
  chip: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 10,
    borderRadius: radii.control - 2,
    backgroundColor: colors.surfaceRaised,
  },
  label: { flexShrink: 1 },
});
