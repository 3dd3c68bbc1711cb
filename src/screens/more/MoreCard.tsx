import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import type { ColorName } from '@/constants/theme';

interface MoreCardProps {
  icon: IconName;
  title: string;
  status: string;
  color?: ColorName;
  onPress: () => void;
}

export function MoreCard({ icon, title, status, color = 'accent', onPress }: MoreCardProps): ReactElement {
  return (
    <ListCard title={title} leading={<IconTile icon={icon} color={color} />} edgeColor={color} onPress={onPress}>
      <AppText variant="secondary" color="textSecondary">
        {status}
      </AppText>
    </ListCard>
  );
}
