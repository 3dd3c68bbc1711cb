import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { spacing } from '@/constants/theme';
import { useStores } from '@/contexts/AppContext';
import { filterScripts } from '@/services/scripts/filterScripts';
import { isRunnableScriptName } from '@/services/scripts/scriptName';
import type { Script } from '@/services/storage/scriptSchema';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListCard } from '../ui/ListCard';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { useActionAfterClose } from '../ui/useActionAfterClose';
import { VirtualList } from '../ui/VirtualList';

interface ScriptPickerSheetProps {
  isVisible: boolean;
  onClose: () => void;
  /** Called once the sheet is hidden. */
  onSelect: (script: Script) => void;
}

/** Lists the scripts that can run, pinned ones first. */
export function ScriptPickerSheet({ isVisible, onClose, onSelect }: ScriptPickerSheetProps): ReactElement {
  const allScripts = useStore(useStores().scripts, (state) => state.scripts);
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const { closeWithAction, onHidden } = useActionAfterClose(onClose);
  const scripts = useMemo(
    () =>
      allScripts
        .filter(({ name }) => isRunnableScriptName(name))
        .sort((left, right) => Number(right.isPinned) - Number(left.isPinned)),
    [allScripts],
  );
  const hasScripts = scripts.length > 0;
  const openScriptsTab = (): void => navigation.navigate('Tabs', { screen: 'Scripts' }, { pop: true });

  return (
    <Sheet isVisible={isVisible} title="Run a script" isFullHeight={hasScripts} onClose={onClose} onHidden={onHidden}>
      {hasScripts ? (
        <>
          <SearchField placeholder="Search scripts" value={searchText} onChangeText={setSearchText} />
          <VirtualList
            data={filterScripts(scripts, searchText)}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <View style={styles.row}>
                <ListCard
                  title={item.name}
                  titleAccessory={item.isPinned && <Icon name="pin" size={16} color="accent" />}
                  leading={<IconTile icon="powershell" />}
                  edgeColor="accent"
                  onPress={() => closeWithAction(() => onSelect(item))}
                >
                  {item.synopsis !== '' && (
                    <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
                      {item.synopsis}
                    </AppText>
                  )}
                </ListCard>
              </View>
            )}
            ListEmptyComponent={<EmptyState icon="magnify" title="No matching scripts" message="Try another word." />}
          />
        </>
      ) : (
        <EmptyState
          icon="powershell"
          title="No scripts yet"
          message="Start from a template, or write or import your own."
        >
          <Button label="Open Scripts" onPress={() => closeWithAction(openScriptsTab)} />
        </EmptyState>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.sm },
});
