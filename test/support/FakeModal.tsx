import { createElement, useEffect, useRef } from 'react';
import { Platform, type ModalProps } from 'react-native';

/** Unlike the mock of React Native's Jest preset, it calls `onDismiss` as iOS does. */
export function FakeModal(props: ModalProps) {
  const { visible = true, onDismiss } = props;
  const wasVisible = useRef(visible);

  useEffect(() => {
    const isDismissed = wasVisible.current && !visible;
    wasVisible.current = visible;
    if (isDismissed && Platform.OS === 'ios') onDismiss?.();
  }, [visible, onDismiss]);

  return visible ? createElement('Modal', props) : null;
}
