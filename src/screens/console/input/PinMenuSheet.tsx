import type { ReactElement } from 'react';

import { MenuSheet } from '@/components/ui/MenuSheet';
import { truncateText } from '@/utils/truncateText';

import { usePinMenuItem } from '../usePins';

const MAX_TITLE_LENGTH = 80;

interface PinMenuSheetProps {
  isVisible: boolean;
  serverId: string;
  /** Masked. */
  command: string;
  onClose: () => void;
}

export function PinMenuSheet({ isVisible, serverId, command, onClose }: PinMenuSheetProps): ReactElement {
  const pinItem = usePinMenuItem(serverId, command);
  return (
    <MenuSheet
      isVisible={isVisible}
      title={truncateText(command, MAX_TITLE_LENGTH)}
      items={[pinItem]}
      onClose={onClose}
    />
  );
}
