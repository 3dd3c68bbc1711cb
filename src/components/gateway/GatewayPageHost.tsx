import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { radii } from '@/constants/theme';
import { useServices } from '@/contexts/AppContext';
import type { GatewayWebViewProps } from '@/services/remote/gateway/GatewayPageRegistry';

const PageWebView = memo(function PageWebView(props: GatewayWebViewProps): ReactElement {
  const { gateway } = useServices();
  return <gateway.WebView {...props} />;
});

/**
 * Keeps each gateway page loaded while the user moves between screens. Moving a web view to another parent would
 * reload it, so a page is shown by laying it over the frame that the Console reserves.
 */
export function GatewayPageHost(): ReactElement {
  const pages = useStore(useServices().gateway.pages.store, (state) => state.pages);
  return (
    <>
      {pages.map(({ id, frame, webViewProps }) => (
        <View key={id} aria-hidden={!frame} collapsable={false} style={[styles.page, frame ?? styles.hiddenPage]}>
          <PageWebView {...webViewProps} />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  page: { position: 'absolute', borderRadius: radii.control, overflow: 'hidden' },
  // It keeps a size, because the page agent ignores elements that have no layout.
  hiddenPage: { left: 0, top: 0, width: '100%', height: '100%', opacity: 0, zIndex: -1, pointerEvents: 'none' },
});
