import type { ReactElement, ReactNode } from 'react';

import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import type { IconName } from './Icon';
import { Sheet } from './Sheet';
import { useActionAfterClose } from './useActionAfterClose';

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  icon?: IconName;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Called for either answer. It must set `isVisible` to false. */
  onClose: () => void;
  /** Called once the sheet is hidden, so it may navigate. */
  onConfirm: () => void;
  children?: ReactNode;
}

export function ConfirmSheet(props: ConfirmSheetProps): ReactElement {
  const {
    isVisible,
    title,
    message,
    icon,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive,
    onClose,
    onConfirm,
  } = props;
  const { closeWithAction, onHidden } = useActionAfterClose(onClose);

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      onHidden={onHidden}
      title={title}
      icon={icon ?? (isDestructive ? 'trash-can-outline' : 'help-circle-outline')}
      iconColor={isDestructive ? 'error' : 'accent'}
      footer={
        <ButtonRow>
          <Button variant="secondary" label={cancelLabel} onPress={onClose} />
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={() => closeWithAction(onConfirm)}
          />
        </ButtonRow>
      }
    >
      <AppText color="textSecondary">{message}</AppText>
      {props.children}
    </Sheet>
  );
}
