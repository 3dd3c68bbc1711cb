import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListSectionTitle } from '@/components/ui/ListSectionTitle';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { spacing } from '@/constants/theme';
import { DEFAULT_COMPUTER_NAME, DEFAULT_GATEWAY_PATH } from '@/services/servers/serverFormValues';

import { FormTextField } from './FormTextField';
import { GroupField } from './GroupField';
import { JumpHostField } from './JumpHostField';
import { SignInSection } from './SignInSection';
import type { ServerForm } from './useServerForm';

const PROTOCOLS = [
  { value: 'ssh', label: 'SSH' },
  { value: 'web', label: 'Web gateway' },
] as const;

export function ServerFields({ serverForm }: { serverForm: ServerForm }): ReactElement {
  const { control, setFocus } = serverForm.form;
  const isGateway = serverForm.values.protocol === 'web';
  const createNextKeyProps = (name: 'host' | 'username') =>
    ({ enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => setFocus(name) }) as const;

  return (
    <>
      <SegmentedControl
        label="Protocol"
        segments={PROTOCOLS}
        value={serverForm.values.protocol}
        onChange={serverForm.setProtocol}
      />
      <FormTextField
        control={control}
        name="name"
        label="Display name"
        placeholder="Print server"
        keyboardType="default"
        autoCapitalize="sentences"
        {...createNextKeyProps('host')}
      />
      <View style={styles.row}>
        <FormTextField
          control={control}
          name="host"
          label="Host"
          placeholder={isGateway ? 'gateway.corp.example' : 'dc01.corp.example'}
          onBlur={serverForm.splitHostInput}
          containerStyle={styles.host}
          {...createNextKeyProps('username')}
        />
        <FormTextField control={control} name="port" label="Port" inputMode="numeric" containerStyle={styles.port} />
      </View>
      {isGateway && (
        <FormTextField
          control={control}
          name="computerName"
          label="Target computer"
          placeholder={DEFAULT_COMPUTER_NAME}
          hint="Use localhost for the gateway itself."
        />
      )}
      <FormTextField
        control={control}
        name="username"
        label="Username"
        placeholder={'CORP\\ops'}
        keyboardType="default"
        autoComplete="username"
      />
      <SignInSection serverForm={serverForm} />
      <GroupField serverForm={serverForm} />
      <ListSectionTitle title="Advanced" />
      {isGateway ? (
        <>
          <FormTextField control={control} name="gatewayPath" label="Path" placeholder={DEFAULT_GATEWAY_PATH} />
          <FormTextField
            control={control}
            name="configurationName"
            label="Configuration name"
            placeholder="The gateway’s default"
          />
        </>
      ) : (
        <JumpHostField serverForm={serverForm} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  host: { flex: 3 },
  port: { flex: 1, minWidth: 76 },
});
