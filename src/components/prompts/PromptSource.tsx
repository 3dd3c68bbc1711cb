import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { StopRunButton } from './StopRunButton';

/** Names the server that asks. The rest of a prompt is worded by that server, and could claim to be another. */
export function PromptSource({ serverName }: { serverName: string }): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name="server" size={14} color="accent" />
      <AppText variant="codeSmall" color="accent" style={styles.name}>
        {serverName}
      </AppText>
      <StopRunButton />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1, minWidth: 0 },
});
