import type { ColorName } from '@/constants/theme';

const WARNING_PERCENT = 80;
const CRITICAL_PERCENT = 90;

export function getUsageColor(usedPercent: number): ColorName {
  if (usedPercent >= CRITICAL_PERCENT) return 'error';
  return usedPercent >= WARNING_PERCENT ? 'warning' : 'success';
}
