import { differenceInMinutes, format, isSameDay, isSameYear, subDays } from 'date-fns';

/** Formats as in `Just now`, `2 min ago`, `3 h ago`, `Yesterday`, `4 Jan` and `18 Dec 2025`. */
export function formatRecentTime(isoTime: string, now = new Date()): string {
  const minuteCount = differenceInMinutes(now, isoTime);
  if (minuteCount < 1) return 'Just now';
  if (minuteCount < 60) return `${minuteCount} min ago`;
  if (isSameDay(isoTime, now)) return `${Math.floor(minuteCount / 60)} h ago`;
  if (isSameDay(isoTime, subDays(now, 1))) return 'Yesterday';
  return format(isoTime, isSameYear(isoTime, now) ? 'd MMM' : 'd MMM yyyy');
}
