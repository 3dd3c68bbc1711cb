import { useDebouncedValue } from './useDebouncedValue';

const SLOW_THRESHOLD_MS = 1000;

/** True once `isPending` has lasted long enough to deserve a banner. */
export function useIsSlow(isPending: boolean): boolean {
  return useDebouncedValue(isPending, SLOW_THRESHOLD_MS) && isPending;
}
