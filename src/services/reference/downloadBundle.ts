import {
  MAX_REFERENCE_BUNDLE_BYTES,
  REFERENCE_DOWNLOAD_TIMEOUT_MS,
  REFERENCE_STALL_TIMEOUT_MS,
} from '@/constants/limits';
import { HttpTransferError, sendHttpRequest, type HttpRequest } from '@/services/http/sendHttpRequest';
import { decodeText } from '@/utils/decodeText';
import { formatByteCount } from '@/utils/formatByteCount';
import { splitIntoChunks } from '@/utils/splitIntoChunks';
import { UserFacingError } from '@/utils/UserFacingError';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

import { helpTopicSchema, type HelpTopic } from './HelpTopic';

const VALIDATION_BATCH_SIZE = 100;

const STALLED_MESSAGE = 'The download stopped responding. Check your connection and try again.';
const DAMAGED_MESSAGE = 'The downloaded file is incomplete or damaged. Try again.';

const TRANSFER_MESSAGES: Record<HttpTransferError['kind'], string> = {
  // The caller ignores the error of a download that the user cancelled, so this one was cancelled for stalling.
  cancelled: STALLED_MESSAGE,
  timeout: STALLED_MESSAGE,
  unreachable: 'The connection failed before the download finished. Check your network and try again.',
  tooLarge: `The reference is larger than ${formatByteCount(MAX_REFERENCE_BUNDLE_BYTES)}, the limit for this app.`,
};

interface BundleRequest extends Required<Pick<HttpRequest, 'url' | 'signal' | 'onProgress'>> {
  /** The ETag of the copy on this phone. */
  currentEtag?: string;
}

/** Resolves to `null` when the server's bundle still has `currentEtag`. */
export async function downloadBundle(
  fetchResource: typeof fetch,
  { url, signal, onProgress, currentEtag }: BundleRequest,
): Promise<{ bytes: Uint8Array; etag?: string } | null> {
  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  signal.addEventListener('abort', abortTransfer);
  let stallTimer = setTimeout(abortTransfer, REFERENCE_STALL_TIMEOUT_MS);
  try {
    const { status, headers, bytes } = await sendHttpRequest(fetchResource, {
      url,
      headers: currentEtag ? { 'If-None-Match': currentEtag } : undefined,
      maxResponseBytes: MAX_REFERENCE_BUNDLE_BYTES,
      timeoutMs: REFERENCE_DOWNLOAD_TIMEOUT_MS,
      signal: controller.signal,
      onProgress: (receivedByteCount, totalByteCount) => {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(abortTransfer, REFERENCE_STALL_TIMEOUT_MS);
        onProgress(receivedByteCount, totalByteCount);
      },
    });
    if (status === 304 && currentEtag) return null;
    if (status !== 200)
      throw new UserFacingError(`The download server answered with error ${status}. Try again later.`);
    return { bytes, etag: headers.get('ETag') ?? undefined };
  } catch (cause) {
    throw cause instanceof HttpTransferError ? new UserFacingError(TRANSFER_MESSAGES[cause.kind], { cause }) : cause;
  } finally {
    clearTimeout(stallTimer);
    signal.removeEventListener('abort', abortTransfer);
  }
}

/** Checks every record, so that nothing is stored from a bundle that is only partly valid. */
export async function parseBundle(bytes: Uint8Array): Promise<{ version: string; topics: HelpTopic[] }> {
  const topics: HelpTopic[] = [];
  for (const batch of splitIntoChunks(parseRecords(bytes), VALIDATION_BATCH_SIZE)) {
    await yieldToEventLoop();
    const result = helpTopicSchema.array().safeParse(batch);
    if (!result.success) throw new UserFacingError(DAMAGED_MESSAGE, { cause: result.error });
    topics.push(...result.data);
  }
  const hasDistinctIds = new Set(topics.map(({ id }) => id)).size === topics.length;
  if (topics.length === 0 || !hasDistinctIds) throw new UserFacingError(DAMAGED_MESSAGE);
  return { version: topics[0]?.bundleVersion ?? 'Unknown', topics };
}

function parseRecords(bytes: Uint8Array): unknown[] {
  let text = '';
  try {
    text = decodeText(bytes).text;
    const records: unknown = JSON.parse(text);
    return Array.isArray(records) ? records : [];
  } catch (cause) {
    const message = /^\s*</.test(text)
      ? 'The network sent a web page instead of the reference. Sign in to this Wi-Fi network, then try again.'
      : DAMAGED_MESSAGE;
    throw new UserFacingError(message, { cause });
  }
}
