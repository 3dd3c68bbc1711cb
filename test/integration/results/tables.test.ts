import { existsSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { MAX_RETAINED_OBJECTS } from '@/constants/limits';
import { quoteArgument, quoteString } from '@/powershell/quoteArgument';
import { sortRows } from '@/services/results/arrangeRows';
import { listRowActions, type RowAction } from '@/services/results/listRowActions';
import { queryColumn, queryRow, queryTable } from '@/services/results/queryTable';
import type { TableSource } from '@/services/results/ResultTable';
import { WINDOWS_MOCKS } from '@test/support/windowsMocks';

import { setUpSharedSession } from '../powershell/setUpSharedSession';

const shared = setUpSharedSession();
const directory = mkdtempSync(path.join(tmpdir(), 'poshdeck-tables-'));
afterAll(() => rmSync(directory, { recursive: true }));

async function openTable(command: string) {
  const { capturedObjects, errorText } = await shared.recorder.run(command);
  if (!capturedObjects) throw new Error(`${command} returned no objects: ${errorText}`);
  const source: TableSource = { kind: 'result', ...capturedObjects };
  const table = await queryTable(shared.recorder, source);
  return {
    ...table,
    source,
    defaultNames: table.defaultColumns.map(({ name }) => name),
    readColumn: (name: string) => queryColumn(shared.recorder, source, name),
    readRow: (rowIndex: number) => queryRow(shared.recorder, source, { typeName: table.typeName, rowIndex }),
  };
}

async function getActionCommand(command: string, rowIndex: number, label: RowAction['label']) {
  const { target } = await (await openTable(command)).readRow(rowIndex);
  return (target && listRowActions(target).find((action) => action.label === label)?.command) ?? '';
}

describe('default columns', () => {
  it.each([
    ['Get-Process -Id $PID', ['ProcessName', 'NPM', 'PM', 'WS', 'CPU', 'Id', 'SI']],
    ['Get-Item /etc, /etc/passwd', ['Name', 'Size', 'UnixMode', 'User', 'Group', 'LastWriteTime']],
    ['Get-Process -Id $PID | Select-Object Id, Name', ['Id', 'Name']],
    ['[pscustomobject]@{ A = 1 }, [pscustomobject]@{ B = 2 }', ['A', 'B']],
    ['@{ Size = 1; Count = 2 }', ['Name', 'Value']],
  ])('follows PowerShell for %s', async (command, expectedNames) => {
    expect((await openTable(command)).defaultNames).toEqual(expectedNames);
  });

  it('evaluates a view column that has no property', async () => {
    const table = await openTable(
      '"needle" | Select-String needle; Get-PSProvider Alias; Get-Module | Select -First 1',
    );

    expect(table.defaultColumns.find(({ name }) => name === 'PreRelease')?.cells).toHaveLength(3);
  });
});

describe('values', () => {
  it('does not run the command again', async () => {
    const table = await openTable('$global:runCount++; [pscustomobject]@{ A = 1 }');
    await table.readRow(0);

    expect((await shared.recorder.run('$runCount')).lines).toEqual(['1']);
  });

  it.each([
    ['sizes', '1GB, 900, 20KB', [1, 2, 0]],
    ['dates', `[datetimeoffset]'2026-01-01T12:00Z', [datetimeoffset]'2026-01-01T13:00+05:00'`, [1, 0]],
    ['durations', `[timespan]'1.00:00', [timespan]'23:00'`, [1, 0]],
    ['versions', `[version]'1.10', [version]'1.9'`, [1, 0]],
  ])('sorts %s by value', async (_, values, expectedOrder) => {
    const table = await openTable(`${values} | ForEach-Object { [pscustomobject]@{ Value = $_ } }`);

    expect(sortRows(await table.readColumn('Value'), false)).toEqual(expectedOrder);
  });

  it('reads every property of a row, whatever its type', async () => {
    const table = await openTable(`
      [pscustomobject]@{
        Big = [long]::MaxValue; NaN = [double]::NaN; List = 1, 2; Empty = @(); Map = @{ a = 1 }; Day = [DayOfWeek]1
        Ratio = [single]0.1; 'a*' = $false; Secret = ConvertTo-SecureString x -AsPlainText
      } | Add-Member ScriptProperty Broken { throw 'no' } -PassThru`);

    const { properties } = await table.readRow(0);

    expect(Object.fromEntries(properties.map(({ name, text }) => [name, text]))).toEqual({
      Big: '9223372036854775807',
      NaN: 'NaN',
      List: '1, 2',
      Empty: '',
      Map: 'a=1',
      Day: 'Monday',
      Ratio: '0.1',
      'a*': 'False',
      Secret: 'System.Security.SecureString',
      Broken: '',
    });
  });

  it('counts the rows that it leaves out', async () => {
    const table = await openTable('1..1200 | ForEach-Object { [pscustomobject]@{ Index = $_ } }');

    expect(table).toMatchObject({ rowCount: MAX_RETAINED_OBJECTS, totalRowCount: 1200 });
  });

  it('says when the result is no longer retained', async () => {
    const source: TableSource = { kind: 'result', resultId: 9999, objectCount: 1 };

    await expect(queryTable(shared.recorder, source)).rejects.toThrow('no longer holds this result');
  });
});

describe('actions', () => {
  it.each(['log[1].txt', 'log*', "it's $(1) `; ‘x’"])('deletes only the file %s', async (name) => {
    const [targetPath, otherPath] = [path.join(directory, name), path.join(directory, 'log1.txt')];
    for (const filePath of [targetPath, otherPath]) writeFileSync(filePath, '');

    await shared.recorder.run(
      await getActionCommand(`Get-Item -LiteralPath ${quoteArgument(targetPath)}`, 0, 'Delete'),
    );

    expect([existsSync(targetPath), existsSync(otherPath)]).toEqual([false, true]);
  });

  // PowerShell reads a backslash as a separator on Linux too, so the command would delete units/old.
  it('offers none for a file whose path PowerShell resolves to another file', async () => {
    mkdirSync(path.join(directory, 'units'));
    for (const name of ['units/old', 'units\\old']) writeFileSync(path.join(directory, name), '');

    const command = `[IO.DirectoryInfo]::new(${quoteString(directory)}).GetFiles('units*')`;

    expect(await getActionCommand(command, 0, 'Delete')).toBe('');
  });

  it.each([
    ['Get-Item /etc/passwd | Select-Object Length, FullName', { kind: 'file', path: '/etc/passwd' }],
    ['Get-Item /etc | Select-Object FullName', { kind: 'directory', path: '/etc' }],
    ['Get-Process -Id $PID | Select-Object Name, Id', { kind: 'process', hasExited: false, isOwnSession: true }],
  ])('finds the object behind %s', async (command, expectedTarget) => {
    const table = await openTable(command);

    expect((await table.readRow(0)).target).toMatchObject(expectedTarget);
  });

  it.each([
    'Get-Item /etc/passwd | Select-Object Name',
    'Get-Process -Id $PID | Select-Object Id',
    `Get-Process -Id $PID | Select-Object Name, @{ Name = 'Id'; Expression = { $_.Parent.Id } }`,
  ])('offers none when %s does not identify the object', async (command) => {
    const table = await openTable(command);

    expect((await table.readRow(0)).target).toBeNull();
  });

  it("lists a disk's largest file first", async () => {
    const largestPath = path.join(directory, 'largest.bin');
    writeFileSync(largestPath, new Uint8Array(1024));
    const action = listRowActions({ kind: 'disk', path: directory }).find(({ label }) => label === 'Largest files');

    const table = await openTable(action?.command ?? '');

    expect((await table.readRow(0)).target).toEqual({ kind: 'file', path: largestPath });
  });

  it('stops only the chosen one of two processes with the same name', async () => {
    const start = '($children = 1, 2 | ForEach-Object { Start-Process sleep 60 -PassThru })';

    await shared.recorder.run(await getActionCommand(start, 1, 'Stop'));

    const result = await shared.recorder.run('$children[1].WaitForExit(); $children.HasExited; $children[0].Kill()');
    expect(result.lines).toEqual(['False', 'True']);
  });

  it('offers none for a process that has ended', async () => {
    expect(await getActionCommand('($child = Start-Process true -PassThru); $child.WaitForExit()', 0, 'Stop')).toBe('');
  });

  it('offers none for an object from another computer', async () => {
    const serializer = '[System.Management.Automation.PSSerializer]';
    const table = await openTable(`${serializer}::Deserialize(${serializer}::Serialize((Get-Item /etc)))`);

    expect((await table.readRow(0)).target).toBeNull();
  });

  it('passes only the chosen service when its name has wildcard characters', async () => {
    await shared.recorder.run(`${WINDOWS_MOCKS}; function Restart-Service { $input.Name }`);

    const result = await shared.recorder.run(await getActionCommand('Get-Service', 1, 'Restart'));

    expect(result.lines).toEqual(['SQL[1]']);
  });
});
