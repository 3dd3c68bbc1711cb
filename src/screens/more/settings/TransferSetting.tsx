import { format } from 'date-fns';
import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Panel } from '@/components/ui/Panel';
import { StatusBanner } from '@/components/ui/StatusBanner';
import { useServices, useStores } from '@/contexts/AppContext';
import { decodeTransferFile, encodeTransferFile, validateTransferSize } from '@/services/transfer/transferFile';
import { collectTransferContent, importTransferContent, type ImportSummary } from '@/stores/transferData';
import { formatCount } from '@/utils/formatCount';
import { getUserMessage } from '@/utils/UserFacingError';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

type Direction = 'export' | 'import';

interface Outcome {
  tone: 'success' | 'error';
  title: string;
  message?: string;
}

function describeImport({ serverCount, scriptCount, skippedCount }: ImportSummary): Outcome {
  const notes = [
    skippedCount > 0 && `${formatCount(skippedCount, 'item was', 'items were')} already here and left unchanged.`,
    serverCount > 0 && 'Each server asks for its password or key when you connect.',
  ];
  return {
    tone: 'success',
    title:
      serverCount + scriptCount === 0
        ? 'Nothing new to import'
        : `Imported ${formatCount(serverCount, 'server')} and ${formatCount(scriptCount, 'script')}`,
    message: notes.filter(Boolean).join(' ') || undefined,
  };
}

export function TransferSetting(): ReactElement {
  const { files } = useServices();
  const stores = useStores();
  const [busyDirection, setBusyDirection] = useState<Direction | null>(null);
  const [outcome, setOutcome] = useState<Outcome | null>(null);

  async function exportData(): Promise<void> {
    const bytes = encodeTransferFile(await collectTransferContent(stores));
    await files.shareFile({
      name: `poshdeck-${format(new Date(), 'yyyy-MM-dd')}.json`,
      bytes,
      mimeType: 'application/json',
    });
  }

  async function importData(): Promise<void> {
    const [file] = await files.pickFiles({ allowMultiple: false });
    if (!file) return;
    validateTransferSize(file.byteCount);
    setOutcome(describeImport(await importTransferContent(stores, decodeTransferFile(await file.readBytes()))));
  }

  async function runTransfer(direction: Direction): Promise<void> {
    setOutcome(null);
    setBusyDirection(direction);
    await yieldToEventLoop();
    try {
      await (direction === 'export' ? exportData() : importData());
    } catch (error) {
      setOutcome({
        tone: 'error',
        title: `The ${direction} did not finish`,
        message: getUserMessage(error, 'Try again.'),
      });
    }
    setBusyDirection(null);
  }

  const createButtonProps = (direction: Direction) =>
    ({
      variant: 'secondary',
      isBusy: busyDirection === direction,
      isDisabled: busyDirection !== null,
      onPress: () => void runTransfer(direction),
    }) as const;

  return (
    <Panel>
      <AppText>Move to a new phone</AppText>
      <AppText variant="secondary" color="textSecondary">
        One file holds your servers and scripts, without saved passwords, keys or history. Importing never overwrites
        anything.
      </AppText>
      {/* Above the buttons, because the space below them may be off screen. */}
      {outcome && <StatusBanner {...outcome} />}
      <ButtonRow>
        <Button icon="export-variant" label="Export" {...createButtonProps('export')} />
        <Button icon="import" label="Import" {...createButtonProps('import')} />
      </ButtonRow>
    </Panel>
  );
}
