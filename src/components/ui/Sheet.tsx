import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, MOTION_DURATION_MS, radii, sizes, spacing, type ColorName } from '@/constants/theme';

import { AppText } from './AppText';
import { FormScrollView } from './FormScrollView';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { SheetHostContext, useSheetPresentation } from './sheetQueue';

/** A sheet is a native window above the app, so it draws the app's toasts and lock screen again on top of itself. */
export const SheetOverlayContext = createContext<{ element: ReactNode; isContentHidden: boolean }>({
  element: null,
  isContentHidden: false,
});

interface SheetProps {
  isVisible: boolean;
  /** The user asked to close it: backdrop, handle or Android's back button. */
  onClose: () => void;
  /** The closing animation has ended. Navigate, or open a system picker or share sheet, from here. */
  onHidden?: () => void;
  /** Also the accessibility label. */
  title: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** Replaces the icon and the title. */
  header?: ReactNode;
  headerAction?: ReactNode;
  /** Fills the screen's height, and leaves scrolling to `children`, such as a list. */
  isFullHeight?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** A sheet waits for an open sibling sheet to close. To open one above another, render it among its `children`. */
export function Sheet(props: SheetProps): ReactElement {
  const { isVisible, onClose, title, icon, iconColor, header, headerAction, isFullHeight, footer, children } = props;
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const overlay = useContext(SheetOverlayContext);
  const presentation = useSheetPresentation(isVisible);
  // react-native-animatable replaces a duration of 0 with its default of one second.
  const durationMs = useReducedMotion() ? 1 : MOTION_DURATION_MS;

  function handleHidden(): void {
    presentation.onHidden();
    props.onHidden?.();
  }

  // On iOS `onModalHide` precedes the native dismissal, and whatever is presented before `onDismiss` is dropped.
  const hiddenEventProps = Platform.OS === 'ios' ? { onDismiss: handleHidden } : { onModalHide: handleHidden };

  return (
    <Modal
      aria-label={title}
      isVisible={presentation.isPresented}
      onModalWillShow={presentation.onWillShow}
      {...hiddenEventProps}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      backdropOpacity={0.65}
      useNativeDriver
      useNativeDriverForBackdrop
      statusBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      style={styles.modal}
    >
      <SheetHostContext value={presentation.nestedHost}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[
            styles.frame,
            { paddingTop: insets.top + spacing.lg, paddingLeft: insets.left, paddingRight: insets.right },
          ]}
        >
          <View
            aria-hidden={overlay.isContentHidden}
            onAccessibilityEscape={onClose}
            style={[styles.sheet, isFullHeight && styles.fill, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            {/* The retention offset makes a downward drag end as a press. */}
            <Pressable
              role="button"
              aria-label="Close"
              onPress={onClose}
              hitSlop={spacing.md}
              pressRetentionOffset={{ bottom: windowHeight }}
              style={styles.handleArea}
            >
              <View style={styles.handle} />
            </Pressable>
            {header ?? (
              <View style={styles.header}>
                {icon && <IconTile icon={icon} color={iconColor} />}
                <AppText role="heading" variant="title" numberOfLines={3} style={styles.title}>
                  {title}
                </AppText>
                {headerAction}
              </View>
            )}
            {isFullHeight ? (
              <View style={[styles.fill, styles.content]}>{children}</View>
            ) : (
              <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
            )}
            {footer && <View style={styles.content}>{footer}</View>}
          </View>
        </KeyboardAvoidingView>
        {overlay.element}
      </SheetHostContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 2,
    borderTopColor: colors.accent,
  },
  fill: { flex: 1 },
  title: { flex: 1, minWidth: 0 },
  handleArea: { height: spacing.xl, alignItems: 'center', justifyContent: 'center' },
  handle: { width: 36, height: 4, borderRadius: 2, backgroundColor: colors.textMuted, opacity: 0.5 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.lg },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
