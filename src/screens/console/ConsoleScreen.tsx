import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { CmdletPicker } from '@/components/cmdlet-picker/CmdletPicker';
import { useScriptRunner } from '@/components/script-run/useScriptRunner';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { colors } from '@/constants/theme';
import { useStores } from '@/contexts/AppContext';
import { useConnectOnMount } from '@/hooks/useConnectOnMount';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import type { RootScreenProps } from '@/navigation/routes';
import type { Server } from '@/services/storage/serverSchema';
import type { CommandBlock } from '@/stores/sessions/SessionOutput';
import { selectOutput, selectSession } from '@/stores/sessions/sessionsStore';

import { BlockMenuSheet } from './BlockMenuSheet';
import { CommandInputBar } from './CommandInputBar';
import { ConnectionBanner } from './ConnectionBanner';
import { ConsoleHeader } from './ConsoleHeader';
import { GatewayBar } from './gateway/GatewayBar';
import { GatewayPagePanel } from './gateway/GatewayPagePanel';
import { useGatewayPage } from './gateway/useGatewayPage';
import { HistorySheet } from './history/HistorySheet';
import { MaskedValuesSheet } from './history/MaskedValuesSheet';
import { PinMenuSheet } from './input/PinMenuSheet';
import { FindBar } from './output/FindBar';
import { OutputPane } from './output/OutputPane';
import { useOutputSearch } from './output/useOutputSearch';
import { useCommandActions } from './useCommandActions';
import { useConsoleToolbar } from './useConsoleToolbar';

/** Below this window height the toolbar shares a row with the symbol keys, as it does above a keyboard. */
const MIN_FULL_TOOLBAR_HEIGHT = 500;
/** Below this height above the keyboard, a row of its own for the suggestions would leave under eight output lines. */
const MIN_SUGGESTION_ROW_HEIGHT = 380;

type ConsoleScreenProps = RootScreenProps<'Console'>;

export function ConsoleScreen({ route, navigation }: ConsoleScreenProps): ReactElement {
  const server = useStore(useStores().servers, (state) => state.getServer(route.params.serverId));
  if (server) return <ServerConsole key={server.id} server={server} navigation={navigation} />;
  return (
    <Screen header={<ScreenHeader title="Console" onBack={() => navigation.goBack()} />}>
      <EmptyState
        icon="server-off"
        title="Server not found"
        message="It has been deleted. Go back and choose another."
      />
    </Screen>
  );
}

interface ServerConsoleProps {
  server: Server;
  navigation: ConsoleScreenProps['navigation'];
}

