import { randomBytes, randomUUID } from 'node:crypto';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import { type ConsoleVariant, renderConsolePage } from './inventedConsolePages';
import { MockSession } from './MockSession';
import type { RunspacePool } from './RunspacePool';
import { FIELD_PREFIX, renderPage, renderSavedSessionsPage, renderSignInPage, SIGN_IN_MESSAGES } from './signInPages';

const MAX_SESSIONS_PER_USER = 3;
const AUTHENTICATION_COOKIE = '.ASPXAUTH';

export interface MockGatewayOptions {
  password?: string;
  applicationPath?: string;
  culture?: string;
  /** Where the application path redirects, instead of to the sign-in page. */
  redirectUrl?: string;
  /** Where the sign-in form posts, instead of to its own URL. */
  formActionUrl?: string;
  /** Where a submitted form is redirected with status 307, which repeats its body. */
  formRedirectUrl?: string;
  /** Appended to every page. */
  pageSuffix?: string;
}

function readCookie(request: IncomingMessage, name: string): string | undefined {
  const pairs = (request.headers.cookie ?? '').split('; ').map((pair) => pair.split('='));
  return pairs.find(([cookieName]) => cookieName === name)?.[1];
}

function sendRedirect(response: ServerResponse, location: string, cookies: string[] = []): void {
  const attributes = '; path=/; HttpOnly; SameSite=Lax';
  response.writeHead(302, { location, 'set-cookie': cookies.map((cookie) => cookie + attributes) }).end();
}

/**
 * The request handler of the mock. The target computer's name picks the outcome of a correct sign-in: `unauthorized`,
 * `denied`, `offline`, `localized`, `fault`, `saved`, or the console page `transcript` or `manual`. Any other name
 * opens the `blocks` page. The configuration name `Restricted` opens a runspace in NoLanguage mode.
 */
export class MockGateway {
  readonly username = 'CORP\\ops';
  readonly password: string;
  readonly signInForms: URLSearchParams[] = [];
  readonly sessions = new Map<string, MockSession>();
  readonly applicationPath: string;
  private readonly pageDirectory: string;
  private readonly viewState = randomBytes(32).toString('base64');
  private readonly savedSessionsViewState = randomBytes(32).toString('base64');

  constructor(
    private readonly pool: RunspacePool,
    private readonly options: MockGatewayOptions = {},
  ) {
    // Generated, because it opens the developer's shell. The punctuation exercises form encoding.
    this.password = options.password ?? `${randomBytes(12).toString('base64url')}+&ä`;
    this.applicationPath = options.applicationPath ?? '/pswa';
    this.pageDirectory = `${this.applicationPath}/${options.culture ?? 'en-US'}`;
  }

  async handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const { pathname } = new URL(request.url ?? '/', 'https://localhost');
    const session = this.findSession(request);
    const { applicationPath, pageDirectory, options } = this;
    const returnQuery = `?ReturnUrl=${encodeURIComponent(`${applicationPath}/`)}`;
    const body = await readText(request);

    switch (pathname) {
      case `${applicationPath}/`:
        if (session) return sendRedirect(response, `${pageDirectory}/console.aspx`);
        return sendRedirect(response, options.redirectUrl ?? `${applicationPath}/default.aspx${returnQuery}`);
      case `${applicationPath}/default.aspx`:
        return sendRedirect(response, `${pageDirectory}/logon.aspx${returnQuery}`, [
          `ASP.NET_SessionId=${randomUUID()}`,
          '.redirect.=1',
        ]);
      case `${pageDirectory}/logon.aspx`:
        if (request.method === 'POST' && options.formRedirectUrl) {
          return void response.writeHead(307, { location: options.formRedirectUrl }).end();
        }
        if (request.method === 'POST') return this.handleSignIn(new URLSearchParams(body), response);
        return this.sendPage(response, renderSignInPage(this.viewState, '', options.formActionUrl));
      case `${pageDirectory}/error.aspx`:
        return this.sendPage(response, renderPage('An unexpected error occurred.'), 500);
      case `${pageDirectory}/console.aspx`:
        if (!session) return sendRedirect(response, `${applicationPath}/`);
        return this.sendPage(response, renderConsolePage(session.variant));
    }

    if (request.method !== 'POST') return this.sendPage(response, renderPage('Not found'), 404);
    if (!session) return void response.writeHead(401).end();
    switch (pathname) {
      case `${pageDirectory}/console.aspx/TerminateSession`:
        this.endSession(session);
        break;
      case `${pageDirectory}/invented/input`:
        session.submitInput(body);
        break;
      case `${pageDirectory}/invented/cancel`:
        session.cancelCommand();
        break;
      case `${pageDirectory}/invented/events`:
        response.write(JSON.stringify(await session.takeEvents()));
        break;
      default:
        response.writeHead(404);
    }
    response.end();
  }

  findSession(request: IncomingMessage): MockSession | undefined {
    return this.sessions.get(readCookie(request, AUTHENTICATION_COOKIE) ?? '');
  }

  endSession(session: MockSession): void {
    if (this.sessions.delete(session.id)) session.close();
  }

  /** What the idle timeout does. */
  endAllSessions(): void {
    for (const session of this.sessions.values()) this.endSession(session);
  }

  private handleSignIn(form: URLSearchParams, response: ServerResponse): void {
    if (form.get('__VIEWSTATE') === this.savedSessionsViewState) return this.openSession(response, 'blocks');
    this.signInForms.push(form);
    const getField = (name: string): string => form.get(FIELD_PREFIX + name) ?? '';
    const refuseSignIn = (message: string): void => this.sendPage(response, renderSignInPage(this.viewState, message));
    const computerName = getField('targetNodeTextBox');

    if (
      form.get('__VIEWSTATE') !== this.viewState ||
      !getField('ButtonLogOn') ||
      ['', 'fault'].includes(computerName)
    ) {
      return sendRedirect(response, `${this.pageDirectory}/error.aspx`);
    }
    if (getField('userNameTextBox') !== this.username || getField('passwordTextBox') !== this.password) {
      return refuseSignIn(SIGN_IN_MESSAGES.wrongPassword);
    }
    if (this.sessions.size >= MAX_SESSIONS_PER_USER) return refuseSignIn(SIGN_IN_MESSAGES.sessionLimit);

    const languageMode = getField('configurationNameTextBox') === 'Restricted' ? 'NoLanguage' : 'FullLanguage';
    switch (computerName) {
      case 'unauthorized':
      case 'denied':
      case 'offline':
      case 'localized':
        return refuseSignIn(SIGN_IN_MESSAGES[computerName]);
      case 'saved':
        return this.sendPage(response, renderSavedSessionsPage(this.savedSessionsViewState));
      case 'transcript':
      case 'manual':
        return this.openSession(response, computerName, languageMode);
      default:
        return this.openSession(response, 'blocks', languageMode);
    }
  }

  private openSession(response: ServerResponse, variant: ConsoleVariant, languageMode = 'FullLanguage'): void {
    const session = new MockSession(this.pool, variant, languageMode);
    this.sessions.set(session.id, session);
    sendRedirect(response, `${this.applicationPath}/`, [`${AUTHENTICATION_COOKIE}=${session.id}`]);
  }

  private sendPage(response: ServerResponse, html: string, statusCode = 200): void {
    response.writeHead(statusCode, { 'content-type': 'text/html; charset=utf-8', 'cache-control': 'no-store' });
    response.end(html + (this.options.pageSuffix ?? ''));
  }
}
