import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';

import { fonts } from '@/constants/theme';

/** A web view cannot use the fonts that the app has loaded, so each page declares the same files again. */
export const PAGE_FONT_ASSETS = [
  { family: fonts.sans, weight: 400, assetId: Inter_400Regular },
  { family: fonts.sans, weight: 600, assetId: Inter_600SemiBold },
  { family: fonts.mono, weight: 400, assetId: JetBrainsMono_400Regular },
  { family: fonts.mono, weight: 700, assetId: JetBrainsMono_700Bold },
];
