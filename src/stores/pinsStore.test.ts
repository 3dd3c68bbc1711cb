import { MAX_PINNED_COMMANDS } from '@/constants/limits';
import { createSessionFixture } from '@test/support/createSessionFixture';

import { createAppStores } from './createAppStores';
import { deleteServer } from './deleteServer';
import { selectPinnedCommands } from './pinsStore';

async function createFixture() {
  const { services, stores, serverId } = await createSessionFixture();
  return {
    togglePin: (command: string) => stores.pins.getState().togglePin(serverId, command),
    deleteServer: () => deleteServer(stores, serverId),
    async readStoredPins() {
      const { pins } = await createAppStores(services);
      await pins.getState().loadPins(serverId);
      return selectPinnedCommands(pins.getState(), serverId);
    },
  };
}

it('stores a pinned command masked', async () => {
  const fixture = await createFixture();

  await fixture.togglePin('Connect-Thing -Password hunter2');

  expect(await fixture.readStoredPins()).toEqual(['Connect-Thing -Password ****']);
});

it('unpins a pinned command', async () => {
  const fixture = await createFixture();
  await fixture.togglePin('Get-Date');

  await fixture.togglePin('Get-Date');

  expect(await fixture.readStoredPins()).toEqual([]);
});

it('deletes the pins with their server', async () => {
  const fixture = await createFixture();
  await fixture.togglePin('Get-Date');

  await fixture.deleteServer();

  expect(await fixture.readStoredPins()).toEqual([]);
});

it('refuses a pin beyond the limit', async () => {
  const fixture = await createFixture();
  for (let index = 0; index < MAX_PINNED_COMMANDS; index += 1) await fixture.togglePin(`command-${index}`);

  await expect(fixture.togglePin('Get-Date')).rejects.toThrow('Unpin one first');
});
