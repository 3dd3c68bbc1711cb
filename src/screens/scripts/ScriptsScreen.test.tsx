import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { MAX_SCRIPT_BYTES } from '@/constants/limits';
import { createReadableFile } from '@test/support/createTestServices';
import { pressButton, renderScriptsTab } from '@test/support/renderScriptsTab';

const SCRIPTS = [
  { name: 'Get-Disk.ps1', body: '# Lists volumes\nGet-Volume' },
  { name: 'Tools.psm1', body: 'function Get-Tool {}' },
];

async function chooseMenuItem(scriptName: string, label: string) {
  fireEvent(screen.getByText(scriptName), 'longPress');
  await pressButton(label);
}

it('shows the synopsis, the modified time and the size of a script', async () => {
  await renderScriptsTab(SCRIPTS);

  expect(screen.getByText('Lists volumes')).toBeOnTheScreen();
  expect(screen.getByText('Just now · 26 B')).toBeOnTheScreen();
});

it('has no run button for a module', async () => {
  await renderScriptsTab(SCRIPTS);

  expect(screen.queryByRole('button', { name: 'Run Tools.psm1' })).toBeNull();
});

it('finds a script by its synopsis', async () => {
  await renderScriptsTab(SCRIPTS);

  fireEvent.changeText(screen.getByLabelText('Search scripts'), 'VOLUMES');

  await waitFor(() => expect(screen.queryByText('Tools.psm1')).toBeNull());
  expect(screen.getByText('Get-Disk.ps1')).toBeOnTheScreen();
});

it('opens a template in the editor', async () => {
  await renderScriptsTab([]);
  await pressButton('New');

  await userEvent.press(await screen.findByText('Pending reboot'));

  expect(await screen.findByDisplayValue(/RebootPending/)).toBeOnTheScreen();
});

it('duplicates a script under a numbered name', async () => {
  await renderScriptsTab(SCRIPTS);

  await chooseMenuItem('Get-Disk.ps1', 'Duplicate');

  expect(await screen.findByText('Get-Disk (2).ps1')).toBeOnTheScreen();
});

it('lists a pinned script in its own section', async () => {
  await renderScriptsTab(SCRIPTS);

  await chooseMenuItem('Tools.psm1', 'Pin');

  expect(await screen.findByText('Pinned')).toBeOnTheScreen();
});

it('deletes a script after confirmation', async () => {
  await renderScriptsTab(SCRIPTS);
  await chooseMenuItem('Tools.psm1', 'Delete');
  await screen.findByText('Delete Tools.psm1?');

  await pressButton('Delete');

  expect(await screen.findByText('1 on this phone')).toBeOnTheScreen();
});

it('shows why a name is refused', async () => {
  await renderScriptsTab(SCRIPTS);
  await chooseMenuItem('Tools.psm1', 'Rename');

  fireEvent.changeText(await screen.findByLabelText('Name'), 'a/b');
  await pressButton('Rename');

  expect(await screen.findByText(/A name cannot contain/)).toBeOnTheScreen();
});

describe('import', () => {
  it('refuses a file over 1 MB without reading it', async () => {
    const { services } = await renderScriptsTab([]);
    const readBytes = jest.fn();
    services.files.pickFiles.mockResolvedValue([{ name: 'Huge.ps1', byteCount: 2 * MAX_SCRIPT_BYTES, readBytes }]);

    await pressButton('Import files');

    expect(await screen.findByText(/A script can be 1 MB at most/)).toBeOnTheScreen();
    expect(readBytes).not.toHaveBeenCalled();
  });

  it('continues after a file that is refused', async () => {
    const { services, stores } = await renderScriptsTab([]);
    services.files.pickFiles.mockResolvedValue([createReadableFile('a.txt', ''), createReadableFile('b.PSD1', '@{}')]);

    await pressButton('Import files');

    await screen.findByText('1 file not imported');
    expect(stores.scripts.getState().scripts.map(({ name }) => name)).toEqual(['b.PSD1']);
  });

  it('previews a file in the code page that the user selects', async () => {
    const { services } = await renderScriptsTab([]);
    services.files.pickFiles.mockResolvedValue([createReadableFile('a.ps1', Uint8Array.of(0x23, 0xe4, 0xe0))]);
    await pressButton('Import files');

    await userEvent.press(await screen.findByRole('radio', { name: 'Cyrillic' }));

    expect(screen.getByText('#да')).toBeOnTheScreen();
  });
});
