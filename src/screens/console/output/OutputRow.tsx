import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, TextSpan } from '@/components/ui/AppText';
import { applyOpacity, colors, type ColorName } from '@/constants/theme';
import type { OutputLine } from '@/stores/sessions/SessionOutput';

import { createLineSpans } from './ansiSpans';
import { BlockFrame } from './BlockFrame';
import { HorizontalPan, type PanPosition } from './HorizontalPan';

/** A fallback font can be wider than the monospaced one, and a row that is too narrow would wrap. */
const SPARE_WIDTH = 120;

const TEXT_COLORS: Partial<Record<OutputLine['kind'], ColorName>> = {
  error: 'error',
  warning: 'warning',
  info: 'textSecondary',
};

interface OutputRowProps {
  line: OutputLine;
  edgeColor: ColorName | undefined;
  textWidth: number;
  /** Above 0, the row does not wrap and can be dragged sideways by this much. */
  overflowWidth: number;
  panPosition: PanPosition;
  findTerm: string;
  isCurrentMatch: boolean;
  onCopy: (text: string) => void;
}

export const OutputRow = memo(function OutputRow(props: OutputRowProps): ReactElement {
  const { line, edgeColor, textWidth, overflowWidth, panPosition, findTerm, isCurrentMatch, onCopy } = props;
  const text = (
    <AppText
      accessibilityRole="text"
      variant="codeSmall"
      color={TEXT_COLORS[line.kind]}
      suppressHighlighting
      onLongPress={() => onCopy(line.text)}
      style={[overflowWidth > 0 && { width: textWidth + overflowWidth + SPARE_WIDTH }, isCurrentMatch && styles.match]}
    >
      {/* An empty text has no height. */}
      {line.text === ''
        ? ' '
        : createLineSpans(line, findTerm).map((span, index) =>
            span.style ? (
              <TextSpan key={index} style={span.style}>
                {span.text}
              </TextSpan>
            ) : (
              span.text
            ),
          )}
    </AppText>
  );

  return (
    <BlockFrame part="middle" edgeColor={edgeColor}>
      {overflowWidth > 0 && line.blockId !== null ? (
        <HorizontalPan position={panPosition} blockId={line.blockId} overflowWidth={overflowWidth}>
          {text}
        </HorizontalPan>
      ) : (
        text
      )}
    </BlockFrame>
  );
});

const styles = StyleSheet.create({
  match: { backgroundColor: applyOpacity(colors.warning, 0.16) },
});
