import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/contexts/AppContext';
import type { CommandMetadata } from '@/powershell/CommandMetadata';
import { composeCommand } from '@/powershell/composeCommand';

import { useParameterForm } from '../parameter-form/useParameterForm';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';
import { useActionAfterClose } from '../ui/useActionAfterClose';
import { CmdletHeader } from './CmdletHeader';
import { CmdletList } from './CmdletList';
import { CmdletParameters } from './CmdletParameters';
import { CommandPreview } from './CommandPreview';
import { useCanQueryServer } from './useCanQueryServer';
import { useSelectedCmdlet } from './useSelectedCmdlet';

interface CmdletPickerProps {
  isVisible: boolean;
  /** Adds this server's own commands. */
  serverId?: string;
  /** Called after the sheet has closed. */
  onInsert: (command: string) => void;
  onClose: () => void;
}

const NO_PARAMETERS: CommandMetadata = {
  parameters: [],
  parameterSets: [],
  supportsShouldProcess: false,
  supportsCommonParameters: false,
};

/** Its state lives outside the sheet, so a half-built command survives closing it or reading the help page. */
export function CmdletPicker({ isVisible, serverId, onInsert, onClose }: CmdletPickerProps): ReactElement {
  const { commands } = useStores();
  const navigation = useNavigation();
  const canQueryServer = useCanQueryServer(serverId);
  const isRefreshing = useStore(
    commands,
    (state) => state.commandsByServerId[serverId ?? '']?.refreshState === 'refreshing',
  );
  const [searchText, setSearchText] = useState('');
  const { selection, selectCmdlet, clearSelection } = useSelectedCmdlet(serverId);
  const metadata = selection?.metadata ?? NO_PARAMETERS;
  const form = useParameterForm(metadata, undefined, 'commandLine');
  const { closeWithAction, onHidden } = useActionAfterClose(onClose);

  useEffect(() => {
    if (!isVisible) return;
    // Closing cancels the listing, which would otherwise delay the user's next command.
    const controller = new AbortController();
    void commands.getState().loadCommands(serverId, controller.signal);
    return () => controller.abort();
  }, [commands, isVisible, serverId, canQueryServer]);

  function showList(): void {
    clearSelection();
    form.reset();
  }

  function insertCommand(name: string): void {
    const commandArguments = form.submit();
    if (!commandArguments) return;
    closeWithAction(() => {
      onInsert(composeCommand(name, metadata, commandArguments));
      void commands.getState().recordUse(name);
      setSearchText('');
      showList();
    });
  }

  const sheetProps = { isVisible, onClose, onHidden, isFullHeight: true };
  if (!selection) {
    const refreshButton = serverId !== undefined && canQueryServer && (
      <IconButton
        icon="refresh"
        label="Refresh the server's commands"
        isDisabled={isRefreshing}
        onPress={() => void commands.getState().refreshServerCommands(serverId)}
      />
    );
    return (
      <Sheet {...sheetProps} title="Cmdlets" icon="puzzle-outline" headerAction={refreshButton}>
        <CmdletList
          serverId={serverId}
          searchText={searchText}
          onSearchTextChange={setSearchText}
          onSelect={(cmdlet) => void selectCmdlet(cmdlet)}
        />
      </Sheet>
    );
  }

  const { cmdlet } = selection;
  return (
    <Sheet
      {...sheetProps}
      title={cmdlet.name}
      header={
        <CmdletHeader
          selection={selection}
          serverId={serverId}
          onBack={showList}
          onOpenPage={() => closeWithAction(() => navigation.navigate('TopicDetail', { topicId: cmdlet.id }))}
        />
      }
      footer={
        <CommandPreview
          command={composeCommand(cmdlet.name, metadata, form.validArguments)}
          invalidNames={form.rows.filter((row) => row.errorMessage).map(({ field }) => field.parameter.name)}
          onInsert={() => insertCommand(cmdlet.name)}
        />
      }
    >
      <CmdletParameters selection={selection} form={form} onRetry={() => void selectCmdlet(cmdlet)} />
    </Sheet>
  );
}
