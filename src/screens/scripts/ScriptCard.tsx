import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { spacing } from '@/constants/theme';
import { isRunnableScriptName } from '@/services/scripts/scriptName';
import type { Script } from '@/services/storage/scriptSchema';
import { formatByteCount } from '@/utils/formatByteCount';
import { formatRecentTime } from '@/utils/formatRecentTime';

import { CloudLinkChips } from './cloud/CloudLinkChips';

interface ScriptCardProps {
  script: Script;
  /** The time that the modified time is shown relative to. */
  now: Date;
  onOpen: (script: Script) => void;
  onOpenMenu: (script: Script) => void;
  onRun: (script: Script) => void;
}

export const ScriptCard = memo(function ScriptCard(props: ScriptCardProps): ReactElement {
  const { script, now, onOpen, onOpenMenu, onRun } = props;
  const isRunnable = isRunnableScriptName(script.name);
  return (
    <View style={styles.item}>
      <ListCard
        title={script.name}
        edgeColor="accent"
        leading={<IconTile icon={isRunnable ? 'powershell' : 'package-variant-closed'} />}
        trailing={
          isRunnable && (
            <IconButton variant="round" icon="play" label={`Run ${script.name}`} onPress={() => onRun(script)} />
          )
        }
        onPress={() => onOpen(script)}
        onLongPress={() => onOpenMenu(script)}
      >
        {script.synopsis !== '' && (
          <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
            {script.synopsis}
          </AppText>
        )}
        <View style={styles.details}>
          <CloudLinkChips script={script} />
          <AppText variant="secondary" color="textMuted">
            {formatRecentTime(script.updatedAt, now)} · {formatByteCount(script.byteCount)}
          </AppText>
        </View>
      </ListCard>
    </View>
  );
});

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.sm },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm, rowGap: spacing.xs },
});
