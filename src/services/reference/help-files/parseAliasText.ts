import Papa from 'papaparse';

import { HelpFileError } from './HelpFileError';

interface AliasDefinition {
  name: string;
  definition: string;
  description?: string;
}

interface NumberedLine {
  text: string;
  lineNumber: number;
}

/** A comment, a blank line, or the empty row and `sep=` line that a spreadsheet adds. */
const IGNORED_LINE_PATTERN = /^\s*"?#|^[,;"\s]*$|^sep=.$/;
const ALIAS_COMMAND_PATTERN = /^\s*(?:Set|New)-Alias\s/i;
const ARGUMENT_PATTERN = /(?:-(\w+)(?::|\s+(?=[^\s-])))?("(?:[^"]|"(?!\s+-\w|\s+["'\w]|\s*(?:#|$)))*"|'[^']*'|\S+)/g;

/** Returns `null` when `text` has none of the forms that PowerShell writes aliases in. */
export function parseAliasText(text: string): AliasDefinition[] | null {
  const lines = text
    .split('\n')
    .map((line, index) => ({ text: line.trimEnd(), lineNumber: index + 1 }))
    .filter((line) => !IGNORED_LINE_PATTERN.test(line.text));
  const firstLine = lines[0]?.text ?? '';
  if (lines.some((line) => ALIAS_COMMAND_PATTERN.test(line.text))) return parseScript(lines);
  const ruleIndex = lines.findIndex((line) => /^ *-{2,}(?: +-+)+$/.test(line.text));
  if (ruleIndex > 0) return parseTable(lines, ruleIndex);
  if (/(?:^|[,;\t])[" ]{0,4}Definition[" ]{0,4}(?:[,;\t]|$)/i.test(firstLine)) return parseCsvWithHeader(lines);
  if (firstLine.includes('","') || /^"?# Alias File/m.test(text)) return lines.map(parseExportAliasLine);
  return null;
}

function requireAlias(lineNumber: number, name?: string, definition?: string, description?: string): AliasDefinition {
  if (!name?.trim() || !definition?.trim()) {
    throw new HelpFileError(`Line ${lineNumber}, column 1: Expected an alias name and its definition.`);
  }
  return { name: name.trim(), definition: definition.trim(), description };
}

/** `Export-Alias` does not escape the quotes in a description, so its own lines are not valid CSV. */
function parseExportAliasLine({ text, lineNumber }: NumberedLine): AliasDefinition {
  const isAsExported = text.startsWith('"') && text.endsWith('"') && text.includes('","');
  const fields = isAsExported ? text.slice(1, -1).split('","') : (Papa.parse<string[]>(text).data[0] ?? []);
  const [name, definition, ...otherFields] = fields;
  return requireAlias(
    lineNumber,
    name,
    definition,
    isAsExported ? otherFields.slice(0, -1).join('","') : otherFields[0],
  );
}

/** `Get-Alias | Export-Csv`. */
function parseCsvWithHeader(lines: NumberedLine[]): AliasDefinition[] {
  const [header = [], ...rows] = Papa.parse<string[]>(lines.map(({ text }) => text).join('\n')).data;
  const columnIndexes = ['name', 'definition', 'description'].map((columnName) =>
    header.findIndex((title) => title.trim().toLowerCase() === columnName),
  );
  return rows.map((row, rowIndex) =>
    requireAlias(lines[rowIndex + 1]?.lineNumber ?? 0, ...columnIndexes.map((index) => row[index])),
  );
}

/** `Export-Alias -As Script`, or a profile. Lines that define no alias are skipped. */
function parseScript(lines: NumberedLine[]): AliasDefinition[] {
  return lines
    .filter(({ text }) => ALIAS_COMMAND_PATTERN.test(text))
    .map(({ text, lineNumber }) => {
      const namedValues = new Map<string, string>();
      const positionalValues: string[] = [];
      const argumentsText = text.replace(ALIAS_COMMAND_PATTERN, '').replace(/(?:^|\s)-(?:Force|PassThru)\b/gi, '');
      for (const [, parameterName, argument = ''] of argumentsText.matchAll(ARGUMENT_PATTERN)) {
        if (argument.startsWith('#')) break;
        const value = argument.replace(/^(["'])(.*)\1$/, '$2');
        if (parameterName) namedValues.set(parameterName.toLowerCase(), value);
        else positionalValues.push(value);
      }
      const name = namedValues.get('name') ?? positionalValues.shift();
      const definition = namedValues.get('value') ?? positionalValues.shift();
      return requireAlias(lineNumber, name, definition, namedValues.get('description'));
    });
}

/** `Get-Alias > file`, or `Format-Table` with Name and Definition columns. */
function parseTable(lines: NumberedLine[], ruleIndex: number): AliasDefinition[] | null {
  const columnStarts = [...(lines[ruleIndex]?.text ?? '').matchAll(/-+/g)].map(({ index }) => index);
  const readCell = (text: string, columnIndex: number): string =>
    columnIndex < 0 ? '' : text.slice(columnStarts[columnIndex], columnStarts[columnIndex + 1]).trim();
  const header = lines.slice(0, ruleIndex).findLast(({ text }) => /\bName\b/.test(text))?.text ?? '';
  const titles = columnStarts.map((_, columnIndex) => readCell(header, columnIndex));
  if (!titles.includes('Name') || !(titles.includes('Definition') || titles.includes('CommandType'))) return null;
  return lines.slice(ruleIndex + 1).flatMap(({ text, lineNumber }) => {
    const [nameCell = '', definition, description] = ['Name', 'Definition', 'Description'].map((title) =>
      readCell(text, titles.indexOf(title)),
    );
    const [name, target = definition] = nameCell.split(' -> ');
    // Get-Alias prints no target for an alias of a module that is not loaded.
    if (!target && text.startsWith('Alias ')) return [];
    return requireAlias(lineNumber, name, target, description);
  });
}
