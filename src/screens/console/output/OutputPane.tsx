import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { useStore } from 'zustand';

import { VirtualList, type VirtualListHandle } from '@/components/ui/VirtualList';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { spacing } from '@/constants/theme';
import { useStores } from '@/contexts/AppContext';
import { useCopyText } from '@/hooks/useCopyText';
import { useUpdateSettings } from '@/screens/more/settings/useUpdateSettings';
import type { CommandBlock, OutputLine } from '@/stores/sessions/SessionOutput';
import type { Session } from '@/stores/sessions/sessionReducer';
import { selectOutput } from '@/stores/sessions/sessionsStore';
import { formatBlockOutput } from '@/stores/sessions/transcript';
import { formatCount } from '@/utils/formatCount';

import { getStatusAppearance } from '../commandStatus';
import { BlockFooter } from './BlockFooter';
import { BlockHeader } from './BlockHeader';
import { usePanPosition } from './HorizontalPan';
import { OutputRow } from './OutputRow';
import { RunningFooter } from './RunningFooter';
import type { OutputSearch } from './useOutputSearch';
import { useOutputWidths } from './useOutputWidths';
import { useOutputWindow } from './useOutputWindow';

/** The list counts as scrolled to its end within this distance. */
const END_TOLERANCE = 24;

interface OutputPaneProps {
  serverId: string;
  session: Session;
  search: OutputSearch;
  onOpenBlockMenu: (block: CommandBlock) => void;
}

export function OutputPane({ serverId, session, search, onOpenBlockMenu }: OutputPaneProps): ReactElement {
  const output = useStore(useStores().sessions, (state) => selectOutput(state, serverId));
  const outputWindow = useOutputWindow(output.lines);
  const listRef = useRef<VirtualListHandle<OutputLine>>(null);
  const lastScroll = useRef({ offset: 0, scrollRange: 0 });
  const panPosition = usePanPosition();
  const copyText = useCopyText();
  const prefersWrapping = useStore(useStores().settings, (state) => state.settings.isConsoleWrapEnabled);
  const updateSettings = useUpdateSettings();
  const { textWidth, getOverflowWidth } = useOutputWidths();

  // A match could lie beyond the right edge.
  const isWrapped = prefersWrapping || search.isOpen;
  const isFollowing = outputWindow.isFollowing && !search.isOpen;
  const rows = search.isOpen ? search.lines : outputWindow.rows;
  const hasOldestRow = search.isOpen || !outputWindow.hasOlderRows;

  // A new command, or clearing the output, returns to the latest line.
  const latestBlockId = output.lines.at(-1)?.blockId;
  const [followedBlockId, setFollowedBlockId] = useState(latestBlockId);
  if (latestBlockId !== followedBlockId) {
    setFollowedBlockId(latestBlockId);
    if (latestBlockId !== null) outputWindow.follow();
  }

  function scrollToEndIfFollowing(): void {
    if (isFollowing) listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }
  useEffect(scrollToEndIfFollowing, [isFollowing, rows]);

  useEffect(() => {
    if (search.lineIndex === undefined) return;
    void listRef.current?.scrollToIndex({ index: search.lineIndex, viewPosition: 0.5 });
  }, [search.lineIndex]);

  function handleScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    const scrollRange = contentSize.height - layoutMeasurement.height;
    const isAtEnd = scrollRange - contentOffset.y <= END_TOLERANCE;
    // When the content shrinks, the offset decreases by as much without the user having scrolled.
    const shrinkage = Math.max(0, lastScroll.current.scrollRange - scrollRange);
    const distance = contentOffset.y - lastScroll.current.offset;
    lastScroll.current = { offset: contentOffset.y, scrollRange };
    if (search.isOpen) return;
    if (isFollowing) {
      if (!isAtEnd && distance + shrinkage < -1) outputWindow.pause();
    } else if (isAtEnd && distance > 0) {
      if (outputWindow.hasNewerRows) outputWindow.showNewerRows();
      else outputWindow.follow();
    }
  }

  function renderRow(line: OutputLine, index: number): ReactElement | null {
    const block = line.blockId === null ? undefined : output.blocks.get(line.blockId);
    const overflowWidth = getOverflowWidth(block);
    if (line.kind === 'input')
      return block ? (
        <BlockHeader block={block} findTerm={search.term} isCurrentMatch={index === search.lineIndex} />
      ) : null;
    if (line.kind === 'footer') return block ? renderFooter(block, overflowWidth > 0) : null;
    return (
      <OutputRow
        line={line}
        edgeColor={block && getStatusAppearance(block.result).color}
        textWidth={textWidth}
        overflowWidth={line.kind === 'stdout' && !isWrapped ? overflowWidth : 0}
        panPosition={panPosition}
        findTerm={search.term}
        isCurrentMatch={index === search.lineIndex}
        onCopy={copyText}
      />
    );
  }

  function renderFooter(block: CommandBlock, isWide: boolean): ReactElement {
    if (!block.result) {
      const isStopping = session.interruptedAt !== undefined;
      return <RunningFooter startedAt={block.startedAt} isStopping={isStopping} progress={output.progress} />;
    }
    return (
      <BlockFooter
        serverId={serverId}
        block={block}
        isResultRetained={session.retainedBlockIds?.includes(block.id) ?? false}
        isWide={isWide && !search.isOpen}
        isWrapped={isWrapped}
        onToggleWrap={() => updateSettings({ isConsoleWrapEnabled: !prefersWrapping })}
        onCopy={() => copyText(formatBlockOutput(output, block.id))}
        onOpenMenu={() => onOpenBlockMenu(block)}
      />
    );
  }

  if (rows.length === 0) {
    return session.state === 'connected' ? (
      <EmptyState
        icon="console-line"
        title="Ready for a command"
        message="Variables and your location are kept until you disconnect."
      />
    ) : (
      <View style={styles.pane} />
    );
  }

  return (
    <View style={styles.pane} onLayout={scrollToEndIfFollowing}>
      <VirtualList
        ref={listRef}
        role="log"
        aria-label="Output"
        aria-live="off"
        tabIndex={0}
        data={rows}
        keyExtractor={(line) => String(line.id)}
        getItemType={(line) => line.kind}
        renderItem={({ item, index }) => renderRow(item, index)}
        // With startRenderingFromBottom, the rows above keep FlashList's first estimate of 200 pt, and jump when measured.
        maintainVisibleContentPosition={{ disabled: isFollowing || search.isOpen }}
        onContentSizeChange={scrollToEndIfFollowing}
        onScroll={(event) => handleScroll(event.nativeEvent)}
        onStartReached={() => {
          if (!isFollowing && !hasOldestRow) outputWindow.showOlderRows();
        }}
        onStartReachedThreshold={1}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          hasOldestRow && output.droppedLineCount > 0 ? (
            <AppText variant="secondary" color="textMuted" style={styles.notice}>
              {formatCount(output.droppedLineCount, 'older line was', 'older lines were')} dropped to save memory.
            </AppText>
          ) : null
        }
      />
      {!outputWindow.isFollowing && !search.isOpen && (
        <View style={styles.jumpButton}>
          <IconButton
            variant="filled"
            icon="arrow-collapse-down"
            label="Jump to latest"
            onPress={outputWindow.follow}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingBottom: spacing.sm },
  notice: { padding: spacing.md, textAlign: 'center' },
  jumpButton: { position: 'absolute', bottom: spacing.md, alignSelf: 'center' },
});
