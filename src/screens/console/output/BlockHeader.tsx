import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, TextSpan } from '@/components/ui/AppText';
import { applyOpacity, colors } from '@/constants/theme';
import type { CommandBlock } from '@/stores/sessions/SessionOutput';

import { getStatusAppearance } from '../commandStatus';
import { CommandText, formatCommandPreview } from '../CommandText';
import { splitAtMatches } from './ansiSpans';
import { BlockFrame } from './BlockFrame';

interface BlockHeaderProps {
  block: CommandBlock;
  findTerm?: string;
  isCurrentMatch?: boolean;
}

export function BlockHeader({ block, findTerm = '', isCurrentMatch }: BlockHeaderProps): ReactElement {
  const matchSpans = findTerm === '' ? [] : splitAtMatches(formatCommandPreview(block.command), findTerm);
  return (
    <BlockFrame part="top" edgeColor={getStatusAppearance(block.result).color}>
      <AppText variant="codeSmall" style={isCurrentMatch && styles.match}>
        <TextSpan style={styles.prompt}>{'PS> '}</TextSpan>
        {matchSpans.length > 1 ? (
          matchSpans.map(({ text, style }, index) => (
            <TextSpan key={index} style={style}>
              {text}
            </TextSpan>
          ))
        ) : (
          <CommandText command={block.command} isScript={block.script !== undefined} />
        )}
      </AppText>
    </BlockFrame>
  );
}

const styles = StyleSheet.create({
  match: { backgroundColor: applyOpacity(colors.warning, 0.16) },
  prompt: { color: colors.accent },
});
