import { File } from 'expo-file-system';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { WebView } from 'react-native-webview';

import { colors } from '@/constants/theme';

import type { HtmlViewProps } from '../HtmlView';
import { createPageDocument } from '../reference/page/createPageDocument';
import { usePageFonts } from '../reference/page/usePageFonts';

/** In-page anchors need a base URL. The `.invalid` domain never resolves, and nothing is requested from it. */
const PAGE_URL = 'https://reference.invalid/';
const MAX_CONSECUTIVE_FAILURE_COUNT = 3;

function readBase64(uri: string): Promise<string> {
  return new File(uri).base64();
}

export function NativeHtmlView({ title, bodyHtml, anchor, onLinkPress }: HtmlViewProps): ReactElement | null {
  const { fontScale } = useWindowDimensions();
  const fonts = usePageFonts(readBase64);
  const [reloadCount, setReloadCount] = useState(0);
  const consecutiveFailureCount = useRef(0);

  const source = useMemo(
    () =>
      fonts && {
        html: createPageDocument({ title, bodyHtml, fonts, fontScale }),
        baseUrl: anchor ? `${PAGE_URL}#${encodeURIComponent(anchor)}` : PAGE_URL,
      },
    [title, bodyHtml, anchor, fonts, fontScale],
  );
  if (!source) return null;

  /** The system ends a web view's process under memory pressure, and Android shows an error for a link that it followed. */
  function reloadPage(): void {
    consecutiveFailureCount.current += 1;
    if (consecutiveFailureCount.current <= MAX_CONSECUTIVE_FAILURE_COUNT) setReloadCount((count) => count + 1);
  }

  function resetFailureCount(): void {
    consecutiveFailureCount.current = 0;
  }

  function shouldLoadRequest({ url }: { url: string }): boolean {
    const isThisPage = url === 'about:blank' || url.split('#', 1)[0] === PAGE_URL;
    if (!isThisPage) onLinkPress(url);
    return isThisPage;
  }

  return (
    <WebView
      // WebKit takes a second load of an address with an anchor for a jump within the old document.
      key={`${reloadCount}:${fontScale}`}
      testID="html-view"
      source={source}
      // A URL outside this list would go straight to Linking.openURL and bypass shouldLoadRequest.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={shouldLoadRequest}
      javaScriptEnabled={false}
      domStorageEnabled={false}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      setSupportMultipleWindows={false}
      // The document applies fontScale itself, on both platforms.
      textZoom={100}
      indicatorStyle="white"
      onLoad={resetFailureCount}
      onError={reloadPage}
      onContentProcessDidTerminate={reloadPage}
      onRenderProcessGone={reloadPage}
      containerStyle={styles.container}
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({
  container: { backgroundColor: colors.background },
  // An opaque WKWebView is white until its first paint.
  page: { backgroundColor: 'transparent' },
});
