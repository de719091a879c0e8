const UNITS = ['B', 'KB', 'MB', 'GB', 'TB'];

/** Formats a size in decimal units, such as "4.9 GB". */
export function formatBytes(byteCount: number): string {
  let value = byteCount;
  let unitIndex = 0;
  while (value >= 999.5 && unitIndex < UNITS.length - 1) {
    value /= 1000;
    unitIndex += 1;
  }
  return `${Number(value.toFixed(value < 100 && unitIndex > 1 ? 1 : 0))} ${UNITS[unitIndex]}`;
}
