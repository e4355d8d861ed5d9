/** Uses the minus sign U+2212, which screen readers pronounce, for a basement floor. */
export function formatFloor(floor: number): string {
  return String(floor).replace('-', '−');
}
