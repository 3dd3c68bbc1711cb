import { screen, userEvent } from '@testing-library/react-native';

import { FakeRemoteSession } from '@dev/FakeRemoteSession';
import type { ScriptContent } from '@/services/scripts/scriptFile';

import { createServer } from './createServer';
import { createTestServices } from './createTestServices';
import { renderApp } from './renderApp';

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

/** Opens the Scripts tab of an app that has `scripts` and one simulated server, "Print server". */
export async function renderScriptsTab(scripts: ({ name: string } & Partial<ScriptContent>)[]) {
  const services = createTestServices();
  const session = new FakeRemoteSession();
  services.createSession.mockReturnValue(session);
  const { stores } = await renderApp({
    services,
    async prepareStores(stores) {
      await stores.servers.getState().addServer(createServer({ name: 'Print server', host: 'demo.test' }), 'password');
      for (const script of scripts) await stores.scripts.getState().createScript(script);
    },
  });
  await userEvent.press(screen.getByRole('tab', { name: 'Scripts' }));
  return { services, stores, session };
}
