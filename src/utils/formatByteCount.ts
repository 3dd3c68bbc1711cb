const UNITS = ['B', 'KB', 'MB', 'GB', 'TB', 'PB'];

/** Uses binary units and one decimal below 10, as in `412 B`, `1.8 KB` and `20 MB`. */
export function formatByteCount(byteCount: number): string {
  let value = byteCount;
  let unitIndex = 0;
  while (Math.round(value) >= 1024 && unitIndex < UNITS.length - 1) {
    value /= 1024;
    unitIndex += 1;
  }
  return `${Number(value.toFixed(value < 10 ? 1 : 0))} ${UNITS[unitIndex]}`;
}
