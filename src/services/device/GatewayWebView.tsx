import { useCallback, type ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { ShouldStartLoadRequest, WebViewError } from 'react-native-webview/lib/WebViewTypes';

import { getOrigin } from '../remote/gateway/gatewayAddress';
import type { PageFailureKind } from '../remote/gateway/GatewayPage';
import type { GatewayWebViewProps } from '../remote/gateway/GatewayPageRegistry';

/** From NSURLErrorSecureConnectionFailed to NSURLErrorServerCertificateNotYetValid. */
const IOS_CERTIFICATE_CODES = [-1200, -1201, -1202, -1203, -1204];
const IOS_TIMEOUT_CODE = -1001;
const ANDROID_HANDSHAKE_CODE = -11;
const ANDROID_TIMEOUT_CODE = -8;

function isAndroidCertificateError({ description }: WebViewError): boolean {
  return description.startsWith('SSL error:');
}

function classifyLoadError(error: WebViewError): PageFailureKind {
  if (isAndroidCertificateError(error) || [...IOS_CERTIFICATE_CODES, ANDROID_HANDSHAKE_CODE].includes(error.code)) {
    return 'untrustedCertificate';
  }
  return [IOS_TIMEOUT_CODE, ANDROID_TIMEOUT_CODE].includes(error.code) ? 'timeout' : 'unreachable';
}

export function GatewayWebView({ url, listener, onScriptRunnerChange }: GatewayWebViewProps): ReactElement {
  const isGatewayUrl = (candidateUrl: string): boolean => getOrigin(candidateUrl) === getOrigin(url);

  const attachWebView = useCallback(
    (webView: WebView | null) => onScriptRunnerChange(webView && ((source) => webView.injectJavaScript(source))),
    [onScriptRunnerChange],
  );

  function shouldStartLoad(request: ShouldStartLoadRequest): boolean {
    if (isGatewayUrl(request.url) || request.url === 'about:blank') return true;
    // Android omits `isTopFrame`.
    if (request.isTopFrame !== false) listener.onNavigation(request.url);
    return false;
  }

  return (
    <WebView
      ref={attachWebView}
      source={{ uri: url }}
      // iOS gives the view a cookie store of its own. Android empties its only store.
      incognito
      // A URL outside this list would open in the system browser without reaching `shouldStartLoad`.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={shouldStartLoad}
      // With a handler, a link to a new window opens nothing and leaves the console loaded.
      onOpenWindow={() => undefined}
      allowsLinkPreview={false}
      thirdPartyCookiesEnabled={false}
      onLoad={({ nativeEvent }) => listener.onNavigation(nativeEvent.url)}
      // The bridge is also exposed to frames of other origins.
      onMessage={({ nativeEvent }) => isGatewayUrl(nativeEvent.url) && listener.onMessage(nativeEvent.data)}
      onHttpError={({ nativeEvent }) => listener.onHttpError(nativeEvent.statusCode)}
      onError={({ nativeEvent }) => listener.onFailure(classifyLoadError(nativeEvent))}
      // Android reports a certificate error here when the failing URL is not yet the view's own.
      onLoadSubResourceError={({ nativeEvent }) =>
        isAndroidCertificateError(nativeEvent) &&
        isGatewayUrl(nativeEvent.url) &&
        listener.onFailure('untrustedCertificate')
      }
      onContentProcessDidTerminate={() => listener.onFailure('connectionLost')}
      onRenderProcessGone={() => listener.onFailure('connectionLost')}
    />
  );
}
