import type { TokenKind } from '../Token';

/** The token kinds, plus the uncoloured kinds that carry the structure of the source. */
export type LexemeKind =
  | TokenKind
  /** A bare argument, label or function name. */
  | 'word'
  /** A property, method, hashtable key or named attribute argument. */
  | 'member'
  | 'open'
  /** Empty when it ends a bracket that the source leaves unclosed. */
  | 'close'
  /** A `;`, or a line break that ends a statement. */
  | 'separator';

export interface Lexeme {
  start: number;
  end: number;
  kind: LexemeKind;
  /** Whether the lexeme is part of the `$( )` of a string. */
  isEmbedded: boolean;
}
