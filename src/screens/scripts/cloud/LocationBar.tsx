import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PROVIDER_ICONS } from '@/components/cloud/providerIcons';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { spacing } from '@/constants/theme';
import type { CloudAccount } from '@/services/cloud/CloudAccountRepository';
import { CLOUD_PROVIDER_NAMES } from '@/services/cloud/CloudProvider';

interface LocationBarProps {
  account: CloudAccount;
  directory: string;
  onOpenParent: (() => void) | undefined;
  /** Absent while a refresh is not possible. */
  onRefresh: (() => void) | undefined;
}

export function LocationBar({ account, directory, onOpenParent, onRefresh }: LocationBarProps): ReactElement {
  const segments = [CLOUD_PROVIDER_NAMES[account.provider], ...directory.split('/').filter(Boolean)];
  return (
    <View style={styles.bar}>
      {onOpenParent ? (
        <IconButton icon="arrow-up-left" label="Up one level" onPress={onOpenParent} />
      ) : (
        <IconTile icon={PROVIDER_ICONS[account.provider]} />
      )}
      <View style={styles.lines}>
        <AppText role="heading" variant="name" numberOfLines={1} ellipsizeMode="head">
          {segments.join(' / ')}
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={1}>
          {account.displayLabel}
        </AppText>
      </View>
      <IconButton
        variant="plain"
        icon="refresh"
        label="Refresh"
        isDisabled={!onRefresh}
        onPress={() => onRefresh?.()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: 2 },
});
