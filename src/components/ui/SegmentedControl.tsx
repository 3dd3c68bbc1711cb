import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors, radii, sizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** Read by screen readers. */
  label: string;
  segments: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  preservesCase?: boolean;
}

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.track}>
      {props.segments.map(({ value, label }) => {
        const isSelected = value === props.value;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => props.onChange(value)}
            style={styles.segment}
          >
            {isSelected && <View style={styles.selection} />}
            <AppText
              variant="label"
              color={isSelected ? 'accent' : 'textMuted'}
              style={[styles.label, props.preservesCase && styles.verbatim]}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    backgroundColor: colors.surface,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
  selection: {
    position: 'absolute',
    inset: 3,
    borderRadius: radii.control - 3,
    borderWidth: 1,
    borderColor: applyOpacity(colors.accent, 0.45),
    backgroundColor: applyOpacity(colors.accent, 0.12),
  },
  label: { letterSpacing: 0.2, textAlign: 'center' },
  verbatim: { textTransform: 'none', fontSize: 12 },
});
