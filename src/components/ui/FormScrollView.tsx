import { useRef, type ReactElement, type RefObject } from 'react';
import { Platform, ScrollView, type HostInstance, type ScrollViewProps, type View } from 'react-native';

import { spacing } from '@/constants/theme';

/** Leaves room for a hint or an error under the field. */
const FIELD_CLEARANCE = spacing.xl;

export type FormScrollViewProps = Omit<ScrollViewProps, 'onBlur' | 'onFocus' | 'onLayout' | 'onScroll'>;

/** Keeps the focused field in view when the keyboard shrinks the viewport. Only iOS does not do so itself. */
export function FormScrollView(props: FormScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null) as RefObject<View>;
  const focusedField = useRef<HostInstance | null>(null);
  const scrollOffset = useRef(0);

  function revealFocusedField(viewportHeight: number): void {
    focusedField.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minOffset = Math.min(top, top + height + FIELD_CLEARANCE - viewportHeight);
      if (scrollOffset.current < minOffset) scrollViewRef.current?.scrollTo({ y: minOffset, animated: false });
    });
  }

  const focusTrackingProps: ScrollViewProps = {
    innerViewRef: contentRef,
    onFocus: (event) => {
      // The event of a field in a sheet would also reach the form behind that sheet.
      event.stopPropagation();
      focusedField.current = event.target;
    },
    onBlur: (event) => {
      if (focusedField.current === event.target) focusedField.current = null;
    },
    onScroll: (event) => {
      scrollOffset.current = event.nativeEvent.contentOffset.y;
    },
    onLayout: (event) => revealFocusedField(event.nativeEvent.layout.height),
  };

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      {...props}
      {...(Platform.OS === 'ios' && focusTrackingProps)}
    />
  );
}
