import { useMemo, useState, type ReactElement } from 'react';

import { getRunWarning } from '@/components/script-run/ScriptRunSheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Sheet } from '@/components/ui/Sheet';
import { StatusBanner } from '@/components/ui/StatusBanner';
import { TextField } from '@/components/ui/TextField';
import { useActionAfterClose } from '@/components/ui/useActionAfterClose';
import { formatCount } from '@/utils/formatCount';

import { ServerNames } from './ServerNames';

interface CommandRunSheetProps {
  isVisible: boolean;
  serverNames: string[];
  onClose: () => void;
  /** Called once the sheet is hidden, so it may navigate. */
  onRun: (command: string) => void;
}

/** Both the input and the confirmation: it names the servers, and warns while the user types. */
export function CommandRunSheet({ isVisible, serverNames, onClose, onRun }: CommandRunSheetProps): ReactElement {
  const [command, setCommand] = useState('');
  const warning = useMemo(() => getRunWarning(command, 'command'), [command]);
  const { closeWithAction, onHidden } = useActionAfterClose(onClose);

  return (
    <Sheet
      isVisible={isVisible}
      title="Run a command"
      icon="console"
      onClose={onClose}
      onHidden={onHidden}
      footer={
        <ButtonRow>
          <Button variant="secondary" label="Cancel" onPress={onClose} />
          <Button
            icon="play"
            label="Run command"
            isDisabled={command.trim() === ''}
            onPress={() => closeWithAction(() => onRun(command))}
          />
        </ButtonRow>
      }
    >
      <TextField
        label="Command to run"
        placeholder="Get-Service -Name Spooler"
        multiline
        autoFocus
        value={command}
        onChangeText={setCommand}
      />
      {warning && <StatusBanner tone="warning" {...warning} />}
      <AppText color="textSecondary">
        Runs once on <AppText variant="name">{formatCount(serverNames.length, 'server')}</AppText>
      </AppText>
      <ServerNames names={serverNames} />
    </Sheet>
  );
}
