import { useState, type ReactElement } from 'react';

import { PrivateKeyField } from '@/components/private-key/PrivateKeyField';
import { ListSectionTitle } from '@/components/ui/ListSectionTitle';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StatusBanner } from '@/components/ui/StatusBanner';
import { SwitchRow } from '@/components/ui/SwitchRow';

import { FormTextField } from './FormTextField';
import type { ServerForm } from './useServerForm';

const AUTH_METHODS = [
  { value: 'password', label: 'Password' },
  { value: 'key', label: 'Private key' },
] as const;

export function SignInSection({ serverForm }: { serverForm: ServerForm }): ReactElement {
  const { form, values, storedSecret, setField } = serverForm;
  const [isKeyGenerated, setIsKeyGenerated] = useState(false);
  const usesKey = values.protocol === 'ssh' && values.authMethod === 'key';
  const storedPassword = storedSecret?.authMethod === 'password' ? storedSecret : null;
  const storedKey = storedSecret?.authMethod === 'key' ? storedSecret : null;
  // A generated key exists nowhere else, so it cannot be asked for again.
  const mustRemember = usesKey && isKeyGenerated;

  function getRememberDescription(): string {
    if (values.shouldRemember) return 'Kept in this phone’s secure storage';
    return storedSecret
      ? 'The saved one is deleted. You are asked each time you connect.'
      : 'You are asked each time you connect';
  }

  return (
    <>
      <ListSectionTitle title="Sign-in" />
      {values.protocol === 'ssh' && (
        <SegmentedControl
          label="Sign-in method"
          segments={AUTH_METHODS}
          value={values.authMethod}
          onChange={(value) => setField('authMethod', value)}
        />
      )}
      {usesKey && storedKey && values.privateKey === null && (
        <StatusBanner
          tone="info"
          title={
            storedKey.isForSameAccount ? 'Saving replaces the saved key' : 'The saved key belongs to another address'
          }
          actions={[{ label: 'Use saved key', onPress: () => setField('privateKey', storedKey.value) }]}
        />
      )}
      {usesKey ? (
        <PrivateKeyField
          canGenerate
          value={values.privateKey}
          errorMessage={form.formState.errors.privateKey?.message}
          onChange={(key, origin) => {
            setField('privateKey', key);
            setIsKeyGenerated(origin === 'generated');
            if (origin === 'generated') setField('shouldRemember', true);
          }}
        />
      ) : (
        <FormTextField
          control={form.control}
          name="password"
          label="Password"
          isLabelHidden={values.protocol === 'ssh'}
          isSecret
          autoComplete="current-password"
          placeholder={storedPassword?.isForSameAccount ? 'Saved. Type to replace it.' : 'Password'}
          hint={
            storedPassword && !storedPassword.isForSameAccount
              ? 'The address or username changed, so enter the password again.'
              : undefined
          }
        />
      )}
      <SwitchRow
        label={usesKey ? 'Remember key' : 'Remember password'}
        description={getRememberDescription()}
        value={values.shouldRemember}
        isDisabled={mustRemember && values.shouldRemember}
        onChange={(value) => setField('shouldRemember', value)}
      />
    </>
  );
}
