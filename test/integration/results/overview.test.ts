import { statfsSync } from 'node:fs';
import { uptime } from 'node:os';

import { OVERVIEW_TABLES } from '@/services/overview/overviewTables';
import { queryOverview, type Overview } from '@/services/overview/queryOverview';
import { queryRow, queryTable } from '@/services/results/queryTable';
import { WINDOWS_MOCKS } from '@test/support/windowsMocks';

import { setUpSharedSession } from '../powershell/setUpSharedSession';

const shared = setUpSharedSession();

async function readOverview() {
  const overview: Overview = {};
  await queryOverview(shared.recorder, (update) => Object.assign(overview, update), new AbortController().signal);
  return overview;
}

function getItems<Item>(part: { items: Item[] } | { errorMessage: string } | undefined) {
  if (!part || 'errorMessage' in part) throw new Error(`The part failed: ${part?.errorMessage}`);
  return part.items;
}

describe('on Linux', () => {
  let overview: Overview;
  beforeAll(async () => {
    overview = await readOverview();
  });

  it('reads the uptime', () => {
    expect(Math.abs((getItems(overview.system)[0]?.UptimeSeconds ?? NaN) - uptime())).toBeLessThan(120);
  });

  it('reads the CPU usage as a percentage', () => {
    expect(Math.abs((getItems(overview.cpu)[0]?.UsedPercent ?? NaN) - 50)).toBeLessThanOrEqual(50);
  });

  it('reads the free memory', () => {
    const [memory] = getItems(overview.memory);

    expect(memory?.Free).toBeLessThan(memory?.Size ?? 0);
  });

  it('reads the size of the root disk', () => {
    const { blocks, bsize } = statfsSync('/');

    expect(getItems(overview.disks).find(({ Name }) => Name === '/')?.Size).toBe(blocks * bsize);
  });

  it('offers actions for a row of the disks table', async () => {
    const { source } = OVERVIEW_TABLES.disks;
    const { typeName } = await queryTable(shared.recorder, source);

    const { target } = await queryRow(shared.recorder, source, { typeName, rowIndex: 0 });

    expect(target).toEqual({ kind: 'disk', path: '/' });
  });

  it('lists the largest process first', () => {
    const sizes = getItems(overview.processes).map(({ WorkingSet64 }) => WorkingSet64);

    expect(sizes[0]).toBe(Math.max(...sizes));
  });

  it('leaves out the Windows parts', () => {
    expect(Object.keys(overview)).toEqual(['isWindows', 'system', 'memory', 'disks', 'processes', 'cpu']);
  });

  it('adds no history entry, error or variable', async () => {
    const countState = '@(Get-History).Count; $Error.Count; @(Get-Variable).Count';
    await shared.recorder.run(countState);
    const before = await shared.recorder.run(`Clear-History; ${countState}`);
    await readOverview();
    await queryTable(shared.recorder, OVERVIEW_TABLES.disks.source);

    expect((await shared.recorder.run(countState)).lines).toEqual(['1', ...before.lines.slice(1)]);
  });
});

describe('with mock Windows commands', () => {
  beforeEach(() => shared.recorder.run(WINDOWS_MOCKS));

  it('reads every Windows part', async () => {
    expect(await readOverview()).toMatchObject({
      system: { items: [{ System: 'Microsoft Windows Server 2022 Standard' }] },
      cpu: { items: [{ UsedPercent: 40 }] },
      memory: { items: [{ Size: 16 * 2 ** 30, Free: 2.5 * 2 ** 30 }] },
      reboot: { items: [{ Name: 'Windows Update' }] },
      services: { count: 2, items: [{ Name: 'Spooler' }, { Name: 'SQL[1]' }] },
      errors: { count: 2 },
    });
  });

  it('reports a failed part and still reads the later ones', async () => {
    await shared.recorder.run(`function Get-CimInstance { Write-Error 'Access denied' }`);

    expect(await readOverview()).toMatchObject({ memory: { errorMessage: 'Access denied' }, errors: { count: 2 } });
  });

  it('takes a log without matching events for no errors', async () => {
    await shared.recorder.run(
      `function Get-WinEvent { Write-Error none -ErrorId NoMatchingEventsFound -ErrorAction Stop }`,
    );

    expect((await readOverview()).errors).toEqual({ count: 0, items: [] });
  });

  it.each(Object.entries(OVERVIEW_TABLES))('opens the table %s with a value in each column', async (_, { source }) => {
    const { defaultColumns } = await queryTable(shared.recorder, source);

    const emptyColumns = defaultColumns.filter(({ cells }) => cells.every((cell) => cell === null));
    expect({ hasColumns: defaultColumns.length > 0, emptyColumns }).toEqual({ hasColumns: true, emptyColumns: [] });
  });

  it('reads a row from the objects of the open table', async () => {
    const { source } = OVERVIEW_TABLES.services;
    const { typeName } = await queryTable(shared.recorder, source);

    const { target } = await queryRow(shared.recorder, source, { typeName, rowIndex: 1 });

    expect(target).toEqual({ kind: 'service', name: 'SQL[1]' });
  });
});
