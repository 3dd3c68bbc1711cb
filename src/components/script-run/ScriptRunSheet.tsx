import { type ReactElement, useMemo } from 'react';

import { MAX_REVIEWED_SCRIPT_LENGTH } from '@/constants/limits';
import type { CommandMetadata } from '@/powershell/CommandMetadata';
import { findStateChangingCommands } from '@/powershell/findStateChangingCommands';
import { parseParamBlock } from '@/powershell/parseParamBlock';
import type { ScriptRun } from '@/services/remote/RemoteSession';

import { ParameterForm } from '../parameter-form/ParameterForm';
import { useParameterForm } from '../parameter-form/useParameterForm';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Sheet } from '../ui/Sheet';
import { StatusBanner } from '../ui/StatusBanner';
import { useActionAfterClose } from '../ui/useActionAfterClose';

const NO_PARAMETERS: CommandMetadata = {
  parameters: [],
  parameterSets: [],
  supportsShouldProcess: false,
  supportsCommonParameters: false,
};

interface ScriptRunSheetProps {
  isVisible: boolean;
  name: string;
  body: string;
  /** Completes "Run on", such as `DC01` or `12 servers`. */
  targetLabel: string;
  /** Follows `targetLabel`, such as the names of the servers. */
  targetDetails?: ReactElement;
  /** The web gateway asks for a secure string itself, so the form has no input for one. */
  defersSecrets?: boolean;
  /** Read once, so give the sheet a new `key` for each run. */
  initialParameters?: ScriptRun['parameters'];
  onClose: () => void;
  /** Called once the sheet is hidden, so it may navigate. */
  onRun: (parameters: ScriptRun['parameters']) => void;
}

/** Returns what to warn of before `body` runs. Scanning a large script would block the screen, so it is not scanned. */
export function getRunWarning(
  body: string,
  kind: 'script' | 'command' = 'script',
): { title: string; message: string } | null {
  if (body.length > MAX_REVIEWED_SCRIPT_LENGTH) {
    return { title: `This ${kind} may change the server`, message: 'It is too large to check here.' };
  }
  const commandNames = findStateChangingCommands(body);
  if (commandNames.length === 0) return null;
  return { title: `This ${kind} can change the server`, message: `It uses ${commandNames.join(', ')}.` };
}

export function isRunSheetRequired(body: string): boolean {
  return getRunWarning(body) !== null || (parseParamBlock(body)?.parameters.length ?? 0) > 0;
}

/** The last step before a script runs: its `param()` block as a form, and its commands that change the server. */
export function ScriptRunSheet(props: ScriptRunSheetProps): ReactElement {
  const { isVisible, name, body, targetLabel, defersSecrets, initialParameters, onClose, onRun } = props;
  const metadata = useMemo(() => parseParamBlock(body), [body]);
  const warning = useMemo(() => getRunWarning(body), [body]);
  const form = useParameterForm(metadata ?? NO_PARAMETERS, initialParameters, defersSecrets ? 'commandLine' : 'script');
  const { closeWithAction, onHidden } = useActionAfterClose(onClose);

  function submitForm(): void {
    const parameters = form.submit();
    if (parameters) closeWithAction(() => onRun(parameters));
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={name}
      icon="powershell"
      onClose={onClose}
      onHidden={onHidden}
      footer={
        <ButtonRow>
          <Button variant="secondary" label="Cancel" onPress={onClose} />
          <Button icon="play" label="Run script" onPress={submitForm} />
        </ButtonRow>
      }
    >
      <AppText color="textSecondary">
        Runs once on <AppText variant="name">{targetLabel}</AppText>
      </AppText>
      {props.targetDetails}
      {warning && <StatusBanner tone="warning" {...warning} />}
      {metadata && <ParameterForm form={form} />}
    </Sheet>
  );
}
