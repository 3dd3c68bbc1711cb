import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { TagChip } from '@/components/ui/TagChip';
import { colors, spacing } from '@/constants/theme';
import { useServices } from '@/contexts/AppContext';
import { DEFAULT_COMPUTER_NAME } from '@/services/servers/serverFormValues';
import type { Server } from '@/services/storage/serverSchema';

/** Names the target computer, and leads to the gateway's page, where the user answers a command's questions. */
export function GatewayBar({ server, pageId }: { server: Server; pageId: number }): ReactElement {
  const { pages } = useServices().gateway;
  return (
    <View style={styles.bar}>
      <TagChip label="Web" color="violet" />
      <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.computerName}>
        {server.computerName || DEFAULT_COMPUTER_NAME}
      </AppText>
      <Button
        variant="plain"
        label="Show gateway page"
        onPress={() => pages.updatePage(pageId, { presentation: 'revealed' })}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  computerName: { flex: 1 },
  button: { flexShrink: 1 },
});
