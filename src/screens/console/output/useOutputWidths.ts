import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { textStyles } from '@/components/ui/textStyles';
import type { CommandBlock } from '@/stores/sessions/SessionOutput';

import { BLOCK_INSET_WIDTH } from './BlockFrame';

/** JetBrains Mono advances 0.6 em a character. */
const CHARACTER_WIDTH = textStyles.codeSmall.fontSize * 0.6;
const MAX_FONT_SCALE = 2;

interface OutputWidths {
  textWidth: number;
  /** How far the block's widest row extends past `textWidth`. */
  getOverflowWidth: (block: CommandBlock | undefined) => number;
}

/** For output rows that span the window. */
export function useOutputWidths(): OutputWidths {
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const textWidth = width - insets.left - insets.right - BLOCK_INSET_WIDTH;
  const characterWidth = CHARACTER_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  return {
    textWidth,
    getOverflowWidth: (block) => Math.max(0, (block?.columnCount ?? 0) * characterWidth - textWidth),
  };
}
