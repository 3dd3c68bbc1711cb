import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { VirtualList } from '@/components/ui/VirtualList';
import { spacing, type ColorName } from '@/constants/theme';
import { useCopyText } from '@/hooks/useCopyText';
import type { OutputLine, SessionOutput } from '@/stores/sessions/SessionOutput';

import { BlockFrame } from '../console/output/BlockFrame';
import { BlockHeader } from '../console/output/BlockHeader';
import { usePanPosition } from '../console/output/HorizontalPan';
import { OutputRow } from '../console/output/OutputRow';
import { useOutputWidths } from '../console/output/useOutputWidths';

interface RunOutputListProps {
  /** The output rows of one block of `output`. */
  lines: OutputLine[];
  output: SessionOutput;
  edgeColor: ColorName;
}

export function RunOutputList({ lines, output, edgeColor }: RunOutputListProps): ReactElement {
  const { textWidth, getOverflowWidth } = useOutputWidths();
  const panPosition = usePanPosition();
  const copyText = useCopyText();
  const block = [...output.blocks.values()].find(({ id }) => id === lines[0]?.blockId);
  return (
    <VirtualList
      role="log"
      aria-label="Output of the run"
      tabIndex={0}
      data={lines}
      keyExtractor={({ id }) => String(id)}
      renderItem={({ item }) => (
        <OutputRow
          line={item}
          edgeColor={edgeColor}
          textWidth={textWidth}
          overflowWidth={item.kind === 'stdout' ? getOverflowWidth(block) : 0}
          panPosition={panPosition}
          findTerm=""
          isCurrentMatch={false}
          onCopy={copyText}
        />
      )}
      ListHeaderComponent={block && <BlockHeader block={block} />}
      ListFooterComponent={
        <BlockFrame part="bottom" edgeColor={edgeColor}>
          <View style={styles.bottomPadding} />
        </BlockFrame>
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.md },
  bottomPadding: { height: spacing.md },
});
