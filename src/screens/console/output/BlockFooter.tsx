import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOpenScriptError } from '@/components/script-run/useOpenScriptError';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { TagChip } from '@/components/ui/TagChip';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/constants/theme';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import type { CommandBlock } from '@/stores/sessions/SessionOutput';
import { formatCount } from '@/utils/formatCount';
import { formatDuration } from '@/utils/formatDuration';
import { truncateText } from '@/utils/truncateText';

import { getStatusAppearance } from '../commandStatus';
import { BlockFrame } from './BlockFrame';

/** The title shares one header line with the row count. */
const MAX_TABLE_TITLE_LENGTH = 40;

interface BlockFooterProps {
  serverId: string;
  block: CommandBlock;
  /** The server still holds the objects that the command returned. */
  isResultRetained: boolean;
  /** The block has lines wider than the screen, so it offers the wrap toggle. */
  isWide: boolean;
  isWrapped: boolean;
  onToggleWrap: () => void;
  onCopy: () => void;
  onOpenMenu: () => void;
}

/** The last row of a finished command. */
export function BlockFooter(props: BlockFooterProps): ReactElement {
  const { serverId, block, isResultRetained, isWide, isWrapped, onToggleWrap, onCopy, onOpenMenu } = props;
  const { script } = block;
  const errorPosition = script?.id !== undefined ? block.result?.errorPosition : undefined;
  const capturedObjects = isResultRetained ? block.result?.capturedObjects : undefined;
  const navigation = useNavigation();
  const openScriptError = useOpenScriptError();
  const { label, icon, color } = getStatusAppearance(block.result);
  // No-break spaces keep the number beside its unit when a narrow row wraps.
  const duration = formatDuration(block.durationMs ?? 0).replaceAll(' ', '\u00A0');
  const timing = `${format(block.startedAt, 'H:mm')} · ${duration}`;
  const isIconSufficient = label === 'OK' || label === 'Error';
  const isNarrowWindow = useIsNarrowWindow();
  const chipCount = [errorPosition, capturedObjects].filter(Boolean).length;
  const hasChipRow = chipCount > (isNarrowWindow ? 0 : 1);

  const chips = (
    <>
      {script && errorPosition && (
        <Touchable onPress={() => openScriptError(script, errorPosition)} style={styles.chipButton}>
          <TagChip label={`Open line ${errorPosition.line}`} />
        </Touchable>
      )}
      {capturedObjects && (
        <Touchable
          aria-label={`Table of ${formatCount(capturedObjects.objectCount, 'object')}`}
          onPress={() =>
            navigation.navigate('Results', {
              serverId,
              title: truncateText(block.command, MAX_TABLE_TITLE_LENGTH),
              source: { kind: 'result', ...capturedObjects },
            })
          }
          style={styles.chipButton}
        >
          <TagChip label={`Table · ${capturedObjects.objectCount}`} />
        </Touchable>
      )}
    </>
  );

  return (
    <BlockFrame part="bottom" edgeColor={color}>
      {hasChipRow && <View style={styles.chipRow}>{chips}</View>}
      <View style={styles.row}>
        <View accessible role="img" aria-label={label}>
          <Icon name={icon} size={16} color={color} />
        </View>
        <AppText variant="caption" color="textMuted" style={styles.summary}>
          {isIconSufficient ? timing : `${label} · ${timing}`}
        </AppText>
        {!hasChipRow && chips}
        {isWide && (
          <IconButton
            variant="plain"
            icon={isWrapped ? 'arrow-left-right' : 'wrap'}
            color="accent"
            label={isWrapped ? 'Scroll long lines sideways' : 'Wrap long lines'}
            onPress={onToggleWrap}
          />
        )}
        <IconButton variant="plain" icon="content-copy" label="Copy output" onPress={onCopy} />
        <IconButton variant="plain" icon="dots-horizontal" label="More actions" onPress={onOpenMenu} />
      </View>
    </BlockFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  chipRow: { flexDirection: 'row', marginLeft: -spacing.xs },
  chipButton: { flexShrink: 1, minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.xs },
  summary: { flex: 1, minWidth: sizes.touchTarget, marginLeft: spacing.sm },
});
