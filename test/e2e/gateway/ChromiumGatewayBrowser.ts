import type { Browser, Page } from '@playwright/test';

import type {
  GatewayBrowser,
  GatewayPage,
  GatewayPageRequest,
  PagePresentation,
} from '@/services/remote/gateway/GatewayPage';

/**
 * Gives the shipped session a Chromium page in place of a web view. Unlike the phone's adapter it blocks no
 * navigation, so the tests exercise the session's own origin checks.
 */
export class ChromiumGatewayBrowser implements GatewayBrowser {
  presentation: PagePresentation = 'hidden';
  isCertificateTrusted = true;
  private lastPage: Promise<Page> | null = null;

  constructor(private readonly browser: Browser) {}

  getPage(): Promise<Page> {
    return this.lastPage ?? Promise.reject(new Error('getPage requires an earlier openPage call'));
  }

  openPage(request: GatewayPageRequest): GatewayPage {
    const pagePromise = this.createPage(request);
    this.lastPage = pagePromise;
    // A web view also drops a script without an error when its document is gone.
    const ignoreError = (): void => {};
    return {
      injectScript: (source) => void pagePromise.then((page) => page.evaluate(source)).catch(ignoreError),
      setPresentation: (presentation) => (this.presentation = presentation),
      close: () => void pagePromise.then((page) => page.context().close()).catch(ignoreError),
    };
  }

  private async createPage({ url, listener }: GatewayPageRequest): Promise<Page> {
    const context = await this.browser.newContext({ ignoreHTTPSErrors: this.isCertificateTrusted });
    const page = await context.newPage();
    await page.exposeFunction('postToApp', (data: string) => listener.onMessage(data));
    await page.addInitScript('window.ReactNativeWebView = { postMessage: (data) => window.postToApp(data) };');
    page.on('load', () => listener.onNavigation(page.url()));
    page.on('response', (response) => {
      if (response.request().isNavigationRequest() && response.status() >= 400) listener.onHttpError(response.status());
    });
    page.on('requestfailed', (request) => {
      const errorText = request.failure()?.errorText ?? '';
      if (!request.isNavigationRequest() || errorText.includes('ERR_ABORTED')) return;
      listener.onFailure(errorText.includes('ERR_CERT') ? 'untrustedCertificate' : 'unreachable');
    });
    // The requestfailed handler reports a failure.
    page.goto(url).catch(() => {});
    return page;
  }
}
