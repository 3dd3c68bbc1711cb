import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';

import { HighlightedCode } from '@/components/HighlightedCode';
import { AppText } from '@/components/ui/AppText';
import { AppTextInput } from '@/components/ui/AppTextInput';
import { colors } from '@/constants/theme';
import type { CodeInputProps } from '@/services/CodeInput';

const TRANSPARENT_TEXT = { color: 'transparent', caretColor: colors.accent, scrollbarWidth: 'none' } as TextStyle;

/** A textarea cannot hold styled text, so a coloured copy shows through it and follows its scrolling. */
export function OverlayCodeInput({ style, ...props }: CodeInputProps): ReactElement {
  const [scrollTop, setScrollTop] = useState(0);
  return (
    <View style={StyleSheet.absoluteFill}>
      <AppText aria-hidden variant="code" style={[style, { top: -scrollTop }]}>
        <HighlightedCode source={props.value} />
      </AppText>
      <AppTextInput
        {...props}
        onScroll={(event) => setScrollTop((event.target as unknown as HTMLElement).scrollTop)}
        style={[style, TRANSPARENT_TEXT]}
      />
    </View>
  );
}
