import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, TextSpan } from '@/components/ui/AppText';
import { colors } from '@/constants/theme';
import type { CommandBlock } from '@/stores/sessions/SessionOutput';

import { getStatusAppearance } from '../commandStatus';
import { CommandText } from '../CommandText';
import { BlockFrame } from './BlockFrame';

export function BlockHeader({ block }: { block: CommandBlock }): ReactElement {
  return (
    <BlockFrame part="top" edgeColor={getStatusAppearance(block.result).color}>
      <AppText variant="codeSmall">
        <TextSpan style={styles.prompt}>{'PS> '}</TextSpan>
        <CommandText command={block.command} isScript={block.script !== undefined} />
      </AppText>
    </BlockFrame>
  );
}

const styles = StyleSheet.create({
  prompt: { color: colors.accent },
});
