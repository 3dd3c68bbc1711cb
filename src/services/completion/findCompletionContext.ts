import { MAX_COMPLETED_INPUT_LENGTH } from '@/constants/limits';
import { getLeadingText, parseTerms, splitPipelineElements, type Term, type TermGroup } from '@/powershell/parseTerms';
import type { LexemeKind } from '@/powershell/tokenizer/Lexeme';
import { scanLexemes } from '@/powershell/tokenizer/scanLexemes';

import type { CompletionInput } from './Suggestion';

export interface CompletionContext {
  kind: LexemeKind;
  /** The part of the word before the cursor. */
  prefix: string;
  /** The range of the whole word. */
  start: number;
  end: number;
  /** Before `start` when the word continues a value, as in `$HOME/logs`. */
  termStart: number;
  /** The command among whose arguments the word is. */
  commandName: string | undefined;
  /** The parameter directly before the word, with its dash. */
  precedingParameter: string | undefined;
  usedParameters: string[];
  isAfterPipe: boolean;
}

/** Appended at the cursor, so that an empty word, a lone `-` and a lone `$` are scanned as what they start. */
const PLACEHOLDER = 'x';

/** Returns `null` in a comment, and for an input that is too long to scan on each keystroke. */
export function findCompletionContext({ text, cursorIndex }: CompletionInput): CompletionContext | null {
  if (text.length > MAX_COMPLETED_INPUT_LENGTH) return null;
  const source = text.slice(0, cursorIndex) + PLACEHOLDER;
  const { lexemes } = scanLexemes(source);
  const lexeme = lexemes.at(-1);
  if (!lexeme || lexeme.kind === 'comment') return null;

  const element = splitPipelineElements(source, findInnermostTerms(parseTerms(source, lexemes))).at(-1) ?? [];
  const earlierTerms = element.slice(0, -1);
  const command = earlierTerms.find(({ kind }) => kind === 'command');
  const precedingTerm = earlierTerms.at(-1);
  const getText = (term: Term): string => getLeadingText(source, term).replace(/:$/, '');
  const start = Math.min(lexeme.start, cursorIndex);
  return {
    kind: lexeme.kind,
    prefix: text.slice(start, cursorIndex),
    start,
    end: cursorIndex + text.slice(cursorIndex).search(/[\s|;,(){}'"]|$/),
    termStart: element.at(-1)?.start ?? start,
    commandName: command && getText(command),
    precedingParameter: precedingTerm?.kind === 'parameter' ? getText(precedingTerm) : undefined,
    usedParameters: earlierTerms.filter(({ kind }) => kind === 'parameter').map(getText),
    isAfterPipe: getLeadingText(source, element[0]) === '|',
  };
}

/** Returns the terms inside the last bracket that is still open. */
function findInnermostTerms([topLevelGroup]: TermGroup[]): Term[] {
  let terms = topLevelGroup?.terms ?? [];
  while (terms.at(-1)?.lexemes.at(-1)?.kind === 'open') terms = terms.at(-1)?.groups.at(-1)?.terms ?? [];
  return terms;
}
