import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ListCard } from '@/components/ui/ListCard';
import { ListSectionTitle } from '@/components/ui/ListSectionTitle';
import { Sheet } from '@/components/ui/Sheet';
import { useActionAfterClose } from '@/components/ui/useActionAfterClose';
import { IconTile } from '@/components/ui/IconTile';
import type { IconName } from '@/components/ui/Icon';
import { spacing } from '@/constants/theme';
import { useStores } from '@/contexts/AppContext';
import { getScriptSynopsis } from '@/powershell/getScriptSynopsis';
import { SCRIPT_TEMPLATES, type TemplateTopic } from '@/services/scripts/scriptTemplates';
import type { Script } from '@/services/storage/scriptSchema';

const TOPIC_ICONS: Record<TemplateTopic, IconName> = {
  disks: 'harddisk',
  services: 'cog-pause-outline',
  events: 'alert-circle-outline',
  updates: 'restart-alert',
  processes: 'speedometer',
  files: 'file-search-outline',
  certificates: 'certificate-outline',
  network: 'lan-connect',
  fleet: 'server-network',
};

interface NewScriptSheetProps {
  isVisible: boolean;
  onClose: () => void;
  onCreated: (script: Script) => void;
  onImport: () => void;
}

export function NewScriptSheet({ isVisible, onClose, onCreated, onImport }: NewScriptSheetProps): ReactElement {
  const { scripts, toast } = useStores();
  const { closeWithAction, onHidden } = useActionAfterClose(onClose);

  function createScript(name: string, body: string): void {
    closeWithAction(() => {
      scripts
        .getState()
        .createScript({ name, body })
        .then(onCreated, (error: unknown) => toast.getState().showError(error, 'Could not create the script.'));
    });
  }

  return (
    <Sheet isVisible={isVisible} title="New script" onClose={onClose} onHidden={onHidden}>
      <ButtonRow>
        <Button icon="plus" label="Blank script" onPress={() => createScript('Untitled', '')} />
        <Button
          variant="secondary"
          icon="file-import-outline"
          label="Import files"
          onPress={() => closeWithAction(onImport)}
        />
      </ButtonRow>
      <View style={styles.templates}>
        <ListSectionTitle title="Templates" count={SCRIPT_TEMPLATES.length} />
        {SCRIPT_TEMPLATES.map(({ topic, title, name, body }) => (
          <ListCard
            key={name}
            title={title}
            leading={<IconTile icon={TOPIC_ICONS[topic]} />}
            onPress={() => createScript(name, body)}
          >
            <AppText variant="secondary" color="textSecondary">
              {getScriptSynopsis(body)}
            </AppText>
          </ListCard>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  templates: { gap: spacing.sm },
});
