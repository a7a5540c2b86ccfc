// Made once: Hermes builds a formatter in native code for each toLocaleString.
const GROUPED = new Intl.NumberFormat('en-US');

/** "1 row", "12,000 rows". */
export function countText(count: number, thing: string): string {
  return `${GROUPED.format(count)} ${thing}${count === 1 ? '' : 's'}`;
}

export function sizeText(bytes: number): string {
  if (bytes < 1000) return `${bytes} B`;
  return bytes < 999_500 ? `${Math.round(bytes / 1000)} kB` : `${(bytes / 1e6).toFixed(1)} MB`;
}
