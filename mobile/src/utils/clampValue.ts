import type { ValueRange } from '@stayfob/contracts';

export function clampValue(value: number, { min, max }: ValueRange): number {
  return Math.min(max, Math.max(min, value));
}
