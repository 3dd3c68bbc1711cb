import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListSectionTitle } from '@/components/ui/ListSectionTitle';
import { Panel } from '@/components/ui/Panel';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { spacing } from '@/constants/theme';
import { useStores } from '@/contexts/AppContext';
import type { MoreStackParams } from '@/navigation/routes';

import { DefaultPortField } from './DefaultPortField';
import { EditorFontSizeSetting } from './EditorFontSizeSetting';
import { TransferSetting } from './TransferSetting';

export function SettingsScreen({ navigation }: NativeStackScreenProps<MoreStackParams, 'Settings'>): ReactElement {
  const stores = useStores();
  const isAppLockEnabled = useStore(stores.settings, (state) => state.settings.isAppLockEnabled);
  const [isClearingConfirmationVisible, setIsClearingConfirmationVisible] = useState(false);
  const { showToast, showError } = stores.toast.getState();

  function setLockEnabled(isEnabled: boolean): void {
    stores.appLock
      .getState()
      .setLockEnabled(isEnabled)
      .catch((error: unknown) => showError(error, 'App lock could not be changed. Try again.'));
  }

  function clearAllHistory(): void {
    stores.history
      .getState()
      .clearAllHistory()
      .then(
        () => showToast('History cleared'),
        (error: unknown) => showError(error, 'The history could not be cleared. Try again.'),
      );
  }

  return (
    <Screen header={<ScreenHeader title="Settings" onBack={navigation.goBack} />}>
      <ScrollContent>
        <ListSectionTitle title="Editor" />
        <EditorFontSizeSetting />
        <ListSectionTitle title="Default ports" />
        <View style={styles.row}>
          <DefaultPortField label="SSH" settingName="defaultSshPort" />
          <DefaultPortField label="Web gateway" settingName="defaultGatewayPort" />
        </View>
        <ListSectionTitle title="Security" />
        <Panel>
          <SwitchRow
            label="App lock"
            description="Ask for your face, fingerprint or passcode each time Poshdeck opens"
            value={isAppLockEnabled}
            onChange={setLockEnabled}
          />
        </Panel>
        <ListSectionTitle title="Your data" />
        <TransferSetting />
        <Button
          variant="destructive"
          icon="history"
          label="Clear all history"
          onPress={() => setIsClearingConfirmationVisible(true)}
        />
      </ScrollContent>
      <ConfirmSheet
        isVisible={isClearingConfirmationVisible}
        title="Clear all history?"
        message="The command history of every server is deleted from this phone. Servers and scripts stay."
        confirmLabel="Clear All"
        isDestructive
        onClose={() => setIsClearingConfirmationVisible(false)}
        onConfirm={clearAllHistory}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});
