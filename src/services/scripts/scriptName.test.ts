import { MAX_SCRIPT_NAME_LENGTH } from '@/constants/limits';

import { createUniqueScriptName, scriptNameSchema } from './scriptName';

it.each([
  ['adds the extension', 'Get-Disk', [], 'Get-Disk.ps1'],
  ['puts the suffix before the extension', 'Tools.psm1', ['Tools.psm1'], 'Tools (2).psm1'],
  ['compares without regard to case', 'get-disk.PS1', ['Get-Disk.ps1'], 'get-disk (2).PS1'],
  ['counts on from a taken suffix', 'A (2).ps1', ['A.ps1', 'A (2).ps1'], 'A (3).ps1'],
  ['replaces path separators', '../a\\b.ps1', [], '.._a_b.ps1'],
  ['names a script without a name', ' ', [], 'Untitled.ps1'],
])('%s', (_, requestedName, takenNames, expectedName) => {
  expect(createUniqueScriptName(requestedName, takenNames)).toBe(expectedName);
});

it('shortens a long name and keeps its extension', () => {
  expect(createUniqueScriptName(`${'a'.repeat(300)}.psd1`, [])).toBe(`${'a'.repeat(MAX_SCRIPT_NAME_LENGTH - 5)}.psd1`);
});

it.each(['', '.ps1', 'a/b', 'a'.repeat(MAX_SCRIPT_NAME_LENGTH + 1)])('rejects the typed name %j', (name) => {
  expect(scriptNameSchema.safeParse(name).success).toBe(false);
});
