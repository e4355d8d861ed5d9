/** Returns null for blank `text` and NaN for a non-integer. Any dash counts as a minus sign. */
export function parseInteger(text: string): number | null {
  const normalizedText = text
    .normalize('NFKC')
    .trim()
    .replace(/^[\p{Pd}\u2212]\s*/u, '-');
  if (normalizedText === '') return null;
  // Adding 0 converts -0 to 0.
  return /^[+-]?\d+$/.test(normalizedText) ? Number(normalizedText) + 0 : NaN;
}
