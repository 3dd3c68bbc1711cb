import { filterRows, sortRows } from './arrangeRows';
import { createColumn } from './formatCell';

describe('sortRows', () => {
  it('compares the digits in a name as a number', () => {
    expect(sortRows(createColumn('', 'Name', ['disk10', 'Disk2', 'disk1']), false)).toEqual([2, 1, 0]);
  });

  it('compares numeric strings as numbers', () => {
    expect(sortRows(createColumn('', 'Load', ['1.5', '1.25', '-3']), false)).toEqual([2, 1, 0]);
  });

  it.each([false, true])('puts empty cells last when isDescending is %s', (isDescending) => {
    expect(sortRows(createColumn('', 'CPU', [null, 1, '']), isDescending)).toEqual([1, 0, 2]);
  });
});

describe('filterRows', () => {
  it('requires each word in some column, ignoring case', () => {
    const columns = [
      createColumn('', 'Name', ['Spooler', 'WinRM']),
      createColumn('', 'Status', ['Stopped', 'Stopped']),
    ];

    expect(filterRows([0, 1], columns, ' stop WIN')).toEqual([1]);
  });
});
