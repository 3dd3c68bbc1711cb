import { randomBytes } from '@noble/hashes/utils.js';
import { toHex } from '@exodus/bytes/hex.js';

import type { CommandResult } from '../RemoteSession';
import { composeCommandLines, type LineTemplate } from './composeInput';
import { MarkedOutputParser, type OutputStream } from './MarkedOutputParser';
import type { PageDriver } from './PageDriver';
import { SERVER_FUNCTIONS_LINE } from './serverFunctions';

type TextListener = (stream: OutputStream, text: string) => void;

/** Covers what a page could alter: runs of spaces, markup, non-ASCII text, a long line, and output that comes late. */
const SELF_TEST_TEXT = `a  <b>&amp; ü ${'-'.repeat(60)}`;
const SELF_TEST_COMMAND = `'${SELF_TEST_TEXT}'\nStart-Sleep -Milliseconds 100\n'done'`;
const SELF_TEST_OUTPUT = `${SELF_TEST_TEXT}\ndone\n`;

const OUTPUT_DROPPED_MESSAGE = 'The gateway’s page discarded this output before the app could read it.\n';

interface ActiveLine {
  parser: MarkedOutputParser;
  cancel(): void;
  finishCommand(result: CommandResult): void;
}

function createMarkerId(): string {
  return toHex(randomBytes(4));
}

/** Runs commands by typing them into the console page and reading what the page then shows. */
export class GatewayConsole {
  private activeLine: ActiveLine | null = null;
  private isInterrupted = false;

  /** `replyTimeoutMs` bounds each wait for the page to accept a line or to confirm a cancellation. */
  constructor(
    private readonly driver: PageDriver,
    private readonly replyTimeoutMs: number,
  ) {
    driver.on('message', (message) => {
      if (message.type === 'output') this.activeLine?.parser.addText(message.text);
      if (message.type === 'cancelled' && this.isInterrupted) this.activeLine?.finishCommand({ status: 'cancelled' });
    });
    driver.on('close', () => this.activeLine?.finishCommand({ status: 'unknown' }));
  }

  /** Finds the page's output element, defines the server functions, and checks one command through them. */
  async runSelfTest(): Promise<boolean> {
    const firstResult = await this.printUniqueText('');
    const secondResult = firstResult && (await this.printUniqueText(`${SERVER_FUNCTIONS_LINE} `));
    if (!firstResult || !secondResult) return false;
    this.driver.callAgent('watchOutput', firstResult, secondResult);

    let output = '';
    const timer = setTimeout(() => this.activeLine?.finishCommand({ status: 'unknown' }), this.replyTimeoutMs);
    const { status } = await this.run(SELF_TEST_COMMAND, (_stream, text) => (output += text));
    clearTimeout(timer);
    return status === 'ok' && output === SELF_TEST_OUTPUT;
  }

  /** Resolves with the status `unknown` when the page closes or stops answering. */
  async run(source: string, onText: TextListener): Promise<CommandResult> {
    this.isInterrupted = false;
    const { uploadLines, commandLine } = composeCommandLines(source);
    for (const uploadLine of uploadLines) {
      const result = await this.submitLine(uploadLine, onText, { isCancellable: false });
      if (result.status !== 'ok') return result;
      if (this.isInterrupted) return { status: 'cancelled' };
    }
    return this.submitLine(commandLine, onText, { isCancellable: true });
  }

  interrupt(): void {
    if (this.isInterrupted) return;
    this.isInterrupted = true;
    this.activeLine?.cancel();
  }

  /** The text is printed from two halves, so that the page's echo of the line does not contain it. */
  private async printUniqueText(precedingSource: string): Promise<string | null> {
    const markerId = createMarkerId();
    const expectedText = `Poshdeck-${markerId}`;
    const textFound = this.driver.waitForMessage('textFound', this.replyTimeoutMs);
    this.driver.callAgent('submitLine', `${precedingSource}'Poshdeck-' + '${markerId}'`, expectedText);
    if (await textFound) return expectedText;
    this.driver.callAgent('withdrawLine');
    return null;
  }

  private submitLine(
    template: LineTemplate,
    onText: TextListener,
    { isCancellable }: { isCancellable: boolean },
  ): Promise<CommandResult> {
    if (this.driver.isClosed) return Promise.resolve({ status: 'unknown' });
    return new Promise((resolve) => {
      const markerId = createMarkerId();
      let hasBegun = false;
      let timer: ReturnType<typeof setTimeout> | undefined;

      const finishCommand = (result: CommandResult): void => {
        clearTimeout(timer);
        this.activeLine = null;
        resolve(result);
      };
      const startReplyTimer = (): void => {
        timer = setTimeout(() => {
          this.driver.callAgent('withdrawLine');
          finishCommand({ status: 'unknown' });
        }, this.replyTimeoutMs);
      };
      // Before the begin marker there may be nothing to cancel yet, and the command would then run regardless.
      const cancel = (): void => {
        if (!hasBegun || !isCancellable) return;
        startReplyTimer();
        this.driver.callAgent('cancelCommand');
      };
      const handleBegin = (): void => {
        hasBegun = true;
        clearTimeout(timer);
        if (this.isInterrupted) cancel();
      };
      const handleEnd = (result: CommandResult): void => {
        if (!hasBegun) onText('warning', OUTPUT_DROPPED_MESSAGE);
        finishCommand(result);
      };

      const parser = new MarkedOutputParser(markerId, { onBegin: handleBegin, onText, onEnd: handleEnd });
      this.activeLine = { parser, cancel, finishCommand };
      startReplyTimer();
      this.driver.callAgent('submitLine', template(markerId), null);
    });
  }
}
