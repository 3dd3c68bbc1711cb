import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { MAX_RETAINED_RESULTS } from '@/constants/limits';
import type { QueryParameters } from '@/services/remote/RemoteSession';
import { pressButton, waitForDraft } from '@test/support/renderConsole';
import { renderQueryConsole } from '@test/support/renderQueryConsole';

const DEFAULT_COLUMNS = [
  { name: 'Name', cells: ['notes.txt', 'big [1].log'] },
  { name: 'Length', cells: [900, 2048] },
];

function answerQuery(_script: string, parameters: QueryParameters = {}) {
  if ('RowIndex' in parameters) {
    const path = `/logs/${DEFAULT_COLUMNS[0]?.cells[Number(parameters.RowIndex)]}`;
    return Promise.resolve({ names: ['FullName'], cells: [path], target: { kind: 'file', path } });
  }
  return Promise.resolve({
    typeName: 'System.IO.FileInfo',
    rowCount: 2,
    totalRowCount: 2,
    propertyNames: ['Extension'],
    columns: parameters.ColumnNames ? [{ name: 'Extension', cells: ['.txt', '.log'] }] : DEFAULT_COLUMNS,
  });
}

async function renderResult({ objectCount = 2, runQuery = answerQuery } = {}) {
  const fixture = await renderQueryConsole(runQuery);
  const runSpy = jest.spyOn(fixture.remote, 'run');
  runSpy.mockResolvedValue({ status: 'ok', capturedObjects: { resultId: 1, objectCount } });
  await fixture.run('Get-ChildItem');
  return { ...fixture, runSpy };
}

async function renderTable(options?: Parameters<typeof renderResult>[0]) {
  const fixture = await renderResult(options);
  await pressButton(/^Table of/);
  return fixture;
}

async function listRows() {
  return (await screen.findAllByRole('button', { name: /^Name: / })).map(
    (row) => row.props.accessibilityLabel as string,
  );
}

describe('the Table chip', () => {
  it('stays only on the results that the server retains', async () => {
    const { run } = await renderResult();

    for (let index = 0; index < MAX_RETAINED_RESULTS; index += 1) await run('Get-ChildItem');

    expect(screen.getAllByRole('button', { name: /^Table of/ })).toHaveLength(MAX_RETAINED_RESULTS);
  });

  it('goes when the connection ends', async () => {
    const { remote } = await renderResult();

    act(() => remote.dropConnection());

    expect(screen.queryByRole('button', { name: /^Table of/ })).toBeNull();
  });
});

describe('ResultsScreen', () => {
  it('sorts a size column largest first', async () => {
    await renderTable();

    await pressButton('Sort by Length');

    expect(await listRows()).toEqual(['Name: big [1].log, Length: 2 KB', 'Name: notes.txt, Length: 900 B']);
  });

  it('adds a chosen column', async () => {
    await renderTable();
    await pressButton('Choose columns');

    await userEvent.press(await screen.findByRole('checkbox', { name: 'Extension' }));
    await pressButton('Done');

    expect(await screen.findByRole('button', { name: /Length: 900 B, Extension: \.txt/ })).toBeOnTheScreen();
  });

  it('says when it holds only the first rows', async () => {
    await renderTable({ objectCount: 1200 });

    expect(await screen.findByText(/^Only the first 2 of 1,200 rows/)).toBeOnTheScreen();
  });

  it('shares the rows that match the filter', async () => {
    const { services } = await renderTable();
    const shareFile = jest.spyOn(services.files, 'shareFile');
    fireEvent.changeText(await screen.findByLabelText('Filter rows'), 'NOTES');

    await pressButton('Share');
    await pressButton(/^JSON/);

    await waitFor(() => expect(shareFile).toHaveBeenCalled());
    const sharedText = new TextDecoder().decode(shareFile.mock.calls[0]?.[0].bytes);
    expect(JSON.parse(sharedText)).toEqual([{ Name: 'notes.txt', Length: 900 }]);
  });

  it('inserts the command for a sorted row without running it', async () => {
    const { runSpy } = await renderTable();
    await pressButton('Sort by Length');

    await pressButton(/^Name: big/);
    await pressButton('Delete');

    await waitForDraft("Remove-Item -LiteralPath '/logs/big [1].log'");
    expect(runSpy.mock.calls).toEqual([['Get-ChildItem']]);
  });

  it('keeps the rows and explains the missing properties after the connection ends', async () => {
    const { remote } = await renderTable();
    await listRows();
    await act(() => {
      remote.queries = null;
      return remote.close();
    });

    await pressButton(/^Name: notes/);

    expect(await screen.findByText(/^The connection has ended/)).toBeOnTheScreen();
  });

  it('tries a failed query again', async () => {
    const runQuery = jest.fn(answerQuery);
    await renderResult({ runQuery });
    runQuery.mockRejectedValueOnce(new Error('The query failed'));
    await pressButton(/^Table of/);

    await pressButton('Try again');

    expect(await listRows()).toHaveLength(2);
  });
});
