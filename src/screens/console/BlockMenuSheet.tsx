import type { ReactElement } from 'react';

import { MenuSheet, type MenuItem } from '@/components/ui/MenuSheet';
import { useServices, useStores } from '@/contexts/AppContext';
import { useCopyText } from '@/hooks/useCopyText';
import { maskSecrets } from '@/powershell/maskSecrets';
import type { CommandBlock } from '@/stores/sessions/SessionOutput';
import { selectOutput } from '@/stores/sessions/sessionsStore';
import { formatTranscript } from '@/stores/sessions/transcript';

import { usePinMenuItem } from './usePins';

const MAX_TITLE_LENGTH = 80;
/** Android passes shared text through a transaction buffer of 1 MB, so a longer transcript is shared as a file. */
const MAX_SHARED_TEXT_LENGTH = 100_000;

interface BlockMenuSheetProps {
  isVisible: boolean;
  serverId: string;
  block: CommandBlock;
  canRun: boolean;
  onRunAgain: (block: CommandBlock) => void;
  onClose: () => void;
}

export function BlockMenuSheet(props: BlockMenuSheetProps): ReactElement {
  const { isVisible, serverId, block, canRun, onRunAgain, onClose } = props;
  const { files } = useServices();
  const { sessions, toast } = useStores();
  const copyText = useCopyText();
  const pinItem = usePinMenuItem(serverId, block.command);

  function shareTranscript(blockId?: number): void {
    const text = formatTranscript(selectOutput(sessions.getState(), serverId), blockId);
    const sharing =
      text.length <= MAX_SHARED_TEXT_LENGTH
        ? files.shareText(text)
        : files.shareFile({ name: 'transcript.txt', bytes: new TextEncoder().encode(text), mimeType: 'text/plain' });
    sharing.catch((error: unknown) => toast.getState().showError(error, 'Could not share. Try copying instead.'));
  }

  const commandItems: MenuItem[] = [
    {
      label: 'Edit command',
      icon: 'pencil-outline',
      onPress: () => sessions.getState().insertDraft(serverId, block.command),
    },
    { label: 'Copy command', icon: 'content-copy', onPress: () => copyText(block.command) },
    pinItem,
  ];
  const items: MenuItem[] = [
    { label: 'Run again', icon: 'replay', isDisabled: !canRun, onPress: () => onRunAgain(block) },
    ...(block.script ? [] : commandItems),
    {
      label: 'Share command and output',
      description: 'Passwords typed in commands are hidden',
      icon: 'share-variant-outline',
      onPress: () => shareTranscript(block.id),
    },
    { label: 'Share whole session', icon: 'text-box-multiple-outline', onPress: () => shareTranscript() },
    { label: 'Clear all output', icon: 'broom', onPress: () => sessions.getState().clearOutput(serverId) },
  ];

  const title = maskSecrets(block.command.slice(0, MAX_TITLE_LENGTH));
  return <MenuSheet isVisible={isVisible} title={title} items={items} onClose={onClose} />;
}
