import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { MAX_SCRIPT_BYTES } from '@/constants/limits';
import { DEFAULT_SCRIPT_ENCODING } from '@/services/scripts/scriptFile';
import type { AppStores } from '@/stores/createAppStores';
import { FakeCloudProvider } from '@dev/cloud/FakeCloudProvider';
import { createTestServices } from '@test/support/createTestServices';
import { renderApp } from '@test/support/renderApp';

const NAME = 'Backup.ps1';
const PATH = `/${NAME}`;

async function pressText(text: string) {
  fireEvent.press(await screen.findByText(text));
}

async function openCloudSegment(content: string | Uint8Array = 'original') {
  const provider = new FakeCloudProvider('onedrive');
  provider.drive.writeFile(PATH, content);
  const { services, stores } = await renderApp({
    services: { ...createTestServices(), cloudProviders: [provider] },
    prepareStores: ({ cloudAccounts }) => cloudAccounts.getState().linkAccount('onedrive'),
  });
  fireEvent.press(await screen.findByRole('tab', { name: 'Scripts' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Import from cloud' }));
  await screen.findByText(NAME);
  return { drive: provider.drive, services, stores };
}

async function importScript() {
  const context = await openCloudSegment();
  await pressText(NAME);
  await pressText('Import');
  await screen.findAllByText(`Imported ${NAME}`);
  return context;
}

function getScript(stores: AppStores) {
  const [script] = stores.scripts.getState().scripts;
  if (!script) throw new Error('The scripts store is empty');
  return script;
}

async function readBody(stores: AppStores) {
  return (await stores.scripts.getState().readScript(getScript(stores).id)).body;
}

async function importAndEditScript() {
  const context = await importScript();
  const content = { body: 'edited', encoding: DEFAULT_SCRIPT_ENCODING };
  await act(() => context.stores.scripts.getState().saveScript(getScript(context.stores).id, content));
  return context;
}

async function chooseFileAction(label: string) {
  await pressText(NAME);
  await pressText(label);
}

it('refuses to import a file over 1 MB', async () => {
  const { stores } = await openCloudSegment(new Uint8Array(2 * MAX_SCRIPT_BYTES));

  await chooseFileAction('Import');

  await screen.findAllByText(/larger than 1 MB/);
  expect(stores.scripts.getState().scripts).toEqual([]);
});

it('shows a file as in sync again after its changes are uploaded', async () => {
  await importAndEditScript();
  await screen.findByText('Not uploaded');

  await chooseFileAction('Upload my changes');

  await screen.findAllByText(`Uploaded ${NAME} to OneDrive`);
  // The segment's label has the same text as the chip.
  await waitFor(() => expect(screen.getAllByText('On this phone')).toHaveLength(2));
});

it('does not show its own upload as a change in the cloud before the directory is listed again', async () => {
  const { drive } = await importAndEditScript();
  jest.spyOn(drive, 'listPage').mockReturnValue(null);

  await chooseFileAction('Upload my changes');

  await screen.findAllByText(`Uploaded ${NAME} to OneDrive`);
  expect(screen.queryByText('Changed in cloud')).toBeNull();
});

it('keeps unsaved edits, which the comparison does not show, when the user keeps the remote version', async () => {
  const { drive, stores } = await importAndEditScript();
  await stores.scripts.getState().saveDraft(getScript(stores).id, 'unsaved');
  await waitFor(() => expect(screen.getByLabelText('Refresh')).toBeEnabled());
  drive.writeFile(PATH, 'newer');

  await chooseFileAction('Upload my changes');
  await pressText('Keep remote');

  await screen.findAllByText(`Updated ${NAME} from OneDrive`);
  expect(await stores.scripts.getState().readDraft(getScript(stores).id)).toMatchObject({ text: 'unsaved' });
});

it('updates a script from a cloud file that changed', async () => {
  const { drive, stores } = await importScript();
  drive.writeFile(PATH, 'newer');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Refresh' })).toBeEnabled());
  fireEvent.press(screen.getByRole('button', { name: 'Refresh' }));
  await screen.findByText('Changed in cloud');

  await chooseFileAction('Compare and update');
  await pressText('Keep remote');

  await screen.findAllByText(`Updated ${NAME} from OneDrive`);
  expect(await readBody(stores)).toBe('newer');
});

it('keeps the script when the user accepts that its cloud file was deleted', async () => {
  const { drive, stores } = await importAndEditScript();
  await waitFor(() => expect(screen.getByRole('button', { name: 'Refresh' })).toBeEnabled());
  drive.deleteFile(PATH);

  await chooseFileAction('Upload my changes');
  await pressText('Keep remote');

  await screen.findAllByText(`${NAME} is now only on this phone`);
  expect(await readBody(stores)).toBe('edited');
});

it('says that the drive is full', async () => {
  const { drive } = await importAndEditScript();
  drive.isFull = true;

  await chooseFileAction('Upload my changes');

  expect(await screen.findByText(/This cloud drive is full/)).toBeOnTheScreen();
});

it('lists the directory after an expired account is linked again', async () => {
  const { drive } = await openCloudSegment();
  drive.isGrantRevoked = true;
  drive.writeFile('/Later.ps1', '');
  fireEvent.press(screen.getByRole('button', { name: 'Refresh' }));

  await pressText('Link again');

  expect(await screen.findByText('Later.ps1')).toBeOnTheScreen();
});

it('offers no file action offline', async () => {
  const { services } = await openCloudSegment();

  act(() => services.network.setStatus({ isConnected: false, isInternetReachable: false }));

  expect(screen.queryByRole('button', { name: new RegExp(NAME) })).toBeNull();
});

it('lists the directory again when the network returns', async () => {
  const { drive, services } = await openCloudSegment();
  act(() => services.network.setStatus({ isConnected: false, isInternetReachable: false }));
  drive.writeFile('/Later.ps1', '');

  act(() => services.network.setStatus({ isConnected: true, isInternetReachable: true }));

  expect(await screen.findByText('Later.ps1')).toBeOnTheScreen();
});
