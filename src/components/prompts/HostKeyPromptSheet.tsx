import type { ReactElement } from 'react';

import type { HostKeyPrompt } from '@/services/remote/SessionPrompt';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Sheet } from '../ui/Sheet';
import { FingerprintPanel } from './FingerprintPanel';
import type { PromptSheetProps } from './PromptSheetProps';
import { PromptSource } from './PromptSource';

export function HostKeyPromptSheet(props: PromptSheetProps<HostKeyPrompt>): ReactElement {
  const { prompt, serverName, isVisible, onAnswer, onHidden } = props;
  return (
    <Sheet
      isVisible={isVisible}
      title="Trust this server?"
      icon="shield-key-outline"
      iconColor="warning"
      onClose={() => onAnswer(false)}
      onHidden={onHidden}
      footer={
        <ButtonRow>
          <Button variant="secondary" label="Cancel" onPress={() => onAnswer(false)} />
          <Button label="Trust and connect" onPress={() => onAnswer(true)} />
        </ButtonRow>
      }
    >
      <PromptSource
        serverName={prompt.jumpServer ? `${prompt.jumpServer.name}, the jump host of ${serverName}` : serverName}
      />
      <AppText color="textSecondary">
        This is your first connection to {prompt.host}. Check that this fingerprint matches the server’s before you sign
        in.
      </AppText>
      <FingerprintPanel hostKey={prompt} />
    </Sheet>
  );
}
