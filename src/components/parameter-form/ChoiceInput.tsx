import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { AppText } from '../ui/AppText';
import { SegmentedControl } from '../ui/SegmentedControl';
import { CheckboxRow } from './CheckboxRow';
import type { ValuesInputProps } from './ValuesInputProps';

export function ChoiceInput({ field, values, errorMessage, onChange }: ValuesInputProps): ReactElement {
  const { name, allowedValues } = field.parameter;
  return (
    <>
      {field.isList ? (
        <View role="group" aria-label={name} style={styles.choices}>
          {allowedValues.map((choice) => (
            <CheckboxRow
              key={choice}
              label={choice}
              isChecked={values.includes(choice)}
              onChange={(isChecked) =>
                onChange(isChecked ? [...values, choice] : values.filter((value) => value !== choice))
              }
            >
              <AppText variant="code">{choice}</AppText>
            </CheckboxRow>
          ))}
        </View>
      ) : (
        <SegmentedControl
          preservesCase
          label={name}
          segments={allowedValues.map((choice) => ({ value: choice, label: choice }))}
          value={values[0]}
          onChange={(choice) => onChange([choice])}
        />
      )}
      {errorMessage !== undefined && (
        <AppText role="alert" variant="secondary" color="error">
          {errorMessage}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
});
