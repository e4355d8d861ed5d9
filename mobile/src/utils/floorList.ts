import { floorSchema, normalizeFloors } from '@stayfob/contracts';
import { formatFloor } from './formatFloor';

type FloorListResult =
  | { floors: number[] }
  /** `fragment` is the first rejected part of the text. */
  | { error: 'syntax' | 'range' | 'ambiguous'; fragment: string };

// The words and lift-button labels of every supported language.
const RANGE_WORD = /\s(?:to|through|bis|à|au|a|al|hasta|ila)\s/gi;
const LIST_WORD = /\s(?:and|und|et|y|ve)\s/gi;
const GROUND_LABEL = /\b(?:G|GF|EG|RDC|PB|Z)\b/gi;
const BASEMENT_LABEL = /\b(?:B|UG?|SS?)(\d+)/gi;

/** "1 -5" is either a range or a list with a basement floor. */
const AMBIGUOUS_HYPHEN = /(?:^|[^-\d])([1-9]\d* +-\d+)/;
const FLOOR_OR_RANGE = /^(-?\d+)(?:–(-?\d+))?\.?$/;
const MIN_RANGE_LENGTH = 3;

/** Parses lists and ranges as typed, such as "B2-G, 1 to 12; 14". Blank text is an empty list. */
export function parseFloorList(text: string): FloorListResult {
  const normalizedText = text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[\p{Pd}\u2212]/gu, '-');
  const ambiguousFragment = AMBIGUOUS_HYPHEN.exec(normalizedText)?.[1];
  if (ambiguousFragment) return { error: 'ambiguous', fragment: ambiguousFragment };

  const fragments = normalizedText
    .replace(GROUND_LABEL, '0')
    .replace(BASEMENT_LABEL, '-$1')
    .replace(LIST_WORD, ',')
    .replace(RANGE_WORD, '..')
    .replace(/(\d)(?:-|\s+-\s)/g, '$1..')
    .replace(/\s*(?:\.{2,}|~)\s*/g, '–')
    .split(/[\s,;/&+、]+/)
    .filter(Boolean);

  const floors: number[] = [];
  for (const fragment of fragments) {
    const [, start, end = start] = FLOOR_OR_RANGE.exec(fragment) ?? [];
    if (start === undefined) return { error: 'syntax', fragment };
    const bounds = [Number(start), Number(end)];
    if (!bounds.every((bound) => floorSchema.safeParse(bound).success)) {
      return { error: 'range', fragment };
    }
    // Adding 0 converts -0 to 0.
    for (let floor = Math.min(...bounds) + 0; floor <= Math.max(...bounds); floor++) {
      floors.push(floor);
    }
  }
  return { floors: normalizeFloors(floors) };
}

/** For `z.preprocess`. Rejected text stays a string, for which the schema reports an issue. */
export function preprocessFloorList(text: string): number[] | string {
  const result = parseFloorList(text);
  return 'floors' in result ? result.floors : text;
}

/** Returns ascending `floors` as "−2…5, 7, 10–12", which `parseFloorList` accepts. */
export function formatFloorList(floors: readonly number[]): string {
  return floors
    .filter((floor) => !floors.includes(floor - 1))
    .flatMap((start) => {
      let end = start;
      while (floors.includes(end + 1)) end++;
      const bounds = normalizeFloors([start, end]).map(formatFloor);
      // A dash is hard to tell from an adjacent minus sign.
      return end - start + 1 < MIN_RANGE_LENGTH ? bounds : bounds.join(start < 0 ? '…' : '–');
    })
    .join(', ');
}
