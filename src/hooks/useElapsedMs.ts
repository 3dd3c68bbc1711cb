import { useEffect, useState } from 'react';

const TICK_MS = 1000;

/** The time since `startedAt`, rounded down to whole seconds. The component renders again each second. */
export function useElapsedMs(startedAt: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return Math.max(Math.floor((now - startedAt) / TICK_MS) * TICK_MS, 0);
}
