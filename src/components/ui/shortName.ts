const KEPT_START = 36;
const KEPT_END = 23;

/** Shortens in the middle, as long names mostly differ at the end. Android does that for one line only. */
export function shortName(name: string): string {
  const letters = [...name];
  if (letters.length <= KEPT_START + 1 + KEPT_END) return name;
  return [...letters.slice(0, KEPT_START), '…', ...letters.slice(-KEPT_END)].join('');
}
