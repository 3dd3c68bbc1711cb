export interface PromptSheetProps<Prompt extends { respond(answer: never): void }> {
  prompt: Prompt;
  serverName: string;
  isVisible: boolean;
  onAnswer: (answer: Parameters<Prompt['respond']>[0]) => void;
  onHidden: () => void;
}
