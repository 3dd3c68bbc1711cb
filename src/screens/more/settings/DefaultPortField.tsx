import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TextField } from '@/components/ui/TextField';
import { useStores } from '@/contexts/AppContext';
import { portTextSchema } from '@/services/servers/serverFormSchema';

import { useUpdateSettings } from './useUpdateSettings';

interface DefaultPortFieldProps {
  label: string;
  settingName: 'defaultSshPort' | 'defaultGatewayPort';
}

/** Saves each valid port as it is typed. An invalid one restores the port that the screen opened with. */
export function DefaultPortField({ label, settingName }: DefaultPortFieldProps): ReactElement {
  const { settings } = useStores();
  const [initialPort] = useState(() => settings.getState().settings[settingName]);
  const [text, setText] = useState(String(initialPort));
  const updateSettings = useUpdateSettings();

  function changeText(nextText: string): void {
    setText(nextText);
    updateSettings({ [settingName]: portTextSchema.safeParse(nextText).success ? Number(nextText) : initialPort });
  }

  return (
    <TextField
      label={label}
      inputMode="numeric"
      value={text}
      onChangeText={changeText}
      errorMessage={portTextSchema.safeParse(text).error?.issues[0]?.message}
      containerStyle={styles.field}
    />
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});
