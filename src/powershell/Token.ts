export type TokenKind =
  'keyword' | 'command' | 'variable' | 'string' | 'comment' | 'parameter' | 'number' | 'type' | 'operator';

/** A range of source text in UTF-16 code units. `end` is exclusive. Text outside every token is plain. */
export interface Token {
  start: number;
  end: number;
  kind: TokenKind;
}
