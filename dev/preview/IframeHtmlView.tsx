import { Asset } from 'expo-asset';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';

import { colors } from '@/constants/theme';
import type { HtmlViewProps } from '@/services/HtmlView';
import { createPageDocument } from '@/services/reference/page/createPageDocument';
import { PAGE_FONT_ASSETS } from '@/services/reference/page/pageFontAssets';

function scrollToAnchor(page: Document, anchor: string): void {
  const top = page.getElementById(anchor)?.getBoundingClientRect().top;
  const padding = parseFloat(getComputedStyle(page.documentElement).scrollPaddingTop);
  if (top !== undefined) page.defaultView?.scrollBy(0, top - padding);
}

/** The browser's stand-in for the web view. The sandbox allows no script. */
export function IframeHtmlView({ title, bodyHtml, anchor, onLinkPress }: HtmlViewProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);

  const handleClick = useEffectEvent((event: MouseEvent, page: Document) => {
    const href = (event.target as Element).closest('a')?.getAttribute('href');
    if (!href) return;
    event.preventDefault();
    if (href.startsWith('#')) scrollToAnchor(page, decodeURIComponent(href.slice(1)));
    else onLinkPress(href);
  });

  useEffect(() => {
    const page = frameRef.current?.contentDocument;
    if (!page) return;
    const fonts = PAGE_FONT_ASSETS.map((font) => ({ ...font, url: Asset.fromModule(font.assetId).uri }));
    // Unlike `srcdoc`, this is synchronous, so the listener is in place before the first link can be pressed.
    page.open();
    page.write(createPageDocument({ title, bodyHtml, fonts, fontSource: window.location.origin, fontScale: 1 }));
    page.close();
    page.addEventListener('click', (event) => handleClick(event, page));
    if (anchor) void page.fonts.ready.then(() => scrollToAnchor(page, anchor));
  }, [title, bodyHtml, anchor]);

  return <iframe ref={frameRef} title={title} sandbox="allow-same-origin" style={FRAME_STYLE} />;
}

const FRAME_STYLE = { flex: 1, width: '100%', border: 0, background: colors.background };
