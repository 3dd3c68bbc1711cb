import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  type SharedValue,
} from 'react-native-reanimated';

const ACTIVATION_DISTANCE = 10;

/** The block that was last dragged sideways, and how far. */
export interface PanPosition {
  blockId: SharedValue<number | null>;
  offset: SharedValue<number>;
}

export function usePanPosition(): PanPosition {
  const blockId = useSharedValue<number | null>(null);
  const offset = useSharedValue(0);
  return useMemo(() => ({ blockId, offset }), [blockId, offset]);
}

interface HorizontalPanProps {
  position: PanPosition;
  blockId: number;
  /** How much wider than the row the block's widest line is. */
  overflowWidth: number;
  children: ReactNode;
}

/** The rows of a block are separate list items, so they share an offset instead of a horizontal ScrollView. */
export function HorizontalPan({ position, blockId, overflowWidth, children }: HorizontalPanProps): ReactElement {
  const { blockId: pannedBlockId, offset } = position;
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onStart(() => {
          offset.set(pannedBlockId.get() === blockId ? offset.get() : 0);
          pannedBlockId.set(blockId);
        })
        .onChange((event) => {
          offset.set(clamp(offset.get() - event.changeX, 0, overflowWidth));
        })
        .onEnd((event) => {
          offset.set(withDecay({ velocity: -event.velocityX, clamp: [0, overflowWidth] }));
        }),
    [blockId, offset, overflowWidth, pannedBlockId],
  );
  const translation = useAnimatedStyle(() => ({
    transform: [{ translateX: pannedBlockId.get() === blockId ? -Math.min(offset.get(), overflowWidth) : 0 }],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={translation}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
});
