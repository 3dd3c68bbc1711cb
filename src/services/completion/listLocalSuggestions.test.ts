import { parseParamBlock } from '@/powershell/parseParamBlock';
import type { HistoryEntry } from '@/services/storage/HistoryRepository';

import { createHistoryIndex } from './createHistoryIndex';
import { findCompletionContext } from './findCompletionContext';
import { listLocalSuggestions } from './listLocalSuggestions';

const METADATA = parseParamBlock(`param([ValidateSet('Manual', 'On demand')] $Mode, [switch] $Force)`);

function createEntry(command: string, overrides?: Partial<HistoryEntry>): HistoryEntry {
  return { id: '', serverId: '', ranAt: '', status: 'ok', command, ...overrides };
}

function listTexts(text: string, entries: HistoryEntry[] = [], pinnedCommands: string[] = []) {
  const input = { text, cursorIndex: text.length };
  const commandNames = ['Set-Service', 'Set-Widget'];
  const sources = { pinnedCommands, history: createHistoryIndex(entries), commandNames, metadata: METADATA };
  return listLocalSuggestions(input, findCompletionContext(input), sources).map((suggestion) => suggestion.text);
}

it.each([
  ['commands, ignoring case', 'set-', ['Set-Service', 'Set-Widget']],
  ['a command inside a script block', 'if ($a) { Set-W', ['Set-Widget']],
  [
    'pipeline commands first after a pipe',
    'Get-Date | se',
    ['Select-Object', 'Select-String', 'Set-Service', 'Set-Widget'],
  ],
  ['only the parameters that are not used yet', 'Set-Widget -Force -', ['-Mode']],
  ['the next parameter after a switch', 'Set-Widget -Force ', ['-Mode']],
  ['quoted allowed values', 'Set-Widget -Mode ', ['Manual', "'On demand'"]],
  ['variables of the input', '$total = 1; $to', ['$total']],
  ['nothing in a comment', '# Set-', []],
])('offers %s', (_, text, expected) => {
  expect(listTexts(text)).toEqual(expected);
});

it('offers pinned commands, then the most frequent ones, for an empty input', () => {
  const entries = ['rare', 'often', 'often', 'pinned'].map((command) => createEntry(command));

  expect(listTexts('', entries, ['pinned'])).toEqual(['pinned', 'often', 'rare']);
});

it('ranks a used command first, followed by its whole line', () => {
  expect(listTexts('Set-', [createEntry('Set-Widget a')])).toEqual(['Set-Widget', 'Set-Widget a', 'Set-Service']);
});

it('offers the values that were given to the same parameter', () => {
  const entries = [createEntry('Set-Widget -Force -Name spooler -Owner sales')];

  expect(listTexts('Set-Widget -Name s', entries)).toEqual(['spooler']);
});

it.each([
  ['masked', createEntry('Connect-Thing -Password ****')],
  ['shortened', createEntry('Connect-Thing', { chunkCount: 1 })],
  ['script', createEntry('Connect.ps1', { script: { name: 'Connect.ps1', parameters: {} } })],
  ['failed', createEntry('Conect-Thing', { status: 'error' })],
])('never offers a %s history entry', (_, entry) => {
  expect(listTexts('', [entry])).toEqual([]);
});
