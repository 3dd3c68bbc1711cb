import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { DEFAULT_SCRIPT_ENCODING } from '@/services/scripts/scriptFile';
import type { ScriptEncoding } from '@/services/storage/scriptSchema';
import { runEditorCommand } from '@test/support/FakeCodeEditor';
import { pressButton, renderScriptsTab } from '@test/support/renderScriptsTab';

async function openEditor(body: string, encoding?: ScriptEncoding) {
  const app = await renderScriptsTab([{ name: 'A.ps1', body, encoding }]);
  await userEvent.press(screen.getByText('A.ps1'));
  const editor = await screen.findByLabelText('Script text');
  const { scripts, readScript } = app.stores.scripts.getState();
  return {
    ...app,
    typeText: (text: string) => fireEvent.changeText(editor, text),
    readScript: () => readScript(scripts[0]?.id ?? ''),
  };
}

async function runOnServer() {
  await pressButton('Run');
  await pressButton(/Print server/);
}

const waitForEditorToClose = () => waitFor(() => expect(screen.queryByLabelText('Script text')).toBeNull());

describe('leaving with unsaved changes', () => {
  it.each([
    ['Save and close', 'new'],
    ['Discard changes', 'old'],
  ])('stores the right body after %s', async (answer, expectedBody) => {
    const { typeText, readScript } = await openEditor('old');
    typeText('new');
    await pressButton('Back');

    await pressButton(answer);

    await waitForEditorToClose();
    expect((await readScript()).body).toBe(expectedBody);
  });

  it('stays in the editor when the save fails', async () => {
    const { typeText, services } = await openEditor('old');
    typeText('new');
    services.keyValueStore.capacityBytes = 0;
    await pressButton('Back');

    await pressButton('Save and close');

    await screen.findByText(/Could not save/);
    expect(screen.getByDisplayValue('new')).toBeOnTheScreen();
  });
});

it('converts to UTF-8 on request when the code page cannot store the text', async () => {
  const { typeText, readScript } = await openEditor('', { name: 'windows-1252', hasByteOrderMark: false });
  typeText('✓');
  await pressButton('Save');

  await pressButton('Save as UTF-8');

  await screen.findByText('Saved');
  expect((await readScript()).script.encoding).toEqual({ name: 'utf-8', hasByteOrderMark: true });
});

it('closes without a question when its script is deleted', async () => {
  const { typeText } = await openEditor('old');
  typeText('new');
  await pressButton('More actions');
  await pressButton('Delete');
  await screen.findByText('Delete A.ps1?');

  await pressButton('Delete');

  expect(await screen.findByText('Create your first script')).toBeOnTheScreen();
});

describe('Run on server', () => {
  it('runs the text in the editor once, without saving it', async () => {
    const { typeText, session, readScript } = await openEditor('Get-Date');
    typeText('Get-Uptime');

    await runOnServer();

    await waitFor(() => expect(session.scripts).toEqual([{ name: 'A.ps1', body: 'Get-Uptime', parameters: {} }]));
    expect((await readScript()).body).toBe('Get-Date');
  });

  it('binds a form value as an argument and leaves the body as it is', async () => {
    const body = 'param([Parameter(Mandatory)] [string] $Name)';
    const { session } = await openEditor(body);
    await runOnServer();

    fireEvent.changeText(await screen.findByLabelText('Name value'), "$(exit)'");
    await pressButton('Run script');

    const parameters = { Name: { kind: 'string', value: "$(exit)'" } };
    await waitFor(() =>
      expect(session.scripts).toEqual([{ name: 'A.ps1', body, parameters, encoding: DEFAULT_SCRIPT_ENCODING }]),
    );
  });

  it('asks before a script that changes the server', async () => {
    const { session } = await openEditor('Restart-Computer');

    await runOnServer();

    expect(await screen.findByText('It uses Restart-Computer.')).toBeOnTheScreen();
    expect(session.scripts).toEqual([]);
  });

  it('marks the line of an error in the editor', async () => {
    const { session } = await openEditor('a\nb');
    jest.spyOn(session, 'runScript').mockResolvedValue({ status: 'error', errorPosition: { line: 2, column: 1 } });

    await runOnServer();

    await waitFor(() => expect(runEditorCommand).toHaveBeenCalledWith({ type: 'goToPosition', line: 2, column: 1 }));
  });
});
