import { getMember, getNumber, getText, type ClixmlValue } from './clixml/ClixmlValue';
import { MessageType, type ServerMessage } from './messages';

export interface PipelineResult {
  state: 'completed' | 'stopped' | 'failed';
  /** The last value written. The app's scripts return one value, and commands write through the host. */
  output: ClixmlValue;
  /** The terminating error of a failed pipeline, or else the first record of its error stream. */
  errorMessage?: string;
}

/** The terminal values of PSInvocationState. */
const TERMINAL_STATES = new Map<number | null, PipelineResult['state']>([
  [3, 'stopped'],
  [4, 'completed'],
  [5, 'failed'],
]);

/** Collects the messages of one pipeline until it reaches a terminal state. */
export class Pipeline {
  private output: ClixmlValue = null;
  private errorMessage: string | undefined;

  constructor(private readonly onFinish: (result: PipelineResult) => void) {}

  handleMessage(message: ServerMessage): void {
    switch (message.type) {
      case MessageType.PipelineOutput:
        this.output = message.decodeData();
        break;
      case MessageType.ErrorRecord:
        this.errorMessage ??= getErrorMessage(message.decodeData());
        break;
      case MessageType.PipelineState:
        this.handleState(message.decodeData());
        break;
    }
  }

  private handleState(data: ClixmlValue): void {
    const state = TERMINAL_STATES.get(getNumber(getMember(data, 'PipelineState')));
    if (!state) return;
    if (state === 'failed') this.errorMessage = getErrorMessage(getMember(data, 'ExceptionAsErrorRecord'));
    this.onFinish({ state, output: this.output, errorMessage: this.errorMessage });
  }
}

function getErrorMessage(errorRecord: ClixmlValue): string {
  return getText(errorRecord) || getText(getMember(getMember(errorRecord, 'Exception'), 'Message'));
}
