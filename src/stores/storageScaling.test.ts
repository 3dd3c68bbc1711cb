import { DEFAULT_SCRIPT_ENCODING } from '@/services/scripts/scriptFile';
import { createServer } from '@test/support/createServer';
import { TestDevice } from '@test/support/storage/TestDevice';

import type { AppStores } from './createAppStores';
import { importTransferContent } from './transferData';

const SERVER = createServer();
const LARGE_RECORD_COUNT = 50;

async function createDevice(recordCount: number) {
  const device = new TestDevice();
  const { servers, scripts, history } = await device.launchApp();
  for (let index = 0; index < recordCount; index += 1) {
    const server = index === 0 ? SERVER : createServer();
    await servers.getState().addServer(server, 'password');
    await history.getState().recordCommand(server.id, 'Get-Date '.repeat(100));
    await scripts.getState().createScript({ name: `Script ${index}.ps1`, body: 'Get-Date' });
  }
  return device;
}

/** Each call crosses to native code, so the count stands in for time. */
async function countLaunchCalls(device: TestDevice) {
  const { keyValueStore, secretStore } = device.services;
  const spies = [
    ...(['getItem', 'multiGet', 'getAllKeys'] as const).map((methodName) => jest.spyOn(keyValueStore, methodName)),
    jest.spyOn(secretStore, 'getItem'),
  ];
  await device.launchApp();
  return spies.map((spy) => spy.mock.calls.length);
}

function saveFirstScript({ scripts }: AppStores) {
  const scriptId = scripts.getState().scripts[0]?.id ?? '';
  return scripts.getState().saveScript(scriptId, { body: 'Get-Host', encoding: DEFAULT_SCRIPT_ENCODING });
}

it('makes as many storage calls at launch with many records as with one', async () => {
  const expectedCounts = await countLaunchCalls(await createDevice(1));

  expect(await countLaunchCalls(await createDevice(LARGE_RECORD_COUNT))).toEqual(expectedCounts);
});

it.each<[string, (stores: AppStores) => Promise<unknown>]>([
  ['saving a script', saveFirstScript],
  ['recording a command', ({ history }) => history.getState().recordCommand(SERVER.id, 'Get-Host')],
  ['replacing a password', ({ servers }) => servers.getState().updateServer(SERVER.id, {}, 'new password')],
])('lists no keys when %s', async (_, action) => {
  const device = await createDevice(1);
  const stores = await device.launchApp();
  const getAllKeys = jest.spyOn(device.services.keyValueStore, 'getAllKeys');

  await action(stores);

  expect(getAllKeys).not.toHaveBeenCalled();
});

it('updates the server list once for a whole import', async () => {
  const stores = await new TestDevice().launchApp();
  const listener = jest.fn();
  stores.servers.subscribe(listener);

  await importTransferContent(stores, { servers: [createServer(), createServer()], scripts: [] });

  expect(listener).toHaveBeenCalledTimes(1);
});
