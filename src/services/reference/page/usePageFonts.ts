import interRegular from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import interSemiBold from '@fontsource/inter/files/inter-latin-600-normal.woff2';
import monoRegular from '@fontsource/jetbrains-mono/files/jetbrains-mono-latin-400-normal.woff2';
import monoBold from '@fontsource/jetbrains-mono/files/jetbrains-mono-latin-700-normal.woff2';
import { Asset } from 'expo-asset';
import { useEffect, useState } from 'react';

import { fonts } from '@/constants/theme';

import type { PageFont } from './createPageDocument';

type ReadBase64 = (uri: string) => Promise<string>;

/**
 * A web view cannot use the fonts that the app has loaded, so each page embeds them. These Latin subsets are a tenth of
 * the size of the app's files. Other scripts use the system's fonts.
 */
const FONT_ASSETS = [
  { family: fonts.sans, weight: 400, assetId: interRegular },
  { family: fonts.sans, weight: 600, assetId: interSemiBold },
  { family: fonts.mono, weight: 400, assetId: monoRegular },
  { family: fonts.mono, weight: 700, assetId: monoBold },
];

let cachedFonts: PageFont[] | null = null;

/** Returns `null` while the first page waits for the fonts, and no fonts if they cannot be read. */
export function usePageFonts(readBase64: ReadBase64): PageFont[] | null {
  const [pageFonts, setPageFonts] = useState(cachedFonts);
  useEffect(() => {
    if (!pageFonts) loadFonts(readBase64).then(setPageFonts, () => setPageFonts([]));
  }, [pageFonts, readBase64]);
  return pageFonts;
}

async function loadFonts(readBase64: ReadBase64): Promise<PageFont[]> {
  cachedFonts = await Promise.all(
    FONT_ASSETS.map(async ({ family, weight, assetId }) => {
      const asset = await Asset.fromModule(assetId).downloadAsync();
      return { family, weight, base64: await readBase64(asset.localUri ?? asset.uri) };
    }),
  );
  return cachedFonts;
}
