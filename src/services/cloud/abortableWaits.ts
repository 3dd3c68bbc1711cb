import { CloudError } from './CloudError';

/** Stops waiting when `signal` aborts. The work behind `promise` continues. */
export function waitUnlessAborted<Value>(promise: Promise<Value>, signal: AbortSignal | undefined): Promise<Value> {
  return new Promise((resolve, reject) => {
    const rejectAsCancelled = (): void => reject(new CloudError('cancelled'));
    if (signal?.aborted) rejectAsCancelled();
    signal?.addEventListener('abort', rejectAsCancelled);
    void promise.then(resolve, reject).finally(() => signal?.removeEventListener('abort', rejectAsCancelled));
  });
}

export async function waitForDelay(delayMs: number, signal: AbortSignal | undefined): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    await waitUnlessAborted(new Promise<void>((resolve) => (timer = setTimeout(resolve, delayMs))), signal);
  } finally {
    clearTimeout(timer);
  }
}
