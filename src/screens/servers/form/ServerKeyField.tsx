import { useState, type ReactElement } from 'react';

import { PrivateKeyField } from '@/components/private-key/PrivateKeyField';
import type { KeyOrigin } from '@/components/private-key/useKeyImport';
import { StatusBanner } from '@/components/ui/StatusBanner';
import { selectSecret } from '@/services/servers/selectSecret';

import type { ServerForm } from './useServerForm';

export function ServerKeyField({ serverForm }: { serverForm: ServerForm }): ReactElement {
  const { form, values, storedSecret, setField } = serverForm;
  const [isReplacing, setIsReplacing] = useState(false);
  const selectedKey = selectSecret(values, storedSecret);
  const shownKey = isReplacing ? null : selectedKey;

  function changeKey(key: string | null, origin?: KeyOrigin): void {
    setIsReplacing(key === null);
    setField('privateKey', key);
    setField('isKeyGenerated', origin === 'generated');
  }

  return (
    <>
      {shownKey === null && storedSecret?.server.authMethod === 'key' && (
        <StatusBanner
          tone="info"
          title={selectedKey ? 'The saved key stays until you add another' : 'The saved key belongs to another address'}
          actions={[
            {
              label: 'Use saved key',
              onPress: () => (selectedKey ? setIsReplacing(false) : changeKey(storedSecret.value)),
            },
          ]}
        />
      )}
      <PrivateKeyField
        canGenerate
        value={shownKey}
        errorMessage={form.formState.errors.privateKey?.message}
        onChange={changeKey}
      />
    </>
  );
}
