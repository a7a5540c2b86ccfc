/** Shortens in the middle, as long names mostly differ at the end. Android does that for one line only. */
export function shortName(name: string, maxLength: number = 60): string {
  const letters = [...name];
  if (letters.length <= maxLength) return name;
  const half = Math.floor((maxLength - 1) / 2);
  return [...letters.slice(0, half), '…', ...letters.slice(-half)].join('');
}
