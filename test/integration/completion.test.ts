import { existsSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { queryServerSuggestions } from '@/services/completion/queryServerSuggestions';
import { applySuggestion } from '@/services/completion/Suggestion';

import { setUpSharedSession } from './powershell/setUpSharedSession';
import { pollUntil } from './support/pollUntil';

const shared = setUpSharedSession();
const directory = mkdtempSync(path.join(tmpdir(), 'poshdeck-completion-'));
afterAll(() => rmSync(directory, { recursive: true }));

function listSuggestions(text: string, signal?: AbortSignal, cursorIndex = text.length) {
  const { queries } = shared.recorder.session;
  if (!queries) throw new Error('session.queries is null');
  return queryServerSuggestions(queries, { text, cursorIndex }, signal);
}

async function acceptFirstSuggestion(text: string, cursorIndex?: number) {
  const [suggestion] = await listSuggestions(text, undefined, cursorIndex);
  if (!suggestion) throw new Error(`No suggestion for text ${text}`);
  return applySuggestion(text, suggestion);
}

/** Resolves once the server is inside a completer that would take five minutes. */
async function startSlowCompletion(name: string, signal: AbortSignal) {
  const markerPath = path.join(directory, name);
  await shared.recorder.run(
    `function ${name}([ArgumentCompleter({ $null = New-Item '${markerPath}'; Start-Sleep 300 })] $Name) {}; $Error.Clear()`,
  );
  listSuggestions(`${name} -Name `, signal).catch(() => undefined);
  await pollUntil(() => existsSync(markerPath));
}

beforeAll(async () => {
  mkdirSync(path.join(directory, 'two words', 'inner'), { recursive: true });
  await shared.recorder.run(`function Show-Widget([ValidateSet('Round')] $Shape) {}; $text = Get-Date`);
});

it.each([
  ['a function of the session', 'Show-Wid', 'Show-Widget '],
  ['a parameter', 'Show-Widget -Sh', 'Show-Widget -Shape '],
  ['a value', 'Show-Widget -Shape R', 'Show-Widget -Shape Round'],
  ['a path', 'Get-Item /et', 'Get-Item /etc/'],
  ['a variable', '$tex', '$text'],
  ['a member', '$text.DayOfW', '$text.DayOfWeek'],
  ['a word after an emoji', `'😀'; Show-Wid`, `'😀'; Show-Widget `],
])('completes %s', async (_, text, expected) => {
  expect((await acceptFirstSuggestion(text)).text).toBe(expected);
});

it('continues inside a quoted directory', async () => {
  const { text, cursorIndex } = await acceptFirstSuggestion(`Get-Item ${directory}/tw`);

  const result = await acceptFirstSuggestion(text, cursorIndex);

  expect(result.text).toBe(`Get-Item '${directory}/two words/inner/'`);
});

it.each(['$Poshd', 'Out-Poshd'])("does not offer the app's own names for %s", async (text) => {
  expect(await listSuggestions(text)).toEqual([]);
});

it('changes neither the status nor the history', async () => {
  await shared.recorder.run(`$Error.Clear(); Clear-History; sh -c 'exit 3'`);

  await listSuggestions('Get-Item /missing/x');

  const result = await shared.recorder.run('$?; $LASTEXITCODE; $Error.Count; @(Get-History).Count');
  expect(result.lines).toEqual(['False', '3', '0', '1']);
});

it('runs the next command without an error left by a cancelled slow completion', async () => {
  const controller = new AbortController();
  await startSlowCompletion('Get-Slow', controller.signal);

  controller.abort();

  expect((await shared.recorder.run('$Error.Count')).lines).toEqual(['0']);
});
