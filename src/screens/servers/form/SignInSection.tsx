import type { ReactElement } from 'react';

import { ListSectionTitle } from '@/components/ui/ListSectionTitle';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { mustRememberSecret, shouldRememberSecret, usesPrivateKey } from '@/services/servers/selectSecret';
import { getServerFields, isSameAccount } from '@/services/servers/serverFormValues';

import { FormTextField } from './FormTextField';
import { ServerKeyField } from './ServerKeyField';
import type { ServerForm } from './useServerForm';

const AUTH_METHODS = [
  { value: 'password', label: 'Password' },
  { value: 'key', label: 'Private key' },
] as const;

export function SignInSection({ serverForm }: { serverForm: ServerForm }): ReactElement {
  const { values, storedSecret, setField } = serverForm;
  const usesKey = usesPrivateKey(values);
  const shouldRemember = shouldRememberSecret(values);

  function getRememberDescription(): string {
    if (shouldRemember) return 'Kept in this phone’s secure storage';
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
      {usesKey ? <ServerKeyField serverForm={serverForm} /> : <PasswordField serverForm={serverForm} />}
      <SwitchRow
        label={usesKey ? 'Remember key' : 'Remember password'}
        description={getRememberDescription()}
        value={shouldRemember}
        isDisabled={mustRememberSecret(values)}
        onChange={(value) => setField('shouldRemember', value)}
      />
    </>
  );
}

function PasswordField({ serverForm }: { serverForm: ServerForm }): ReactElement {
  const { form, values, storedSecret } = serverForm;
  const hasStoredPassword = storedSecret?.server.authMethod === 'password';
  const isStoredPasswordUsed = hasStoredPassword && isSameAccount(storedSecret.server, getServerFields(values));
  return (
    <FormTextField
      control={form.control}
      name="password"
      label="Password"
      isLabelHidden={values.protocol === 'ssh'}
      isSecret
      autoComplete="current-password"
      placeholder={isStoredPasswordUsed ? 'Saved. Type to replace it.' : 'Password'}
      hint={
        hasStoredPassword && !isStoredPasswordUsed
          ? 'The address or username changed, so enter the password again.'
          : undefined
      }
    />
  );
}
