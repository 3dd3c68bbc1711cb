import { useState, type ReactElement } from 'react';

import { useCopyText } from '@/hooks/useCopyText';
import { composeKeyInstallCommand, type AccountKind } from '@/services/servers/composeKeyInstallCommand';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { ListSectionTitle } from '../ui/ListSectionTitle';
import { Panel } from '../ui/Panel';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet } from '../ui/Sheet';

const ACCOUNT_KINDS = [
  { value: 'administrator', label: 'Administrator' },
  { value: 'standard', label: 'Standard user' },
] as const;

interface PublicKeySheetProps {
  isVisible: boolean;
  publicKeyLine: string;
  onClose: () => void;
}

export function PublicKeySheet({ isVisible, publicKeyLine, onClose }: PublicKeySheetProps): ReactElement {
  const copyText = useCopyText();
  const [accountKind, setAccountKind] = useState<AccountKind>('administrator');
  const installCommand = composeKeyInstallCommand(publicKeyLine, accountKind);

  return (
    <Sheet
      isVisible={isVisible}
      title="Install this key on the server"
      icon="key-variant"
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button variant="secondary" label="Copy key" onPress={() => copyText(publicKeyLine)} />
          <Button label="Copy command" onPress={() => copyText(installCommand)} />
        </ButtonRow>
      }
    >
      <ListSectionTitle title="Public key" />
      <Panel>
        <AppText variant="codeSmall" selectable>
          {publicKeyLine}
        </AppText>
      </Panel>
      <ListSectionTitle title="Command for Windows" />
      <SegmentedControl label="Account type" segments={ACCOUNT_KINDS} value={accountKind} onChange={setAccountKind} />
      <AppText variant="secondary" color="textSecondary">
        {accountKind === 'administrator'
          ? 'Run this on the server, in PowerShell opened as administrator.'
          : 'Run this on the server, signed in as that user.'}
      </AppText>
      <Panel>
        <AppText variant="codeSmall" selectable>
          {installCommand}
        </AppText>
      </Panel>
    </Sheet>
  );
}
