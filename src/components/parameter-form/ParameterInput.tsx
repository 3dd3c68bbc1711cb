import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { SegmentedControl } from '../ui/SegmentedControl';
import { TextField } from '../ui/TextField';
import { ChoiceInput } from './ChoiceInput';
import type { InputKind, ParameterEntry, ParameterField } from './parameterFields';
import { TextValuesInput } from './TextValuesInput';

interface ParameterInputProps {
  field: ParameterField;
  entry: ParameterEntry;
  errorMessage?: string;
  onChange: (changes: Partial<ParameterEntry>) => void;
}

const BOOLEAN_SEGMENTS = [
  { value: 'true', label: '$true' },
  { value: 'false', label: '$false' },
];
/** Their own input already takes PowerShell source. */
const SOURCE_INPUT_KINDS: InputKind[] = ['scriptBlock', 'hashtable'];

/** The input that fits a parameter's type, with the button that replaces it by an expression. */
export function ParameterInput(props: ParameterInputProps): ReactElement {
  const { field, entry, onChange } = props;
  const isExpression = entry.expression !== null;
  return (
    <View style={styles.row}>
      <View style={styles.input}>
        <ValueInput {...props} />
      </View>
      {(isExpression || !SOURCE_INPUT_KINDS.includes(field.inputKind)) && (
        <IconButton
          variant="plain"
          icon="function-variant"
          color={isExpression ? 'accent' : 'textMuted'}
          label={`Use ${isExpression ? 'a plain value' : 'an expression'} for ${field.parameter.name}`}
          onPress={() => onChange({ expression: isExpression ? null : '' })}
        />
      )}
    </View>
  );
}

function ValueInput({ field, entry, errorMessage, onChange }: ParameterInputProps): ReactElement {
  const { name } = field.parameter;
  if (entry.expression !== null) {
    return (
      <TextField
        isLabelHidden
        label={`${name} expression`}
        placeholder="(Get-Date).AddDays(-1)"
        hint="An expression. The server evaluates it."
        errorMessage={errorMessage}
        value={entry.expression}
        onChangeText={(expression) => onChange({ expression })}
      />
    );
  }

  const inputProps = {
    field,
    values: entry.values,
    errorMessage,
    onChange: (values: string[]) => onChange({ values }),
  };
  switch (field.inputKind) {
    case 'boolean':
      return (
        <SegmentedControl
          preservesCase
          label={name}
          segments={BOOLEAN_SEGMENTS}
          value={entry.values[0]}
          onChange={(value) => onChange({ values: [value] })}
        />
      );
    case 'choice':
      return <ChoiceInput {...inputProps} />;
    case 'deferredSecret':
      return (
        <AppText variant="secondary" color="textSecondary">
          You enter it when the command runs, so it stays out of the text.
        </AppText>
      );
    default:
      return <TextValuesInput {...inputProps} />;
  }
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  input: { flex: 1, gap: 6 },
});
