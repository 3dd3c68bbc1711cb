export interface PromptField {
  label: string;
  isSecret: boolean;
  /** The answer holds one item a line. */
  isList?: boolean;
  helpMessage?: string;
  initialValue?: string;
}

export interface HostKeyPrompt {
  kind: 'hostKey';
  host: string;
  /** Present when the key is that of a jump host. */
  jumpServer?: { id: string; name: string };
  keyType: string;
  fingerprint: string;
  respond(isTrusted: boolean): void;
}

/** `Read-Host`, `Get-Credential`, a mandatory parameter, or a question from the SSH server. */
export interface FieldsPrompt {
  kind: 'fields';
  caption: string;
  message: string;
  fields: PromptField[];
  /** `values` is in the order of `fields`. `null` cancels the command or the sign-in. */
  respond(values: string[] | null): void;
}

/** `-Confirm` and other multiple-choice questions. */
export interface ChoicePrompt {
  kind: 'choice';
  caption: string;
  message: string;
  choices: { label: string; helpMessage: string }[];
  defaultIndex: number;
  /** `null` cancels the command. */
  respond(choiceIndex: number | null): void;
}

export type SessionPrompt = HostKeyPrompt | FieldsPrompt | ChoicePrompt;
