import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/constants/theme';
import { useServices } from '@/contexts/AppContext';

/** Reserves the area over which GatewayPageHost lays the page, for as long as this screen is in front. */
export function GatewayPageFrame({ pageId }: { pageId: number }): ReactElement {
  const { pages } = useServices().gateway;
  const isFocused = useIsFocused();
  const viewRef = useRef<View>(null);

  const reportFrame = useCallback(() => {
    if (!isFocused) return;
    viewRef.current?.measure((_x, _y, width, height, left, top) => {
      if (viewRef.current) pages.updatePage(pageId, { frame: { left, top, width, height } });
    });
  }, [isFocused, pageId, pages]);

  useEffect(() => {
    reportFrame();
    return () => pages.updatePage(pageId, { frame: null });
  }, [pageId, pages, reportFrame]);

  return <View ref={viewRef} collapsable={false} onLayout={reportFrame} style={styles.frame} />;
}

const styles = StyleSheet.create({
  frame: { flex: 1, borderRadius: radii.control, backgroundColor: colors.surface },
});
