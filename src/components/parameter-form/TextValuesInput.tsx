import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { isSecretName } from '@/powershell/isSecretName';

import { IconButton } from '../ui/IconButton';
import { TextField, type TextFieldProps } from '../ui/TextField';
import type { InputKind } from './parameterFields';
import type { ValuesInputProps } from './ValuesInputProps';

// The number pad of iOS has no minus sign.
const NUMBER_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

const PROPS_BY_INPUT_KIND: Partial<Record<InputKind, Partial<TextFieldProps>>> = {
  integer: { keyboardType: NUMBER_KEYBOARD_TYPE },
  decimal: { keyboardType: NUMBER_KEYBOARD_TYPE },
  secureString: { isSecret: true },
  credential: { placeholder: 'User name', hint: 'You enter the password when it runs.' },
  scriptBlock: { placeholder: '{ $_.Name }' },
  hashtable: { placeholder: "@{ Name = 'value' }" },
};

/** One text field, or one for each item of a list, since an item can itself contain commas. */
export function TextValuesInput({ field, values, errorMessage, onChange }: ValuesInputProps): ReactElement {
  const { name } = field.parameter;
  const lastIndex = values.length - 1;
  return (
    <>
      {values.map((value, index) => (
        <View key={index} style={styles.row}>
          <TextField
            isLabelHidden
            label={index === 0 ? `${name} value` : `${name} value ${index + 1}`}
            isSecret={field.inputKind === 'text' && isSecretName(name)}
            {...PROPS_BY_INPUT_KIND[field.inputKind]}
            errorMessage={index === lastIndex ? errorMessage : undefined}
            value={value}
            onChangeText={(text) => onChange(values.map((item, itemIndex) => (itemIndex === index ? text : item)))}
            containerStyle={styles.field}
          />
          {field.isList && index === lastIndex && (
            <IconButton
              variant="plain"
              icon="plus"
              label={`Add a value to ${name}`}
              onPress={() => onChange([...values, ''])}
            />
          )}
          {index < lastIndex && (
            <IconButton
              variant="plain"
              icon="minus"
              label={`Remove value ${index + 1} from ${name}`}
              onPress={() => onChange(values.filter((_, itemIndex) => itemIndex !== index))}
            />
          )}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  field: { flex: 1 },
});
