import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton, renderConsole, sendCommand, waitForDraft } from '@test/support/renderConsole';

interface PendingQuery {
  signal?: AbortSignal;
  resolve: (reply: unknown) => void;
}

const WIDGET_REPLY = {
  start: 0,
  length: 6,
  separator: '/',
  items: [{ text: 'Show-Widget', label: 'Show-Widget', type: 'Command' }],
};

function typeText(text: string) {
  fireEvent.changeText(screen.getByLabelText('Command'), text);
}

/** Types `Show-W`, and returns the query that the server has not answered yet. */
async function startServerCompletion() {
  const remote = (await renderConnectedConsole()).getRemote();
  if (!remote) throw new Error('The Console created no session');
  const queries: PendingQuery[] = [];
  remote.queries = { runQuery: (_, __, signal) => new Promise((resolve) => queries.push({ signal, resolve })) };
  typeText('Show-W');
  await waitFor(() => expect(queries).toHaveLength(1));
  return { signal: queries[0]?.signal, sendReply: () => act(() => Promise.resolve(queries[0]?.resolve(WIDGET_REPLY))) };
}

async function renderConnectedConsole() {
  const result = await renderConsole();
  await screen.findByText('Connected');
  return result;
}

it('completes from the phone while a command runs', async () => {
  await renderConnectedConsole();
  await sendCommand('Start-Sleep 300');

  typeText('restart-s');
  await pressButton('Suggestion: Restart-Service');

  await waitForDraft('Restart-Service ');
  await pressButton('Stop');
});

it("applies Tab once the server's reply arrives", async () => {
  const { sendReply } = await startServerCompletion();

  await pressButton('Tab');
  await sendReply();

  await waitForDraft('Show-Widget ');
});

it('leaves newer text alone when a reply is late', async () => {
  const { sendReply } = await startServerCompletion();
  await pressButton('Tab');

  typeText('hostname');
  await sendReply();

  expect(screen.getByLabelText('Command')).toHaveDisplayValue('hostname');
});

it('cancels a pending completion when a command is sent', async () => {
  const { signal } = await startServerCompletion();

  await pressButton('Send');

  expect(signal?.aborted).toBe(true);
});

it('asks for the masked value of a command pinned from its block', async () => {
  await renderConnectedConsole();
  await sendCommand('Connect-Thing -Password hunter2');
  await pressButton('More actions');
  await pressButton(/Pin command/);

  await pressButton('Pinned: Connect-Thing -Password ****');

  expect(await screen.findByRole('button', { name: 'Insert' })).toBeOnTheScreen();
});
