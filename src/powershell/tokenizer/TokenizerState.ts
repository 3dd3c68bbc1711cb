/** The innermost open construct. */
export type Context =
  | 'script'
  | 'scriptBlock'
  | 'parentheses'
  | 'index'
  | 'hashtable'
  | 'switchBody'
  /** The body of a class or an enum. */
  | 'typeBody'
  | 'typeName'
  | 'attributeArguments'
  /** A command name or an argument without surrounding quotes. */
  | 'bareWord'
  | 'verbatimString'
  | 'expandableString'
  | 'verbatimHereString'
  | 'expandableHereString'
  | 'blockComment';

/** What the grammar expects next. It decides whether a word is a keyword, a command, a member or an argument. */
export type Mode =
  | 'statement'
  /** After an assignment operator. */
  | 'assignedValue'
  /** After `|`, `&&` or `||`, where `foreach` is a command. */
  | 'pipelineElement'
  /** After the call operator `&` or the dot-source operator. */
  | 'commandName'
  | 'argument'
  /** After a comma between arguments. */
  | 'nextArgument'
  | 'expression'
  /** After an operator that requires an operand. */
  | 'operand'
  /** Before a member name or a hashtable key. */
  | 'memberName'
  | 'functionName'
  | 'usingKind'
  | 'switchHeader'
  | 'typeHeader';

/** An immutable stack, so a state can be stored for each line without copying. */
export interface TokenizerState {
  readonly context: Context;
  readonly mode: Mode;
  /** Whether an enclosing construct is the `$( )` of a string. */
  readonly isEmbedded: boolean;
  readonly parent: TokenizerState | null;
}

const INITIAL_MODES: Partial<Record<Context, Mode>> = {
  hashtable: 'memberName',
  switchBody: 'argument',
  typeBody: 'expression',
  attributeArguments: 'expression',
  index: 'expression',
};

/** Returns the mode at the start of `context`, and after each statement in it. */
export function getInitialMode(context: Context): Mode {
  return INITIAL_MODES[context] ?? 'statement';
}

/** Equal states tokenize the same text identically, so an editor can stop re-tokenizing when it reaches one. */
export function areStatesEqual(first: TokenizerState, second: TokenizerState): boolean {
  let left: TokenizerState | null = first;
  let right: TokenizerState | null = second;
  while (left !== right) {
    if (left === null || right === null || left.context !== right.context || left.mode !== right.mode) return false;
    left = left.parent;
    right = right.parent;
  }
  return true;
}
