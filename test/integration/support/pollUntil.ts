import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;

export async function pollUntil(isSatisfied: () => boolean, timeoutMs = 30_000): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!isSatisfied()) {
    if (Date.now() > deadline) throw new Error(`${isSatisfied.toString()} is still false after timeoutMs ${timeoutMs}`);
    await sleep(POLL_INTERVAL_MS);
  }
}
