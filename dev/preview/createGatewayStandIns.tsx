import { useEffect, useRef, type ReactElement } from 'react';

import type { AppServices } from '@/services/AppServices';
import { GatewayPageRegistry, type GatewayWebViewProps } from '@/services/remote/gateway/GatewayPageRegistry';

import type { PreviewGatewayLogin } from '../DevConfiguration';

type BridgeMessage = { type: 'message'; data: string } | { type: 'load'; url: string; statusCode: number };

/** An iframe in place of the web view. It reaches only the mock gateway, and translates its origin both ways. */
export function createGatewayStandIns(login: PreviewGatewayLogin | undefined): Pick<AppServices, 'gateway' | 'fetch'> {
  const savedOrigin = `https://${login?.host}`;
  // With the preview's own host name the iframe is same-site, so that the browser keeps its cookies.
  const listenerOrigin = `http://${window.location.hostname}:${login?.listenerPort}`;
  const isMockUrl = (url: string): boolean => login !== undefined && url.startsWith(`${savedOrigin}/`);

  function GatewayIframe({ url, listener, onScriptRunnerChange }: GatewayWebViewProps): ReactElement | null {
    const iframeRef = useRef<HTMLIFrameElement>(null);

    useEffect(() => {
      const pageWindow = iframeRef.current?.contentWindow;
      if (!pageWindow) return listener.onFailure('unreachable');

      function handleMessage({ source, data: message }: MessageEvent<BridgeMessage>): void {
        if (source !== pageWindow) return;
        if (message.type === 'message') return listener.onMessage(message.data);
        if (message.statusCode >= 400) listener.onHttpError(message.statusCode);
        listener.onNavigation(message.url.replace(listenerOrigin, savedOrigin));
      }
      window.addEventListener('message', handleMessage);
      onScriptRunnerChange((source) =>
        pageWindow.postMessage(source.replaceAll(`"${savedOrigin}`, `"${listenerOrigin}`), listenerOrigin),
      );
      return () => window.removeEventListener('message', handleMessage);
    }, [listener, onScriptRunnerChange]);

    if (!isMockUrl(url)) return null;
    const source = `${url.replace(savedOrigin, listenerOrigin)}?newPage`;
    return <iframe ref={iframeRef} title="Gateway page" src={source} style={{ flex: 1, minHeight: 0, border: 0 }} />;
  }

  return {
    // Like Android's web views, iframes share one cookie store.
    gateway: { pages: new GatewayPageRegistry({ hasPrivateCookieStores: false }), WebView: GatewayIframe },
    fetch: (input, init) =>
      typeof input === 'string' && isMockUrl(input)
        ? // A browser hides manual redirects from scripts.
          fetch(input.replace(savedOrigin, listenerOrigin), { ...init, redirect: 'follow' })
        : fetch(input, init),
  };
}
