import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { useEffect, useMemo, useReducer, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { WebView } from 'react-native-webview';

import { colors } from '@/constants/theme';

import type { HtmlViewProps } from '../HtmlView';
import { createPageDocument, type PageFont } from '../reference/page/createPageDocument';
import { PAGE_FONT_ASSETS } from '../reference/page/pageFontAssets';

/** In-page anchors need a base URL. The `.invalid` domain never resolves, and nothing is requested from it. */
const PAGE_URL = 'https://reference.invalid/';
const MAX_RELOAD_COUNT = 3;

let fontsPromise: Promise<PageFont[]> | undefined;

/** Data URLs let the web view show the fonts without access to files. */
function loadFonts(): Promise<PageFont[]> {
  fontsPromise ??= Promise.all(
    PAGE_FONT_ASSETS.map(async ({ family, weight, assetId }) => {
      const asset = await Asset.fromModule(assetId).downloadAsync();
      return { family, weight, url: `data:font/ttf;base64,${await new File(asset.localUri ?? asset.uri).base64()}` };
    }),
  );
  // The page is still readable in the system's fonts.
  return fontsPromise.catch(() => []);
}

export function NativeHtmlView({ title, bodyHtml, anchor, onLinkPress }: HtmlViewProps): ReactElement | null {
  const { fontScale } = useWindowDimensions();
  const [fonts, setFonts] = useState<PageFont[] | null>(null);
  // The system ends a web view's process under memory pressure, which leaves the view blank.
  const [reloadCount, reloadPage] = useReducer((count: number) => Math.min(count + 1, MAX_RELOAD_COUNT), 0);

  useEffect(() => void loadFonts().then(setFonts), []);

  const source = useMemo(
    () =>
      fonts && {
        html: createPageDocument({ title, bodyHtml, fonts, fontSource: 'data:', fontScale }),
        baseUrl: anchor ? `${PAGE_URL}#${encodeURIComponent(anchor)}` : PAGE_URL,
      },
    [title, bodyHtml, anchor, fonts, fontScale],
  );
  if (!source) return null;

  function shouldLoadRequest({ url }: { url: string }): boolean {
    const isThisPage = url === 'about:blank' || url.split('#', 1)[0] === PAGE_URL;
    if (!isThisPage) onLinkPress(url);
    return isThisPage;
  }

  return (
    <WebView
      key={reloadCount}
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
