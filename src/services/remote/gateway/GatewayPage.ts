export type PageFailureKind = 'untrustedCertificate' | 'timeout' | 'unreachable' | 'connectionLost';

/** What a web view reports about its top-level document. */
export interface GatewayPageListener {
  /** A document finished loading, or a navigation to another origin was blocked. May repeat for one document. */
  onNavigation(url: string): void;
  /** Precedes `onNavigation` when the document has a status of 400 or above. */
  onHttpError(statusCode: number): void;
  /** The argument of `window.ReactNativeWebView.postMessage`. */
  onMessage(data: string): void;
  onFailure(kind: PageFailureKind): void;
}

/**
 * - `hidden`: the app's Console drives the page.
 * - `revealed`: as `hidden`, but on screen, so that the user can answer a prompt.
 * - `signIn`: the user has to complete a sign-in step that the app does not know.
 * - `console`: the self-test failed, so the page is the console.
 */
export type PagePresentation = 'hidden' | 'revealed' | 'signIn' | 'console';

export interface GatewayPage {
  injectScript(source: string): void;
  setPresentation(presentation: PagePresentation): void;
  close(): void;
}

export interface GatewayPageRequest {
  serverId: string;
  url: string;
  listener: GatewayPageListener;
}

export interface GatewayBrowser {
  /** Loads `url` without the cookies of any other page. Throws a SessionError when that is not possible. */
  openPage(request: GatewayPageRequest): GatewayPage;
}
