import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { TagChip } from '@/components/ui/TagChip';
import { spacing, type ColorName } from '@/constants/theme';
import type { CustomHelpFile } from '@/services/reference/ReferenceRepository';
import { formatCount } from '@/utils/formatCount';

const STATES: Record<CustomHelpFile['state'], { label: string; color: ColorName }> = {
  pending: { label: 'Pending', color: 'warning' },
  valid: { label: 'Valid', color: 'success' },
  invalid: { label: 'Invalid', color: 'error' },
};

const KIND_ICONS: Record<CustomHelpFile['kind'], IconName> = {
  help: 'file-code-outline',
  alias: 'swap-horizontal',
  about: 'file-document-outline',
};

function describeContent({ state, kind, topicSet, serverName }: CustomHelpFile): string {
  if (serverName !== undefined) return `Saved from ${serverName}`;
  if (state !== 'valid') return state === 'pending' ? 'Rebuild to add it' : 'Skipped';
  const count = topicSet?.topicCount ?? 0;
  return kind === 'alias' ? formatCount(count, 'alias', 'aliases') : formatCount(count, 'topic');
}

interface CustomFileCardProps {
  file: CustomHelpFile;
  isBusy: boolean;
  onDelete: (file: CustomHelpFile) => void;
}

export function CustomFileCard({ file, isBusy, onDelete }: CustomFileCardProps): ReactElement {
  const { label, color } = STATES[file.state];
  const icon =
    file.state === 'invalid' ? 'file-alert-outline' : file.serverName === undefined ? KIND_ICONS[file.kind] : 'server';
  return (
    <ListCard
      title={file.fileName}
      edgeColor={color}
      leading={<IconTile icon={icon} color={file.state === 'invalid' ? 'error' : 'accent'} />}
      trailing={
        <IconButton
          variant="plain"
          icon="trash-can-outline"
          label={`Delete ${file.fileName}`}
          isDisabled={isBusy}
          onPress={() => onDelete(file)}
        />
      }
    >
      <View style={styles.status}>
        <TagChip label={label} color={color} />
        <AppText variant="secondary" color="textMuted">
          {describeContent(file)}
        </AppText>
      </View>
      {file.errorText !== undefined && (
        <AppText selectable variant="secondary" color="error">
          {file.errorText}
        </AppText>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
