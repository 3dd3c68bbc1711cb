import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useActionAfterClose } from '@/components/ui/useActionAfterClose';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { CloudAccount } from '@/services/cloud/CloudAccountRepository';
import { joinPath } from '@/services/cloud/cloudPaths';
import { createUniqueScriptName, scriptNameSchema } from '@/services/scripts/scriptName';

import { CloudBrowser } from './CloudBrowser';
import { CloudFileCard } from './CloudFileCard';
import { useCloudLocation } from './useCloudLocation';

const destinationFormSchema = z.object({ fileName: scriptNameSchema });

interface DestinationSheetProps {
  isVisible: boolean;
  initialFileName: string;
  onClose: () => void;
  /** Called once the sheet is hidden. */
  onChoose: (account: CloudAccount, path: string) => void;
}

export function DestinationSheet({
  isVisible,
  initialFileName,
  onClose,
  onChoose,
}: DestinationSheetProps): ReactElement {
  const { closeWithAction, onHidden } = useActionAfterClose(onClose);
  const isOnline = useIsOnline();
  const location = useCloudLocation();
  const { account, directory } = location;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(destinationFormSchema),
    values: { fileName: initialFileName },
  });

  const submitDestination = handleSubmit(({ fileName }) => {
    // With no taken names, this only adds a missing extension.
    const path = joinPath(directory, createUniqueScriptName(fileName, []));
    if (account) closeWithAction(() => onChoose(account, path));
  });

  const footer = (
    <>
      {account && (
        <Controller
          control={control}
          name="fileName"
          render={({ field, fieldState }) => (
            <TextField
              label="File name"
              value={field.value}
              onChangeText={field.onChange}
              errorMessage={fieldState.error?.message}
              keyboardType="default"
              enterKeyHint="done"
            />
          )}
        />
      )}
      <ButtonRow>
        <Button variant="secondary" label="Cancel" onPress={onClose} />
        {account && (
          <Button
            label="Upload here"
            isDisabled={!isOnline || account.status === 'expired'}
            onPress={() => void submitDestination()}
          />
        )}
      </ButtonRow>
    </>
  );

  return (
    <Sheet
      isVisible={isVisible}
      title="Upload to cloud"
      isFullHeight
      onClose={onClose}
      onHidden={onHidden}
      footer={footer}
    >
      <View style={styles.browser}>
        <CloudBrowser location={location} renderFile={(file) => <CloudFileCard file={file} />} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The browser has the screen padding of its own, which would double the sheet's.
  browser: { flex: 1, marginHorizontal: -spacing.lg },
});
