import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { OfflineBanner } from '@/components/OfflineBanner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { LoadingPlaceholder } from '@/components/ui/LoadingPlaceholder';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { spacing } from '@/constants/theme';
import { useStores } from '@/contexts/AppContext';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import type { RootScreenProps } from '@/navigation/routes';
import type { Server } from '@/services/storage/serverSchema';

import { ConnectionTestBanner } from './ConnectionTestBanner';
import { ServerFields } from './ServerFields';
import { useServerForm } from './useServerForm';

export function ServerFormScreen({ route, navigation }: RootScreenProps<'ServerForm'>): ReactElement {
  const { serverId, isDuplicate = false } = route.params ?? {};
  const stores = useStores();
  const [source] = useState(() => (serverId === undefined ? undefined : stores.servers.getState().getServer(serverId)));
  /** `undefined` while secure storage is read. */
  const [sourceSecret, setSourceSecret] = useState(source ? undefined : (null as string | null));

  useEffect(() => {
    if (!source) return;
    stores.servers
      .getState()
      .readSecret(source.id)
      .then(setSourceSecret, (error: unknown) => {
        // Saving the form without the secret would delete it.
        stores.toast.getState().showError(error, 'Secure storage could not be opened. Unlock the phone and try again.');
        navigation.goBack();
      });
  }, [navigation, source, stores]);

  const header = (
    <ScreenHeader
      title={source && !isDuplicate ? 'Edit server' : 'New server'}
      leading={<IconButton icon="close" label="Close form" onPress={navigation.goBack} />}
    />
  );
  if (sourceSecret !== undefined)
    return <LoadedForm header={header} source={source} sourceSecret={sourceSecret} isDuplicate={isDuplicate} />;
  return (
    <Screen header={header}>
      <ScrollContent>
        <LoadingPlaceholder />
      </ScrollContent>
    </Screen>
  );
}

interface LoadedFormProps {
  header: ReactElement;
  source: Server | undefined;
  sourceSecret: string | null;
  isDuplicate: boolean;
}

function LoadedForm({ header, source, sourceSecret, isDuplicate }: LoadedFormProps): ReactElement {
  const navigation = useNavigation();
  const isOnline = useStore(useStores().network, (state) => state.isConnected);
  const serverForm = useServerForm(source, sourceSecret, isDuplicate);
  const [saveState, setSaveState] = useState<'editing' | 'saving' | 'saved'>('editing');
  const blockedAction = useSheetTarget<NavigationAction>();
  const { testState } = serverForm;

  usePreventRemove(serverForm.form.formState.isDirty && saveState !== 'saved', ({ data }) =>
    blockedAction.open(data.action),
  );
  useEffect(() => {
    if (saveState === 'saved') navigation.goBack();
  }, [navigation, saveState]);

  async function saveServer(): Promise<void> {
    setSaveState('saving');
    setSaveState((await serverForm.saveServer()) ? 'saved' : 'editing');
  }

  function startTest(): void {
    Keyboard.dismiss();
    void serverForm.startTest();
  }

  const footer = (
    <View style={styles.footer}>
      {!isOnline && <OfflineBanner />}
      {isOnline && testState && <ConnectionTestBanner state={testState} onCancel={serverForm.resetTest} />}
      <ButtonRow>
        <Button
          variant="secondary"
          label="Test Connection"
          isDisabled={!isOnline || testState === 'running'}
          onPress={startTest}
        />
        <Button label="Save" isDisabled={saveState !== 'editing'} onPress={() => void saveServer()} />
      </ButtonRow>
    </View>
  );

  return (
    <Screen header={header} footer={footer}>
      <ScrollContent>
        <ServerFields serverForm={serverForm} />
      </ScrollContent>
      <ConfirmSheet
        isVisible={blockedAction.isVisible}
        title="Discard your changes?"
        message="This server’s changes have not been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onClose={blockedAction.close}
        onConfirm={() => blockedAction.target && navigation.dispatch(blockedAction.target)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm },
});
