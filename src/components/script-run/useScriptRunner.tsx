import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { v4 as createUuid } from 'uuid';

import { useStores } from '@/contexts/AppContext';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import type { CommandResult, ScriptRun } from '@/services/remote/RemoteSession';
import type { ScriptReference } from '@/services/storage/HistoryRepository';
import type { Script } from '@/services/storage/scriptSchema';

import { ServerPickerSheet } from '../ServerPickerSheet';
import { ScriptPickerSheet } from './ScriptPickerSheet';
import { isRunSheetRequired, ScriptRunSheet } from './ScriptRunSheet';

interface RunSource extends Omit<ScriptRun, 'parameters'> {
  /** Absent for text that is not from a script on this phone, such as a cloud file. */
  scriptId?: string;
  onFinished?: (result: CommandResult) => void;
}

interface PendingRun {
  formKey: string;
  source: RunSource;
  serverId: string;
  initialParameters?: ScriptRun['parameters'];
}

interface ScriptRunner {
  /** Asks for a server, then for parameters, then opens the Console and runs `source` once. */
  startRun: (source: RunSource) => void;
  /** The same, for the stored body. Keeps its identity between renders. */
  runSavedScript: (script: Script) => void;
  /** For a server that is already known: asks for the script. */
  chooseScript: (serverId: string) => void;
  /** Opens the run form of a history entry, filled in with its arguments that were not secret. */
  reopenRun: (serverId: string, reference: ScriptReference) => void;
  sheets: ReactElement;
}

export function useScriptRunner(): ScriptRunner {
  const navigation = useNavigation();
  const { scripts, servers, sessions, toast } = useStores();
  const serverPicker = useSheetTarget<RunSource>();
  const runSheet = useSheetTarget<PendingRun>();
  const scriptPicker = useSheetTarget<string>();
  const startRun = serverPicker.open;

  const loadSource = useCallback(
    (scriptId: string, onLoaded: (source: RunSource) => void) => {
      scripts
        .getState()
        .readScript(scriptId)
        .then(
          ({ script, body }) => onLoaded({ scriptId, name: script.name, body, encoding: script.encoding }),
          (error: unknown) => toast.getState().showError(error, 'Could not open the script.'),
        );
    },
    [scripts, toast],
  );
  const runSavedScript = useCallback(({ id }: Script) => loadSource(id, startRun), [loadSource, startRun]);

  async function runOnServer(source: RunSource, serverId: string, parameters: ScriptRun['parameters']): Promise<void> {
    const { scriptId, onFinished, ...script } = source;
    navigation.navigate('Console', { serverId });
    const outcome = await sessions.getState().runScript(serverId, scriptId, { ...script, parameters });
    if (outcome.kind === 'finished') onFinished?.(outcome.result);
    else toast.getState().showToast(`${script.name} did not run. ${outcome.message}`, 'warning');
  }

  function prepareRun(source: RunSource, serverId: string): void {
    if (isRunSheetRequired(source.body)) runSheet.open({ formKey: createUuid(), source, serverId });
    else void runOnServer(source, serverId, {});
  }

  function reopenRun(serverId: string, { id, isSelection, parameters }: ScriptReference): void {
    const { showToast } = toast.getState();
    if (id === undefined) return showToast('Only a script saved on this phone can be run again.', 'info');
    if (isSelection) return showToast('To run a selection again, select it in the editor.', 'info');
    loadSource(id, (source) =>
      runSheet.open({ formKey: createUuid(), source, serverId, initialParameters: parameters }),
    );
  }

  const pickerSource = serverPicker.target;
  const knownServerId = scriptPicker.target;
  const pendingRun = runSheet.target;
  const targetServer = servers.getState().servers.find(({ id }) => id === pendingRun?.serverId);
  const sheets = (
    <>
      {pickerSource && (
        <ServerPickerSheet
          isVisible={serverPicker.isVisible}
          title="Run on server"
          onClose={serverPicker.close}
          onSelect={({ id }) => prepareRun(pickerSource, id)}
        />
      )}
      {knownServerId && (
        <ScriptPickerSheet
          isVisible={scriptPicker.isVisible}
          onClose={scriptPicker.close}
          onSelect={({ id }) => loadSource(id, (source) => prepareRun(source, knownServerId))}
        />
      )}
      {pendingRun && (
        <ScriptRunSheet
          key={pendingRun.formKey}
          isVisible={runSheet.isVisible}
          name={pendingRun.source.name}
          body={pendingRun.source.body}
          targetLabel={targetServer?.name ?? 'the server'}
          defersSecrets={targetServer?.protocol === 'web'}
          initialParameters={pendingRun.initialParameters}
          onClose={runSheet.close}
          onRun={(parameters) => void runOnServer(pendingRun.source, pendingRun.serverId, parameters)}
        />
      )}
    </>
  );
  return { startRun, runSavedScript, chooseScript: scriptPicker.open, reopenRun, sheets };
}
