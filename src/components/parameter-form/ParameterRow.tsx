import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { getShortTypeName } from '@/powershell/parameterTypes';

import { AppText } from '../ui/AppText';
import { TagChip } from '../ui/TagChip';
import { CHECKBOX_SIZE, CheckboxRow } from './CheckboxRow';
import type { ParameterEntry, ParameterField } from './parameterFields';
import { ParameterInput } from './ParameterInput';
import type { ParameterRowState } from './useParameterForm';

interface ParameterRowProps extends ParameterRowState {
  onChange: (parameterName: string, entry: ParameterEntry) => void;
}

export const ParameterRow = memo(function ParameterRow(props: ParameterRowProps): ReactElement {
  const { field, entry, errorMessage, onChange } = props;
  const { name, helpText } = field.parameter;
  const note = entry.isChecked ? helpText : describeOmission(field);
  const hasInput = entry.isChecked && field.inputKind !== 'switch';

  return (
    <View>
      <CheckboxRow
        label={field.isMandatory ? `-${name}, required` : `-${name}`}
        isChecked={entry.isChecked}
        isLocked={!field.canOmit}
        onChange={(isChecked) => onChange(name, { ...entry, isChecked })}
      >
        <View style={styles.title}>
          <AppText variant="name" style={styles.name}>
            -{name}
          </AppText>
          {field.isMandatory && <TagChip label="Required" color="warning" />}
        </View>
        <AppText variant="caption" color="textMuted" numberOfLines={1} style={styles.type}>
          {getTypeLabel(field)}
        </AppText>
      </CheckboxRow>
      {(hasInput || note !== undefined) && (
        <View style={[styles.details, !hasInput && styles.noteOnly]}>
          {hasInput && (
            <ParameterInput
              field={field}
              entry={entry}
              errorMessage={errorMessage}
              onChange={(changes) => onChange(name, { ...entry, ...changes })}
            />
          )}
          {note !== undefined && (
            <AppText variant="secondary" color="textMuted" numberOfLines={3}>
              {note}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
});

function getTypeLabel({ parameter, inputKind }: ParameterField): string {
  if (inputKind === 'choice') return 'choice';
  return getShortTypeName(parameter.typeName).replace(/^SwitchParameter$/, 'switch');
}

function describeOmission({ parameter, inputKind, isMandatory }: ParameterField): string | undefined {
  if (isMandatory) return 'PowerShell asks for it, unless the pipeline supplies it.';
  return parameter.defaultValue && inputKind !== 'switch' ? `Default: ${parameter.defaultValue}` : undefined;
}

const styles = StyleSheet.create({
  title: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { maxWidth: '100%', fontSize: 14 },
  type: { maxWidth: '35%' },
  details: { gap: 6, paddingLeft: CHECKBOX_SIZE + spacing.sm, paddingBottom: spacing.sm },
  noteOnly: { marginTop: -spacing.sm, pointerEvents: 'none' },
});
