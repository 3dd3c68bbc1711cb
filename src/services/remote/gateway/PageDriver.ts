import { EventEmitter } from 'eventemitter3';
import { z } from 'zod';

import type { SessionFailure } from '../SessionFailure';
import type { GatewayReply } from './classifyGatewayReply';
import { getOrigin } from './gatewayAddress';
import type { GatewayBrowser, GatewayPage, PagePresentation } from './GatewayPage';
import { PAGE_AGENT_SOURCE } from './pageAgentSource';
import { describeRedirect } from './probeGateway';

export interface SignInValues {
  username: string;
  password: string;
  computerName: string;
  configurationName?: string;
}

/** The methods of PAGE_AGENT_SOURCE. They answer with the messages of `pageMessageSchema`. */
interface PageAgent {
  describePage(): void;
  submitSignInForm(values: SignInValues): void;
  /** Waits for the command field of an idle page, and submits `line` once. Posts `textFound` when the page shows `expectedText`. */
  submitLine(line: string, expectedText: string | null): void;
  /** Abandons a `submitLine` that the page has not accepted. */
  withdrawLine(): void;
  /** Posts the text that is added to the closest element that contains both results. */
  watchOutput(firstResult: string, secondResult: string): void;
  insertText(text: string, singleLineText: string): void;
  cancelCommand(): void;
  clickSignOut(): void;
  checkReachability(url: string): void;
}

const pageMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('page'), fileName: z.string(), visibleText: z.string(), hasSignInForm: z.boolean() }),
  z.object({ type: z.literal('foreignForm'), url: z.string().optional() }),
  z.object({ type: z.literal('textFound') }),
  z.object({ type: z.literal('output'), text: z.string() }),
  z.object({ type: z.literal('inserted'), isInserted: z.boolean() }),
  z.object({ type: z.literal('cancelled') }),
  z.object({ type: z.literal('reachability'), isReachable: z.boolean() }),
]);

type PageMessage = z.infer<typeof pageMessageSchema>;

interface PageDriverEvents {
  /** A new document loaded from the gateway's origin. */
  reply: (reply: GatewayReply) => void;
  message: (message: PageMessage) => void;
  failure: (failure: SessionFailure) => void;
  close: () => void;
}

function parseMessage(data: string): PageMessage | undefined {
  try {
    return pageMessageSchema.safeParse(JSON.parse(data)).data;
  } catch {
    return undefined;
  }
}

/** Typed calls into one gateway page. No script runs in a document from another origin. */
export class PageDriver extends EventEmitter<PageDriverEvents> {
  isClosed = false;
  private readonly page: GatewayPage;
  private readonly origin: string | null;
  private errorStatusCode: number | undefined;

  constructor(
    browser: GatewayBrowser,
    serverId: string,
    readonly url: string,
  ) {
    super();
    this.origin = getOrigin(url);
    this.page = browser.openPage({
      serverId,
      url,
      listener: {
        onNavigation: (documentUrl) => this.handleNavigation(documentUrl),
        onHttpError: (statusCode) => (this.errorStatusCode = statusCode),
        onMessage: (data) => this.handleMessage(data),
        onFailure: (kind) => this.emit('failure', { kind }),
      },
    });
  }

  callAgent<Method extends keyof PageAgent>(method: Method, ...values: Parameters<PageAgent[Method]>): void {
    if (this.isClosed) return;
    const installation = method === 'describePage' ? `window.poshdeckAgent ??= ${PAGE_AGENT_SOURCE};` : '';
    // The page can navigate while the script is in transit, so the script checks the origin again.
    this.page.injectScript(
      `if (location.origin === ${JSON.stringify(this.origin)}) {
        ${installation}
        window.poshdeckAgent?.${method}(...${JSON.stringify(values)});
      } true;`,
    );
  }

  /** Resolves with `null` after `timeoutMs`, or when the page closes. */
  waitForMessage<Type extends PageMessage['type']>(
    type: Type,
    timeoutMs: number,
  ): Promise<Extract<PageMessage, { type: Type }> | null> {
    if (this.isClosed) return Promise.resolve(null);
    return new Promise((resolve) => {
      const finishWait = (message: Extract<PageMessage, { type: Type }> | null = null): void => {
        clearTimeout(timer);
        this.off('message', handleMessage).off('close', finishWait);
        resolve(message);
      };
      const handleMessage = (message: PageMessage): void => {
        if (message.type === type) finishWait(message as Extract<PageMessage, { type: Type }>);
      };
      const timer = setTimeout(() => finishWait(), timeoutMs);
      this.on('message', handleMessage).on('close', finishWait);
    });
  }

  /** Also resolves after `timeoutMs`. */
  waitForClose(timeoutMs: number): Promise<void> {
    if (this.isClosed) return Promise.resolve();
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, timeoutMs);
      this.once('close', () => {
        clearTimeout(timer);
        resolve();
      });
    });
  }

  setPresentation(presentation: PagePresentation): void {
    if (!this.isClosed) this.page.setPresentation(presentation);
  }

  close(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.page.close();
    this.emit('close');
    this.removeAllListeners();
  }

  private handleNavigation(documentUrl: string): void {
    if (getOrigin(documentUrl) === this.origin) this.callAgent('describePage');
    else if (documentUrl !== 'about:blank') this.emit('failure', describeRedirect(documentUrl));
  }

  private handleMessage(data: string): void {
    const message = parseMessage(data);
    if (message?.type === 'page') {
      const { errorStatusCode } = this;
      this.errorStatusCode = undefined;
      this.emit('reply', { ...message, errorStatusCode });
    } else if (message?.type === 'foreignForm') {
      this.emit('failure', describeRedirect(message.url));
    } else if (message) {
      this.emit('message', message);
    }
  }
}
