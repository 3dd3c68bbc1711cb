import { downloadBundle, parseBundle } from '@/services/reference/downloadBundle';
import { formatByteCount } from '@/utils/formatByteCount';
import { getUserMessage, UserFacingError } from '@/utils/UserFacingError';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

import type { DownloadActions, DownloadResult, ReferenceContext } from './ReferenceState';

/** The share of the progress bar that the transfer fills. Saving fills the rest. */
const TRANSFER_SHARE = 0.8;

export function createDownloadActions(context: ReferenceContext): DownloadActions {
  const { repository, setState, changeTopics } = context;
  let activeController: AbortController | null = null;

  return {
    downloadReference: async ({ isRepair = false } = {}) => {
      if (activeController) return 'unfinished';
      const controller = new AbortController();
      activeController = controller;
      setState({ downloadProgress: { label: 'Connecting' }, downloadError: null });
      let downloadError: string | null = null;
      let result: DownloadResult = 'unfinished';
      try {
        result = await replaceReference(
          context,
          controller.signal,
          isRepair ? undefined : context.getState().meta.etag,
        );
      } catch (error) {
        downloadError = getUserMessage(error, 'The reference could not be downloaded. Try again.');
      }
      if (controller.signal.aborted) return 'unfinished';
      activeController = null;
      setState({ downloadProgress: null, downloadError });
      return result;
    },

    cancelDownload: () => {
      activeController?.abort();
      activeController = null;
      setState({ downloadProgress: null, downloadError: null });
    },

    removeReference: async () => {
      context.getState().cancelDownload();
      await changeTopics(() => repository.removeStandardReference());
    },
  };
}

async function replaceReference(
  context: ReferenceContext,
  signal: AbortSignal,
  currentEtag: string | undefined,
): Promise<DownloadResult> {
  const { services, repository, getState, setState, changeTopics } = context;
  const url = services.configuration.referenceBundleUrl;
  if (!url) throw new UserFacingError('This build of the app has no address for the reference. Ask whoever built it.');

  /** Throws once the download is cancelled, which ends the step in progress. */
  function reportProgress(label: string, fraction?: number): void {
    if (signal.aborted) throw new Error('Reference download was cancelled');
    const previous = getState().downloadProgress;
    if (label !== previous?.label || fraction === undefined || fraction - (previous.fraction ?? 0) >= 0.01) {
      setState({ downloadProgress: { label, fraction } });
    }
  }

  const download = await downloadBundle(services.fetch, {
    url,
    signal,
    currentEtag,
    onProgress: (receivedByteCount, totalByteCount) => {
      const received = formatByteCount(receivedByteCount);
      if (!totalByteCount) reportProgress(`Downloaded ${received}`);
      else
        reportProgress(
          `${received} of ${formatByteCount(totalByteCount)}`,
          (TRANSFER_SHARE * receivedByteCount) / totalByteCount,
        );
    },
  });
  if (!download) return 'unchanged';
  reportProgress('Checking the download', TRANSFER_SHARE);
  await yieldToEventLoop();
  const { version, topics } = await parseBundle(download.bytes);
  await changeTopics(async () => {
    // Frees what an interrupted download left, before as much storage is needed again.
    await repository.deleteUnownedTopicSets();
    const reportSaving = (fraction: number): void =>
      reportProgress('Saving to this phone', TRANSFER_SHARE + (1 - TRANSFER_SHARE) * fraction);
    const topicSet = await repository.writeTopicSet(topics, reportSaving);
    reportSaving(1);
    await repository.writeStandardReference({
      version,
      downloadedAt: new Date().toISOString(),
      etag: download.etag,
      topicSet,
    });
  });
  return 'saved';
}
