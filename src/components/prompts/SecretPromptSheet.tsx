import { useState, type ReactElement } from 'react';

import type { SecretPrompt } from '@/stores/promptsStore';

import { PrivateKeyField } from '../private-key/PrivateKeyField';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Sheet } from '../ui/Sheet';
import { SwitchRow } from '../ui/SwitchRow';
import { TextField } from '../ui/TextField';
import type { PromptSheetProps } from './PromptSheetProps';
import { StopRunButton } from './StopRunButton';

export function SecretPromptSheet(props: PromptSheetProps<SecretPrompt>): ReactElement {
  const { prompt, serverName, isVisible, onAnswer, onHidden } = props;
  const { server, wasRefused, canShare, canRemember } = prompt;
  const [secret, setSecret] = useState('');
  const [shouldRemember, setShouldRemember] = useState(server.secretRef !== undefined);
  const [shouldShare, setShouldShare] = useState(false);
  const isKey = server.authMethod === 'key';
  const secretName = isKey ? 'private key' : 'password';

  function submitSecret(): void {
    if (secret !== '') onAnswer({ secret, shouldRemember, shouldShare });
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={`Sign in to ${serverName}`}
      icon={isKey ? 'key-variant' : 'lock-outline'}
      headerAction={canShare && <StopRunButton />}
      onClose={() => onAnswer(null)}
      onHidden={onHidden}
      footer={
        <ButtonRow>
          <Button variant="secondary" label="Cancel" onPress={() => onAnswer(null)} />
          <Button label="Sign in" isDisabled={secret === ''} onPress={submitSecret} />
        </ButtonRow>
      }
    >
      <AppText color="textSecondary">
        {wasRefused && `The last ${secretName} was refused. `}
        Enter the {secretName} for {server.username} on {server.host}.
      </AppText>
      {isKey ? (
        <PrivateKeyField value={secret || null} onChange={(key) => setSecret(key ?? '')} />
      ) : (
        <TextField
          label="Password"
          isSecret
          autoFocus
          autoComplete="current-password"
          enterKeyHint="go"
          value={secret}
          onChangeText={setSecret}
          onSubmitEditing={submitSecret}
        />
      )}
      {canShare && !isKey && (
        <SwitchRow
          label="Use for the other servers"
          description={`Those in this run that need a password for ${server.username}`}
          value={shouldShare}
          onChange={setShouldShare}
        />
      )}
      {canRemember && (
        <SwitchRow
          label={isKey ? 'Remember key' : 'Remember password'}
          description="Kept in this phone’s secure storage"
          value={shouldRemember}
          onChange={setShouldRemember}
        />
      )}
    </Sheet>
  );
}
