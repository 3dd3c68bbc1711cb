import type { ZodType } from 'zod';

import { CLOUD_TIMEOUT_MS, MAX_CLOUD_ATTEMPTS, MAX_CLOUD_REPLY_BYTES, MAX_RETRY_DELAY_MS } from '@/constants/limits';
import { decodeText } from '@/utils/decodeText';

import { HttpTransferError, sendHttpRequest, type HttpRequest, type HttpResponse } from '../http/sendHttpRequest';
import { waitForDelay } from './abortableWaits';
import { CloudError } from './CloudError';
import type { CloudCallOptions } from './CloudStore';

const TRANSIENT_STATUSES = new Set([429, 500, 502, 503, 504, 509]);
const INITIAL_BACKOFF_MS = 1000;

export interface CloudRequest extends Pick<HttpRequest, 'url' | 'method' | 'headers' | 'body'> {
  maxResponseBytes?: number;
  /** Identifies a response to retry whose status alone does not say so. */
  isTransient?: (response: HttpResponse) => boolean;
}

export type SendCloudRequest = (request: CloudRequest, options?: CloudCallOptions) => Promise<HttpResponse>;

/** Retries while the provider is busy. Repeating an upload is safe, because every upload is conditional. */
export function createRequestSender(fetchResource: typeof fetch): SendCloudRequest {
  return async (request, options = {}) => {
    for (let attemptNumber = 1; ; attemptNumber += 1) {
      const response = await sendOnce(fetchResource, request, options.signal);
      if (!TRANSIENT_STATUSES.has(response.status) && !request.isTransient?.(response)) return response;

      const delayMs = getRetryDelayMs(response, attemptNumber);
      if (attemptNumber === MAX_CLOUD_ATTEMPTS || delayMs > MAX_RETRY_DELAY_MS) throw new CloudError('busy');
      options.onRetryScheduled?.(delayMs);
      await waitForDelay(delayMs, options.signal);
    }
  };
}

export function isSuccessful(response: HttpResponse): boolean {
  return response.status >= 200 && response.status < 300;
}

/** Returns `null` when the body is not JSON that passes `schema`. */
export function tryParseBody<Value>(response: HttpResponse, schema: ZodType<Value>): Value | null {
  try {
    return schema.parse(JSON.parse(decodeText(response.bytes).text));
  } catch {
    return null;
  }
}

export function parseBody<Value>(response: HttpResponse, schema: ZodType<Value>): Value {
  const value = tryParseBody(response, schema);
  if (value === null) throw new CloudError('unexpectedReply');
  return value;
}

async function sendOnce(
  fetchResource: typeof fetch,
  request: CloudRequest,
  signal: AbortSignal | undefined,
): Promise<HttpResponse> {
  const maxResponseBytes = request.maxResponseBytes ?? MAX_CLOUD_REPLY_BYTES;
  try {
    return await sendHttpRequest(fetchResource, { ...request, maxResponseBytes, timeoutMs: CLOUD_TIMEOUT_MS, signal });
  } catch (cause) {
    if (!(cause instanceof HttpTransferError)) throw cause;
    const isOversizedMetadata = cause.kind === 'tooLarge' && request.maxResponseBytes === undefined;
    throw new CloudError(isOversizedMetadata ? 'unexpectedReply' : cause.kind, { cause });
  }
}

/** Both providers give `Retry-After` in seconds. */
function getRetryDelayMs(response: HttpResponse, attemptNumber: number): number {
  const retryAfter = response.headers.get('Retry-After') ?? '';
  return /^\d+$/.test(retryAfter) ? Number(retryAfter) * 1000 : INITIAL_BACKOFF_MS * 2 ** (attemptNumber - 1);
}
