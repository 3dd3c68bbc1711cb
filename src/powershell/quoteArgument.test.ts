import { quoteArgument, quoteString } from './quoteArgument';

describe('quoteArgument', () => {
  it.each(['spooler', 'C:\\Logs\\*.log', '\\\\files\\share', '.\\report.csv', 'nina@corp.example', 'Größe'])(
    'leaves %s unquoted',
    (value) => {
      expect(quoteArgument(value)).toBe(value);
    },
  );

  it.each(['a b', '$(1+1)', '-x', '–x', '007', '1kb', '.5', '', 'a,b', 'a;b', '@list', '#note', '--%'])(
    'puts single quotes around "%s"',
    (value) => {
      expect(quoteArgument(value)).toBe(`'${value}'`);
    },
  );

  it('doubles straight and curly single quotes', () => {
    expect(quoteArgument("O’Brien's")).toBe("'O’’Brien''s'");
  });

  it('escapes control characters without expanding the rest', () => {
    expect(quoteArgument('$a\r\n“b”\u001b')).toBe('"`$a`r`n`“b`”$([char]27)"');
  });
});

describe('quoteString', () => {
  it('quotes a bare word', () => {
    expect(quoteString('spooler')).toBe("'spooler'");
  });
});
