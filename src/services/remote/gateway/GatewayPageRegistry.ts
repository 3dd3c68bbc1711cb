import { createStore } from 'zustand/vanilla';

import { SessionError } from '../SessionFailure';
import type { GatewayBrowser, GatewayPage, GatewayPageRequest, PagePresentation } from './GatewayPage';

/** What the web view of an open page needs. No field changes while the page is open. */
export interface GatewayWebViewProps extends Pick<GatewayPageRequest, 'url' | 'listener'> {
  /** The web view passes the function that runs a script in its document. */
  onScriptRunnerChange: (runScript: ((source: string) => void) | null) => void;
}

/** In points from the top left corner of the app. */
interface PageFrame {
  left: number;
  top: number;
  width: number;
  height: number;
}

interface OpenGatewayPage {
  id: number;
  serverId: string;
  presentation: PagePresentation;
  /** `null` unless a screen is showing the page. */
  frame: PageFrame | null;
  webViewProps: GatewayWebViewProps;
}

/** The pages that sessions have opened. GatewayPageHost mounts one web view for each. */
export class GatewayPageRegistry implements GatewayBrowser {
  readonly store = createStore<{ pages: OpenGatewayPage[] }>(() => ({ pages: [] }));
  private lastPageId = 0;

  /** Pages that share a cookie store could reach each other's console, so only one of them may be open. */
  constructor(private readonly options: { hasPrivateCookieStores: boolean }) {}

  openPage({ serverId, url, listener }: GatewayPageRequest): GatewayPage {
    if (!this.options.hasPrivateCookieStores && this.store.getState().pages.length > 0) {
      throw new SessionError({ kind: 'gatewayInUse' });
    }
    const id = ++this.lastPageId;
    let runScript: ((source: string) => void) | null = null;
    const webViewProps: GatewayWebViewProps = { url, listener, onScriptRunnerChange: (runner) => (runScript = runner) };
    this.updatePages((pages) => [...pages, { id, serverId, presentation: 'hidden', frame: null, webViewProps }]);

    return {
      injectScript: (source) => runScript?.(source),
      setPresentation: (presentation) => this.updatePage(id, { presentation }),
      close: () => this.updatePages((pages) => pages.filter((page) => page.id !== id)),
    };
  }

  updatePage(pageId: number, change: Partial<Pick<OpenGatewayPage, 'presentation' | 'frame'>>): void {
    this.updatePages((pages) => pages.map((page) => (page.id === pageId ? { ...page, ...change } : page)));
  }

  private updatePages(update: (pages: OpenGatewayPage[]) => OpenGatewayPage[]): void {
    this.store.setState(({ pages }) => ({ pages: update(pages) }));
  }
}
