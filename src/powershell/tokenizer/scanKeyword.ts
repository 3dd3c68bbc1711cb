import { PATTERNS } from './patterns';
import type { Scanner } from './Scanner';
import type { Mode } from './TokenizerState';

/** Maps each keyword to the mode that follows it. */
type KeywordTable = ReadonlyMap<string, Mode>;

function createKeywordTable(keywordsByMode: Partial<Record<Mode, string>>): KeywordTable {
  return new Map(
    Object.entries(keywordsByMode).flatMap(([mode, keywords]) =>
      keywords.split(' ').map((keyword) => [keyword, mode as Mode] as const),
    ),
  );
}

export const STATEMENT_KEYWORDS = createKeywordTable({
  expression: 'if elseif else for foreach while do until try catch finally trap param',
  statement: 'return throw exit',
  argument: 'break continue data',
  functionName: 'function filter workflow configuration',
  switchHeader: 'switch',
  typeHeader: 'class enum',
  usingKind: 'using',
});
export const FOREACH_KEYWORDS = createKeywordTable({ pipelineElement: 'in' });
export const USING_KEYWORDS = createKeywordTable({ argument: 'namespace module assembly' });
export const SWITCH_KEYWORDS = createKeywordTable({ argument: 'default' });
const MEMBER_KEYWORDS = createKeywordTable({ expression: 'hidden static base' });

/** Keywords only before a block: `process notepad` runs Get-Process. */
const BLOCK_KEYWORDS = createKeywordTable({
  expression: 'begin process end clean dynamicparam parallel sequence inlinescript',
});

/** Emits the word at the cursor as a keyword if `keywords` contains it. */
export function scanKeyword(scanner: Scanner, keywords: KeywordTable): boolean {
  if (!scanner.isAt(PATTERNS.keyword)) return false;
  const word = scanner.text.slice(scanner.index, PATTERNS.keyword.lastIndex).toLowerCase();
  const nextMode = keywords.get(word);
  if (nextMode === undefined) return false;
  scanner.emitLexeme('keyword', word.length);
  scanner.mode = nextMode;
  return true;
}

export function scanMemberKeyword(scanner: Scanner): boolean {
  return (
    scanner.isAt(PATTERNS.keyword) &&
    !scanner.isAt(PATTERNS.enumLabelEnd, PATTERNS.keyword.lastIndex) &&
    scanKeyword(scanner, MEMBER_KEYWORDS)
  );
}

export function scanBlockKeyword(scanner: Scanner): boolean {
  return (
    scanner.isAt(PATTERNS.keyword) &&
    scanner.isAt(PATTERNS.blockStart, PATTERNS.keyword.lastIndex) &&
    scanKeyword(scanner, BLOCK_KEYWORDS)
  );
}