function ServerConsole({ server, navigation }: ServerConsoleProps): ReactElement {
  const { sessions, network } = useStores();
  const session = useStore(sessions, (state) => selectSession(state, server.id));
  const isOnline = useStore(network, (state) => state.isConnected);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const { height } = useWindowDimensions();
  const search = useOutputSearch();
  const actions = useCommandActions(server.id);
  const scriptRunner = useScriptRunner();
  const { pageId, presentation } = useGatewayPage(server.id);
  const blockMenu = useSheetTarget<CommandBlock>();
  const pinMenu = useSheetTarget<string>();
  const [openSheet, setOpenSheet] = useState<'cmdlets' | 'history' | 'disconnect' | null>(null);

  const isCompact = isKeyboardVisible || height < MIN_FULL_TOOLBAR_HEIGHT;
  const isPageShown = pageId !== null && presentation !== 'hidden';
  const isRunning = session.state === 'running';
  const canRun = isOnline && session.state === 'connected';
  const toggleSearch = search.isOpen
    ? search.close
    : () => search.open(selectOutput(sessions.getState(), server.id).lines);
  const closeSheet = (): void => setOpenSheet(null);
  const disconnect = (): void => void sessions.getState().disconnect(server.id);

  useConnectOnMount(server.id);

  const { toolbar, menuSheet } = useConsoleToolbar({
    serverId: server.id,
    state: session.state,
    canRun,
    hasStop: presentation !== 'console',
    isCompact: isCompact && !isPageShown,
    onOpenCmdlets: () => setOpenSheet('cmdlets'),
    onOpenHistory: () => setOpenSheet('history'),
    onChooseScript: () => scriptRunner.chooseScript(server.id),
    onDisconnect: isRunning ? () => setOpenSheet('disconnect') : disconnect,
  });

  return (
    <Screen
      isFullWidth
      header={
        <ConsoleHeader
          server={server}
          session={session}
          onBack={() => navigation.goBack()}
          onFind={isPageShown ? undefined : toggleSearch}
        />
      }
      footer={
        isPageShown ? (
          toolbar
        ) : (
          <>
            {!isCompact && <View style={styles.toolbar}>{toolbar}</View>}
            <CommandInputBar
              serverId={server.id}
              enteredComputer={session.enteredComputer}
              canSend={canRun}
              compactToolbar={isCompact && toolbar}
              hasSingleRow={height - keyboardHeight < MIN_SUGGESTION_ROW_HEIGHT}
              onInsertPinned={actions.insertCommand}
              onOpenPinMenu={pinMenu.open}
              onSend={() => {
                search.close();
                actions.sendDraft();
              }}
            />
          </>
        )
      }
    >
      {pageId !== null && !isPageShown && !isKeyboardVisible && <GatewayBar server={server} pageId={pageId} />}
      {search.isOpen && !isPageShown && <FindBar search={search} />}
      {presentation !== 'signIn' && (
        <ConnectionBanner
          server={server}
          session={session}
          onEditServer={(serverId) => navigation.navigate('ServerForm', { serverId })}
        />
      )}
      {isPageShown ? (
        <GatewayPagePanel serverId={server.id} pageId={pageId} presentation={presentation} isCompact={isCompact} />
      ) : (
        <OutputPane serverId={server.id} session={session} search={search} onOpenBlockMenu={blockMenu.open} />
      )}

      <CmdletPicker
        isVisible={openSheet === 'cmdlets'}
        serverId={server.id}
        onInsert={(command) => sessions.getState().insertDraft(server.id, command)}
        onClose={closeSheet}
      />
      <HistorySheet
        isVisible={openSheet === 'history'}
        server={server}
        isCommandRunning={isRunning}
        onClose={closeSheet}
        onSelect={(entry) =>
          entry.script ? scriptRunner.reopenRun(server.id, entry.script) : actions.insertHistoryEntry(entry)
        }
      />
      {scriptRunner.sheets}
      {menuSheet}
      {pinMenu.target && (
        <PinMenuSheet
          isVisible={pinMenu.isVisible}
          serverId={server.id}
          command={pinMenu.target}
          onClose={pinMenu.close}
        />
      )}
      <ConfirmSheet
        isVisible={openSheet === 'disconnect'}
        title="Disconnect now?"
        icon="lan-disconnect"
        message="A command is still running. Disconnecting ends it, and its result will be unknown."
        confirmLabel="Disconnect anyway"
        isDestructive
        onClose={closeSheet}
        onConfirm={disconnect}
      />
      {actions.maskedValuesSheet.target && (
        <MaskedValuesSheet
          isVisible={actions.maskedValuesSheet.isVisible}
          request={actions.maskedValuesSheet.target}
          onClose={actions.maskedValuesSheet.close}
        />
      )}
      {blockMenu.target && (
        <BlockMenuSheet
          isVisible={blockMenu.isVisible}
          serverId={server.id}
          block={blockMenu.target}
          canRun={canRun}
          onRunAgain={({ script, command }) =>
            script ? scriptRunner.reopenRun(server.id, script) : actions.runCommand(command)
          }
          onClose={blockMenu.close}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { borderBottomWidth: 1, borderBottomColor: colors.border },
});
