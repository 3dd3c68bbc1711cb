import { getScriptSynopsis } from './getScriptSynopsis';

describe('getScriptSynopsis', () => {
  it.each([
    ['block help', '<#\r\n.SYNOPSIS\r\n  Lists\r\n  disks.\r\n.DESCRIPTION\r\nMore\r\n#>', 'Lists disks.'],
    ['line help', '# .synopsis\n# Lists disks.\nGet-Disk\n# Other', 'Lists disks.'],
    ['an opening comment', '#requires -Version 5\n# -----\n# Lists disks.\nGet-Disk', 'Lists disks.'],
    ['a comment after code', 'Get-Disk\n# Lists disks.', ''],
    ['help inside a string', "'\n.SYNOPSIS\nLists disks.'", ''],
  ])('handles %s', (_, source, expected) => {
    expect(getScriptSynopsis(source)).toBe(expected);
  });
});
