import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export const CHECKBOX_SIZE = 24;

interface CheckboxRowProps {
  /** Read by screen readers. */
  label: string;
  isChecked: boolean;
  /** The box cannot be cleared. */
  isLocked?: boolean;
  onChange: (isChecked: boolean) => void;
  children: ReactNode;
}

export function CheckboxRow({ label, isChecked, isLocked, onChange, children }: CheckboxRowProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(isLocked === true || !isChecked)}
      style={styles.row}
    >
      <Icon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={CHECKBOX_SIZE}
        color={isChecked && !isLocked ? 'accent' : 'textMuted'}
      />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
