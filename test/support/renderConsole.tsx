import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { PromptHost } from '@/components/prompts/PromptHost';
import type { RootStackParams } from '@/navigation/routes';
import { ConsoleScreen } from '@/screens/console/ConsoleScreen';
import type { Server } from '@/services/storage/serverSchema';

import { createServer } from './createServer';
import { listFakeSessions, saveServer } from './createSessionFixture';
import type { TestServices } from './createTestServices';
import { renderWithProviders } from './renderApp';

const Stack = createNativeStackNavigator<RootStackParams>();

interface ConsoleOptions {
  server?: Partial<Server>;
  secret?: string | null;
  services?: TestServices;
}

/** Renders the Console of a saved server, which starts connecting to a fake session. */
export async function renderConsole(options: ConsoleOptions = {}) {
  const server = createServer(options.server);
  const { services, stores } = await renderWithProviders(
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Console" component={ConsoleScreen} initialParams={{ serverId: server.id }} />
      </Stack.Navigator>
      <PromptHost />
    </>,
    { services: options.services, prepareStores: (newStores) => saveServer(newStores, server, options.secret) },
  );
  return { services, stores, server, getRemote: () => listFakeSessions(services).at(-1) };
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function sendCommand(command: string) {
  fireEvent.changeText(screen.getByLabelText('Command'), command);
  await pressButton('Send');
}

export async function waitForDraft(expected: string) {
  await waitFor(() => expect(screen.getByLabelText('Command')).toHaveDisplayValue(expected));
}
