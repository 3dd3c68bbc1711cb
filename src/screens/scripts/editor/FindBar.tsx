import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_EDITOR_MATCH_COUNT } from '@/constants/limits';
import { applyOpacity, colors, radii, sizes, spacing } from '@/constants/theme';

import type { EditorCommand, EditorStatus, SearchOptions } from './editorBridge';
import type { EditorStore } from './editorStore';

const INITIAL_OPTIONS = { searchText: '', replacementText: '', isCaseSensitive: false, isRegularExpression: false };

interface FindBarProps {
  editor: EditorStore;
  onCommand: (command: EditorCommand) => void;
  onClose: () => void;
}

function describeMatches({ matchNumber, matchCount }: NonNullable<EditorStatus['search']>): string {
  if (matchCount === 0) return 'No matches';
  const total = matchCount === MAX_EDITOR_MATCH_COUNT ? `${matchCount}+` : matchCount;
  return matchNumber === 0 ? `${total} found` : `${matchNumber} of ${total}`;
}

export function FindBar({ editor, onCommand, onClose }: FindBarProps): ReactElement {
  const [options, setOptions] = useState<SearchOptions>(INITIAL_OPTIONS);
  const search = useStore(editor, (state) => state.status?.search);
  const isDisabled = !search?.matchCount;

  function changeOptions(changes: Partial<SearchOptions>): void {
    const newOptions = { ...options, ...changes };
    setOptions(newOptions);
    onCommand({ type: 'search', options: newOptions });
  }

  function renderToggle(label: string, icon: IconName, name: 'isCaseSensitive' | 'isRegularExpression'): ReactElement {
    return (
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={options[name]}
        onPress={() => changeOptions({ [name]: !options[name] })}
        style={[styles.toggle, options[name] && styles.checkedToggle]}
      >
        <Icon name={icon} color={options[name] ? 'accent' : 'textSecondary'} />
      </Touchable>
    );
  }

  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        <TextField
          label="Find"
          placeholder="Find"
          isLabelHidden
          autoFocus
          value={options.searchText}
          onChangeText={(searchText) => changeOptions({ searchText })}
          onSubmitEditing={() => onCommand({ type: 'findNext' })}
          submitBehavior="submit"
          enterKeyHint="next"
          containerStyle={styles.field}
        />
        <IconButton
          variant="plain"
          icon="chevron-up"
          label="Previous match"
          isDisabled={isDisabled}
          onPress={() => onCommand({ type: 'findPrevious' })}
        />
        <IconButton
          variant="plain"
          icon="chevron-down"
          label="Next match"
          isDisabled={isDisabled}
          onPress={() => onCommand({ type: 'findNext' })}
        />
        <IconButton variant="plain" icon="close" label="Close find" onPress={onClose} />
      </View>
      <View style={styles.row}>
        <TextField
          label="Replace with"
          placeholder="Replace with"
          isLabelHidden
          value={options.replacementText}
          onChangeText={(replacementText) => changeOptions({ replacementText })}
          containerStyle={styles.field}
        />
        <Button
          variant="plain"
          label="Replace"
          isDisabled={isDisabled}
          onPress={() => onCommand({ type: 'replaceNext' })}
        />
        <Button variant="plain" label="All" isDisabled={isDisabled} onPress={() => onCommand({ type: 'replaceAll' })} />
      </View>
      <View style={styles.row}>
        <AppText role="status" variant="caption" color={isDisabled ? 'warning' : 'textSecondary'} style={styles.field}>
          {search && describeMatches(search)}
        </AppText>
        {renderToggle('Match case', 'format-letter-case', 'isCaseSensitive')}
        {renderToggle('Regular expression', 'regex', 'isRegularExpression')}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs, padding: spacing.sm },
  row: { flexGrow: 1, flexBasis: 240, flexDirection: 'row', alignItems: 'center' },
  field: { flex: 1 },
  toggle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  checkedToggle: { borderWidth: 1, borderColor: colors.accent, backgroundColor: applyOpacity(colors.accent, 0.12) },
});
