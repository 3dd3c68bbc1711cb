import { useLayoutEffect, useRef, type ReactElement, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * The `CellRendererComponent` of a FlashList whose data can shrink. FlashList throws when a layout event arrives for an
 * index that no longer exists, so a late event goes to the cell's current handler, and nowhere once it has unmounted.
 */
export function ListCell({ onLayout, ref, style, children }: ViewProps & { ref?: Ref<View> }): ReactElement {
  const currentOnLayout = useRef(onLayout);
  useLayoutEffect(() => {
    currentOnLayout.current = onLayout;
    return () => {
      currentOnLayout.current = undefined;
    };
  }, [onLayout]);
  return (
    <View ref={ref} style={style} onLayout={(event) => currentOnLayout.current?.(event)}>
      {children}
    </View>
  );
}
