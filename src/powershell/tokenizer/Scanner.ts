import type { Lexeme, LexemeKind } from './Lexeme';
import { type Context, getInitialMode, type Mode, type TokenizerState } from './TokenizerState';

/** Kinds that are scanned in pieces, which form one lexeme when they touch. */
const MERGED_KINDS = new Set<LexemeKind>(['string', 'word', 'command', 'comment']);

/** A cursor over `text` with the stack of open constructs. It holds no rule of the language. */
export class Scanner {
  readonly lexemes: Lexeme[] = [];
  index = 0;
  /** The end of the last value. Member access and indexing apply only at this index. */
  valueEnd = -1;
  context: Context;
  mode: Mode;
  isEmbedded: boolean;
  parent: TokenizerState | null;
  private lastLexeme: Lexeme | null = null;

  constructor(
    readonly text: string,
    state: TokenizerState,
  ) {
    this.context = state.context;
    this.mode = state.mode;
    this.isEmbedded = state.isEmbedded;
    this.parent = state.parent;
  }

  getState(): TokenizerState {
    return { context: this.context, mode: this.mode, isEmbedded: this.isEmbedded, parent: this.parent };
  }

  /** Returns whether the sticky `pattern` matches at `index`. The end of the match is then `pattern.lastIndex`. */
  isAt(pattern: RegExp, index = this.index): boolean {
    pattern.lastIndex = index;
    return pattern.test(this.text);
  }

  /** Advances past a match of `pattern`, if any, without a lexeme. */
  skipMatch(pattern: RegExp): boolean {
    if (!this.isAt(pattern)) return false;
    this.index = pattern.lastIndex;
    return true;
  }

  /** Emits a match of `pattern`, if any, as `kind`, and then continues in `nextMode`. */
  emitMatch(pattern: RegExp, kind: LexemeKind, nextMode = this.mode): boolean {
    if (!this.isAt(pattern)) return false;
    this.emitLexeme(kind, pattern.lastIndex - this.index);
    this.mode = nextMode;
    return true;
  }

  emitLexeme(kind: LexemeKind, length: number): void {
    const { index: start, lastLexeme } = this;
    this.index += length;
    if (lastLexeme?.end === start && lastLexeme.kind === kind && MERGED_KINDS.has(kind)) {
      lastLexeme.end = this.index;
      return;
    }
    this.lastLexeme = { start, end: this.index, kind, isEmbedded: this.isEmbedded };
    this.lexemes.push(this.lastLexeme);
  }

  /** The current mode is restored by the matching `popContext`. */
  pushContext(context: Context, mode = getInitialMode(context)): void {
    this.parent = this.getState();
    this.context = context;
    this.mode = mode;
  }

  popContext(): void {
    if (this.parent === null) return;
    this.context = this.parent.context;
    this.mode = this.parent.mode;
    this.isEmbedded = this.parent.isEmbedded;
    this.parent = this.parent.parent;
  }

  openBracket(context: Context, length: number): void {
    this.emitLexeme('open', length);
    this.pushContext(context);
  }

  closeBracket(length: number): void {
    this.emitLexeme('close', length);
    this.popContext();
    this.valueEnd = this.index;
  }
}
