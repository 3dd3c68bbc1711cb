import { getCommentLines, parseCommentHelp } from './parseCommentHelp';
import type { Lexeme } from './tokenizer/Lexeme';
import { scanLexemes } from './tokenizer/scanLexemes';

/** Help sits at the top of a script, so a large body need not be scanned on each save. */
const SCANNED_PREFIX_LENGTH = 16_384;
const MAX_SYNOPSIS_LENGTH = 200;
const DIRECTIVE_COMMENT = /^(?:#(?:!|requires\s|region\b)|<#PSScriptInfo|# SIG #)/i;
const SENTENCE_START = /^[\p{L}\p{N}]/u;

/** Returns the `.SYNOPSIS` of a script, else the first line of its opening comment, else an empty string. */
export function getScriptSynopsis(source: string): string {
  const { lexemes } = scanLexemes(source.slice(0, SCANNED_PREFIX_LENGTH));
  const sections = parseCommentHelp(source, lexemes);
  const synopsis = sections.get('synopsis') ?? sections.get('description') ?? getOpeningCommentLine(source, lexemes);
  return synopsis.slice(0, MAX_SYNOPSIS_LENGTH);
}

function getOpeningCommentLine(source: string, lexemes: Lexeme[]): string {
  for (const lexeme of lexemes) {
    if (lexeme.kind === 'separator') continue;
    if (lexeme.kind !== 'comment') break;
    if (DIRECTIVE_COMMENT.test(source.slice(lexeme.start, lexeme.end))) continue;
    const line = getCommentLines(source, lexeme).find((candidate) => SENTENCE_START.test(candidate));
    if (line !== undefined) return line;
  }
  return '';
}
