import { toBase64 } from '@exodus/bytes/base64.js';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';

import { colors } from '@/constants/theme';
import type { HtmlViewProps } from '@/services/HtmlView';
import { createPageDocument } from '@/services/reference/page/createPageDocument';
import { usePageFonts } from '@/services/reference/page/usePageFonts';

async function readBase64(uri: string): Promise<string> {
  return toBase64(new Uint8Array(await (await fetch(uri)).arrayBuffer()));
}

function scrollToAnchor(page: Document, anchor: string): void {
  const top = page.getElementById(anchor)?.getBoundingClientRect().top;
  const padding = parseFloat(getComputedStyle(page.documentElement).scrollPaddingTop);
  if (top !== undefined) page.defaultView?.scrollBy(0, top - padding);
}

/** The browser's stand-in for the web view. The sandbox allows no script. */
export function IframeHtmlView({ title, bodyHtml, anchor, onLinkPress }: HtmlViewProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const fonts = usePageFonts(readBase64);

  const handleClick = useEffectEvent((event: MouseEvent, page: Document) => {
    const href = (event.target as Element).closest('a')?.getAttribute('href');
    if (!href) return;
    event.preventDefault();
    if (href.startsWith('#')) scrollToAnchor(page, decodeURIComponent(href.slice(1)));
    else onLinkPress(href);
  });

  useEffect(() => {
    const page = frameRef.current?.contentDocument;
    if (!page || !fonts) return;
    // Unlike `srcdoc`, this is synchronous, so the listener is in place before the first link can be pressed.
    page.open();
    page.write(createPageDocument({ title, bodyHtml, fonts, fontScale: 1 }));
    page.close();
    page.addEventListener('click', (event) => handleClick(event, page));
    if (anchor) void page.fonts.ready.then(() => scrollToAnchor(page, anchor));
  }, [title, bodyHtml, anchor, fonts]);

  return <iframe ref={frameRef} title={title} sandbox="allow-same-origin" style={FRAME_STYLE} />;
}

const FRAME_STYLE = { flex: 1, width: '100%', border: 0, background: colors.background };
