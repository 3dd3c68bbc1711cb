import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useScriptRunner } from '@/components/script-run/useScriptRunner';
import { IconButton } from '@/components/ui/IconButton';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { spacing } from '@/constants/theme';
import { useStores } from '@/contexts/AppContext';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import type { Script } from '@/services/storage/scriptSchema';

import { CloudSegment } from './cloud/CloudSegment';
import { LocalScriptList } from './LocalScriptList';
import { NewScriptSheet } from './NewScriptSheet';
import { useScriptImport } from './useScriptImport';
import { useScriptMenu } from './useScriptMenu';

const SEGMENTS = [
  { value: 'local', label: 'On this phone' },
  { value: 'cloud', label: 'Cloud' },
] as const;

export function ScriptsScreen(): ReactElement {
  const navigation = useNavigation();
  const { scripts } = useStores();
  const scriptCount = useStore(scripts, (state) => state.scripts.length);
  const isLoaded = useStore(scripts, (state) => state.loadStatus === 'ready');
  const [segment, setSegment] = useState<'local' | 'cloud'>('local');
  const [isCreating, setIsCreating] = useState(false);
  const menuSheet = useSheetTarget<Script>();
  const runner = useScriptRunner();
  const scriptImport = useScriptImport();
  const scriptMenu = useScriptMenu();

  const openScript = useCallback(
    ({ id }: Script) => navigation.navigate('ScriptEditor', { scriptId: id }),
    [navigation],
  );

  function importFiles(): void {
    setSegment('local');
    scriptImport.importFiles();
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Scripts"
          subtitle={isLoaded && `${scriptCount === 0 ? 'None' : scriptCount.toLocaleString('en-US')} on this phone`}
          leading={
            <IconButton icon="cloud-download-outline" label="Import from cloud" onPress={() => setSegment('cloud')} />
          }
          trailing={<IconButton icon="plus" label="New" onPress={() => setIsCreating(true)} />}
        />
      }
    >
      <View style={styles.segments}>
        <SegmentedControl label="Script location" segments={SEGMENTS} value={segment} onChange={setSegment} />
      </View>
      {segment === 'local' && (
        <LocalScriptList
          onOpen={openScript}
          onOpenMenu={menuSheet.open}
          onRun={runner.runSavedScript}
          onCreate={() => setIsCreating(true)}
          onImport={importFiles}
        />
      )}
      {segment === 'cloud' && <CloudSegment onOpenScript={openScript} />}
      <NewScriptSheet
        isVisible={isCreating}
        onClose={() => setIsCreating(false)}
        onCreated={openScript}
        onImport={importFiles}
      />
      {menuSheet.target && (
        <MenuSheet
          isVisible={menuSheet.isVisible}
          title={menuSheet.target.name}
          items={scriptMenu.createItems(menuSheet.target)}
          onClose={menuSheet.close}
        />
      )}
      {scriptMenu.sheets}
      {scriptImport.sheets}
      {runner.sheets}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
