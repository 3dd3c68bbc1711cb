import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { describePrivateKey } from '@/services/remote/ssh/privateKeys';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { IconTile } from '../ui/IconTile';
import { ListCard } from '../ui/ListCard';
import { KeyTextStep } from './KeyTextStep';
import { PublicKeySheet } from './PublicKeySheet';
import { useKeyImport, type KeyOrigin } from './useKeyImport';

interface PrivateKeyFieldProps {
  /** An unencrypted private key in OpenSSH format. */
  value: string | null;
  onChange: (key: string | null, origin?: KeyOrigin) => void;
  errorMessage?: string;
  canGenerate?: boolean;
}

export function PrivateKeyField({ value, onChange, errorMessage, canGenerate }: PrivateKeyFieldProps): ReactElement {
  const [isPublicKeyVisible, setIsPublicKeyVisible] = useState(false);
  const description = useMemo(() => (value === null ? null : describePrivateKey(value)), [value]);
  const keyImport = useKeyImport((key, origin) => {
    onChange(key, origin);
    setIsPublicKeyVisible(origin === 'generated');
  });
  const { step, isBusy } = keyImport;
  const message = keyImport.errorMessage ?? errorMessage;
  const stepProps = { isBusy, errorMessage: message, onCancel: () => keyImport.showStep('choose') };

  if (description) {
    return (
      <View style={styles.field}>
        <ListCard title={description.keyType} edgeColor="success" leading={<IconTile icon="key-variant" />}>
          <AppText variant="caption" color="textSecondary">
            {description.fingerprint}
          </AppText>
        </ListCard>
        <ButtonRow>
          <Button variant="secondary" label="Public key" onPress={() => setIsPublicKeyVisible(true)} />
          <Button variant="secondary" label="Replace key" onPress={() => onChange(null)} />
        </ButtonRow>
        <PublicKeySheet
          isVisible={isPublicKeyVisible}
          publicKeyLine={description.publicKeyLine}
          onClose={() => setIsPublicKeyVisible(false)}
        />
      </View>
    );
  }

  return (
    <View style={styles.field}>
      {step.name === 'paste' && (
        <KeyTextStep
          {...stepProps}
          label="Key text"
          placeholder="-----BEGIN OPENSSH PRIVATE KEY-----"
          multiline
          submitLabel="Use key"
          onSubmit={(text) => keyImport.importText(text)}
        />
      )}
      {step.name === 'passphrase' && (
        <KeyTextStep
          {...stepProps}
          label="Passphrase"
          hint="This key is protected. You enter its passphrase only once. Unlocking can take a few seconds."
          isSecret
          submitLabel="Unlock"
          onSubmit={(passphrase) => keyImport.importText(step.keyFileText, passphrase)}
        />
      )}
      {step.name === 'choose' && (
        <>
          <ButtonRow>
            <Button variant="secondary" label="Paste" isDisabled={isBusy} onPress={() => keyImport.showStep('paste')} />
            <Button variant="secondary" label="Pick file" isDisabled={isBusy} onPress={keyImport.pickFile} />
            {canGenerate && (
              <Button variant="secondary" label="Generate" isDisabled={isBusy} onPress={keyImport.generateKey} />
            )}
          </ButtonRow>
          <AppText role={message ? 'alert' : undefined} variant="secondary" color={message ? 'error' : 'textMuted'}>
            {isBusy ? 'Preparing the key…' : (message ?? 'Ed25519, ECDSA or RSA, in OpenSSH or PEM format.')}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
