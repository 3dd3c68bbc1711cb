export type CommandArgument =
  | { kind: 'string'; value: string }
  | { kind: 'number'; value: number }
  | { kind: 'boolean'; value: boolean }
  | { kind: 'list'; value: string[] }
  /** PowerShell source that the user explicitly asked the server to evaluate. */
  | { kind: 'expression'; value: string }
  | { kind: 'secureString'; value: string };
