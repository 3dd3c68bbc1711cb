import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { ListSectionTitle } from '@/components/ui/ListSectionTitle';
import { Panel } from '@/components/ui/Panel';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Sheet } from '@/components/ui/Sheet';
import { colors, spacing } from '@/constants/theme';
import { useServices } from '@/contexts/AppContext';
import { ReferenceSettingsCard } from '@/screens/reference/ReferenceSettingsCard';
import { formatCount } from '@/utils/formatCount';

import { MoreCard } from '../MoreCard';

const CREDITS = [
  { title: 'PowerShell documentation', text: '© Microsoft Corporation, under CC BY 4.0, reformatted for this app.' },
  {
    title: 'Inter and JetBrains Mono',
    text: 'By the Inter and JetBrains Mono project authors, under the SIL Open Font License 1.1.',
  },
  { title: 'Material Design Icons', text: 'By Pictogrammers, under the Apache License 2.0.' },
];

export function AboutScreen(): ReactElement {
  const navigation = useNavigation();
  const { appVersion, libraries } = useServices().configuration;
  const [isLicenceListVisible, setIsLicenceListVisible] = useState(false);

  return (
    <Screen header={<ScreenHeader title="About" onBack={navigation.goBack} />}>
      <ScrollContent>
        <View style={styles.identity}>
          <IconTile icon="console" size={72} />
          <AppText variant="title">Poshdeck {appVersion}</AppText>
          <AppText variant="secondary" color="textSecondary" style={styles.centered}>
            Your data stays on this phone. There is no account, analytics or crash reporting.
          </AppText>
        </View>
        <ListSectionTitle title="Reference" />
        <ReferenceSettingsCard />
        <ListSectionTitle title="Licences and credits" />
        <Panel>
          {CREDITS.map(({ title, text }) => (
            <View key={title}>
              <AppText variant="bodyStrong">{title}</AppText>
              <AppText variant="secondary" color="textSecondary">
                {text}
              </AppText>
            </View>
          ))}
        </Panel>
        <MoreCard
          icon="license"
          title="Open-source licences"
          status={formatCount(libraries.length, 'library', 'libraries')}
          onPress={() => setIsLicenceListVisible(true)}
        />
        <AppText variant="secondary" color="textMuted" style={styles.centered}>
          PowerShell and Windows are trademarks of Microsoft. Poshdeck is not affiliated with Microsoft.
        </AppText>
      </ScrollContent>
      <Sheet
        isVisible={isLicenceListVisible}
        title="Open-source licences"
        onClose={() => setIsLicenceListVisible(false)}
      >
        {libraries.map(({ name, license }) => (
          <View key={name} style={styles.library}>
            <AppText variant="codeSmall" style={styles.libraryName}>
              {name}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {license}
            </AppText>
          </View>
        ))}
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
  centered: { textAlign: 'center' },
  library: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  libraryName: { flex: 1 },
});
