import { concatBytes } from '@noble/hashes/utils.js';

export interface HttpRequest {
  url: string;
  method?: 'GET' | 'POST' | 'PUT';
  headers?: Record<string, string>;
  body?: string | Uint8Array;
  maxResponseBytes: number;
  /** Covers the whole exchange, including the response body. */
  timeoutMs: number;
  signal?: AbortSignal;
  /** Called after each chunk of the response body. */
  onProgress?: (receivedByteCount: number, totalByteCount: number | undefined) => void;
}

export interface HttpResponse {
  status: number;
  headers: Headers;
  bytes: Uint8Array;
}

export class HttpTransferError extends Error {
  constructor(
    readonly kind: 'cancelled' | 'timeout' | 'unreachable' | 'tooLarge',
    options?: ErrorOptions,
  ) {
    super(`HTTP transfer failed with kind ${kind}`, options);
  }
}

/** Resolves for any HTTP status. Rejects with HttpTransferError when no complete response arrives. */
export async function sendHttpRequest(fetchResource: typeof fetch, request: HttpRequest): Promise<HttpResponse> {
  const { url, method, headers, body, signal } = request;
  if (signal?.aborted) throw new HttpTransferError('cancelled');

  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  const timer = setTimeout(abortTransfer, request.timeoutMs);
  signal?.addEventListener('abort', abortTransfer);
  try {
    const response = await fetchResource(url, {
      method,
      headers,
      body: body as BodyInit | undefined,
      credentials: 'omit',
      signal: controller.signal,
    });
    const bytes = await readResponseBody(response, request);
    return { status: response.status, headers: response.headers, bytes };
  } catch (cause) {
    if (cause instanceof HttpTransferError) {
      abortTransfer();
      throw cause;
    }
    if (signal?.aborted) throw new HttpTransferError('cancelled');
    throw new HttpTransferError(controller.signal.aborted ? 'timeout' : 'unreachable', { cause });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortTransfer);
  }
}

async function readResponseBody(
  response: Response,
  { maxResponseBytes, onProgress }: HttpRequest,
): Promise<Uint8Array> {
  const contentLength = Number(response.headers.get('Content-Length'));
  // Content-Length counts compressed bytes, and the stream yields decompressed ones.
  const totalByteCount = contentLength > 0 && !response.headers.has('Content-Encoding') ? contentLength : undefined;
  if (contentLength > maxResponseBytes) throw new HttpTransferError('tooLarge');
  if (!response.body) return new Uint8Array();

  const reader = response.body.getReader();
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for (let result = await reader.read(); !result.done; result = await reader.read()) {
    byteCount += result.value.length;
    if (byteCount > maxResponseBytes) throw new HttpTransferError('tooLarge');
    chunks.push(result.value);
    onProgress?.(byteCount, totalByteCount);
  }
  return concatBytes(...chunks);
}
