import { FEED_TIMEOUT_MS, MAX_FEED_BYTES } from '@/constants/limits';
import { formatByteCount } from '@/utils/formatByteCount';
import { UserFacingError } from '@/utils/UserFacingError';

import { HttpTransferError, sendHttpRequest, type HttpResponse } from '../http/sendHttpRequest';
import type { Feed, FeedSource } from './feedSchema';
import { parseFeed } from './parseFeed';

/** Rejects with a UserFacingError. */
export async function downloadFeed(fetchResource: typeof fetch, source: FeedSource, url: string): Promise<Feed> {
  let response: HttpResponse;
  try {
    response = await sendHttpRequest(fetchResource, {
      url,
      maxResponseBytes: MAX_FEED_BYTES,
      timeoutMs: FEED_TIMEOUT_MS,
    });
  } catch (cause) {
    throw new UserFacingError(describeTransferFailure(cause), { cause });
  }
  if (response.status !== 200) {
    throw new UserFacingError(`The site reported an error (${response.status}). Try again later.`);
  }
  return { ...parseFeed(source, response.bytes), fetchedAt: new Date().toISOString() };
}

function describeTransferFailure(error: unknown): string {
  const kind = error instanceof HttpTransferError ? error.kind : 'unreachable';
  if (kind === 'tooLarge') return `The feed is larger than ${formatByteCount(MAX_FEED_BYTES)}, so it was not read.`;
  return kind === 'timeout'
    ? 'The site did not respond. Try again.'
    : 'Could not reach the site. Check your connection.';
}
