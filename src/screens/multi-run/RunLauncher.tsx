import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { v4 as createUuid } from 'uuid';
import { useStore } from 'zustand';

import { ScriptPickerSheet } from '@/components/script-run/ScriptPickerSheet';
import { ScriptRunSheet } from '@/components/script-run/ScriptRunSheet';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useStores } from '@/contexts/AppContext';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import type { Script } from '@/services/storage/scriptSchema';
import type { Server } from '@/services/storage/serverSchema';
import { isRunActive, type MultiRunTask } from '@/stores/multi-run/MultiRun';
import { formatCount } from '@/utils/formatCount';

import { CommandRunSheet } from './CommandRunSheet';
import { ServerNames } from './ServerNames';

interface RunLauncherProps {
  servers: Server[];
  onStarted: () => void;
}

/** The buttons and sheets that lead from selected servers to a run. */
export function RunLauncher({ servers, onStarted }: RunLauncherProps): ReactElement {
  const navigation = useNavigation();
  const { multiRun, network, scripts, toast } = useStores();
  const hasActiveRun = useStore(multiRun, ({ run }) => isRunActive(run));
  const isOnline = useStore(network, (state) => state.isConnected);
  const [openSheet, setOpenSheet] = useState<'command' | 'scripts' | null>(null);
  const scriptSheet = useSheetTarget<{ formKey: string; script: Script; body: string }>();
  const isDisabled = servers.length === 0 || hasActiveRun || !isOnline;
  const serverNames = servers.map(({ name }) => name);
  const closeSheet = (): void => setOpenSheet(null);

  function openScript({ id }: Script): void {
    scripts
      .getState()
      .readScript(id)
      .then(
        ({ script, body }) => scriptSheet.open({ formKey: createUuid(), script, body }),
        (error: unknown) => toast.getState().showError(error, 'Could not open the script.'),
      );
  }

  function startRun(task: MultiRunTask): void {
    void multiRun.getState().startRun(task, servers);
    navigation.navigate('MultiRun');
    onStarted();
  }

  const { target } = scriptSheet;
  return (
    <>
      <ButtonRow>
        <Button
          variant="secondary"
          icon="console"
          label="Command"
          isDisabled={isDisabled}
          onPress={() => setOpenSheet('command')}
        />
        <Button icon="powershell" label="Script" isDisabled={isDisabled} onPress={() => setOpenSheet('scripts')} />
      </ButtonRow>
      <CommandRunSheet
        isVisible={openSheet === 'command'}
        serverNames={serverNames}
        onClose={closeSheet}
        onRun={(command) => startRun({ kind: 'command', command })}
      />
      <ScriptPickerSheet isVisible={openSheet === 'scripts'} onClose={closeSheet} onSelect={openScript} />
      {target && (
        <ScriptRunSheet
          key={target.formKey}
          isVisible={scriptSheet.isVisible}
          name={target.script.name}
          body={target.body}
          targetLabel={formatCount(servers.length, 'server')}
          targetDetails={<ServerNames names={serverNames} />}
          defersSecrets={servers.every(({ protocol }) => protocol === 'web')}
          onClose={scriptSheet.close}
          onRun={(parameters) =>
            startRun({
              kind: 'script',
              scriptId: target.script.id,
              script: { name: target.script.name, body: target.body, encoding: target.script.encoding, parameters },
            })
          }
        />
      )}
    </>
  );
}
