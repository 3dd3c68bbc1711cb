import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { spacing } from '@/constants/theme';
import type { CloudFile } from '@/services/cloud/CloudStore';
import { isRunnableScriptName } from '@/services/scripts/scriptName';
import { formatByteCount } from '@/utils/formatByteCount';
import { formatRecentTime } from '@/utils/formatRecentTime';

interface CloudFileCardProps {
  file: CloudFile;
  chip?: ReactNode;
  onPress?: () => void;
  onRun?: () => void;
}

export function CloudFileCard({ file, chip, onPress, onRun }: CloudFileCardProps): ReactElement {
  return (
    <ListCard
      title={file.name}
      edgeColor={onPress ? 'accent' : 'border'}
      leading={<IconTile icon={isRunnableScriptName(file.name) ? 'powershell' : 'package-variant-closed'} />}
      trailing={onRun && <IconButton variant="round" icon="play" label={`Run ${file.name}`} onPress={onRun} />}
      onPress={onPress}
    >
      <View style={styles.details}>
        {chip}
        <AppText variant="secondary" color="textMuted">
          {formatRecentTime(file.modifiedAt)} · {formatByteCount(file.byteCount)}
        </AppText>
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm, rowGap: spacing.xs },
});
