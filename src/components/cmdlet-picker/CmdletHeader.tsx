import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { colors, sizes, spacing } from '@/constants/theme';
import { useStores } from '@/contexts/AppContext';
import type { CommandMetadata } from '@/powershell/CommandMetadata';

import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { useCanQueryServer } from './useCanQueryServer';
import type { CmdletSelection } from './useSelectedCmdlet';

interface CmdletHeaderProps {
  selection: CmdletSelection;
  serverId?: string;
  onBack: () => void;
  onOpenPage: () => void;
}

export function CmdletHeader({ selection, serverId, onBack, onOpenPage }: CmdletHeaderProps): ReactElement {
  const { cmdlet, metadata } = selection;
  const topic = useStore(useStores().reference, (state) => state.entriesById.get(cmdlet.id));
  const canQueryServer = useCanQueryServer(serverId);

  return (
    <View style={styles.header}>
      <IconButton variant="plain" icon="chevron-left" color="accent" label="Back to cmdlets" onPress={onBack} />
      <View style={styles.lines}>
        <AppText role="heading" variant="title" numberOfLines={2}>
          {cmdlet.name}
        </AppText>
        <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
          {topic?.synopsis || cmdlet.description}
        </AppText>
      </View>
      {topic && <IconButton icon="book-open-variant" label="Open help page" onPress={onOpenPage} />}
      {!topic && metadata && canQueryServer && serverId !== undefined && (
        <SaveHelpButton serverId={serverId} name={cmdlet.name} metadata={metadata} />
      )}
    </View>
  );
}

function SaveHelpButton(props: { serverId: string; name: string; metadata: CommandMetadata }): ReactElement {
  const { commands, toast } = useStores();
  const [isSaving, setIsSaving] = useState(false);

  async function saveHelp(): Promise<void> {
    setIsSaving(true);
    try {
      await commands.getState().saveServerHelp(props.serverId, props.name, props.metadata);
      toast.getState().showToast('Help saved to Reference');
    } catch (error) {
      toast.getState().showError(error, 'The server did not send the help. Try again.');
    } finally {
      setIsSaving(false);
    }
  }

  if (isSaving) return <ActivityIndicator aria-label="Saving help" color={colors.accent} style={styles.spinner} />;
  return (
    <IconButton icon="book-arrow-down-outline" label="Save help for offline reading" onPress={() => void saveHelp()} />
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.xs, paddingRight: spacing.lg },
  lines: { flex: 1, paddingRight: spacing.sm },
  spinner: { width: sizes.touchTarget, height: sizes.touchTarget },
});
