import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import type { CloudAccount } from '@/services/cloud/CloudAccountRepository';
import { CLOUD_PROVIDER_NAMES } from '@/services/cloud/CloudProvider';

import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { ListCard } from '../ui/ListCard';
import { StateDot } from '../ui/StateDot';
import { PROVIDER_ICONS } from './providerIcons';

interface CloudAccountCardProps {
  account: CloudAccount;
  onPress?: () => void;
  trailing?: ReactNode;
}

export function CloudAccountCard({ account, onPress, trailing }: CloudAccountCardProps): ReactElement {
  const isExpired = account.status === 'expired';
  const stateColor = isExpired ? 'warning' : 'success';
  return (
    <ListCard
      title={CLOUD_PROVIDER_NAMES[account.provider]}
      leading={<IconTile icon={PROVIDER_ICONS[account.provider]} />}
      edgeColor={stateColor}
      trailing={trailing}
      onPress={onPress}
    >
      <AppText variant="codeSmall" color="textSecondary" numberOfLines={2}>
        {account.displayLabel}
      </AppText>
      <View style={styles.status}>
        <StateDot color={stateColor} />
        <AppText variant="secondary" color={isExpired ? 'warning' : 'textMuted'}>
          {isExpired ? 'Expired' : 'Linked'}
        </AppText>
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
