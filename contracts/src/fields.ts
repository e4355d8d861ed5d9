import { z } from 'zod';
import {
  FLOOR_RANGE,
  MAX_EMAIL_LENGTH,
  MAX_ID_LIST_LENGTH,
  MAX_NAME_LENGTH,
  YEAR_RANGE,
  type ValueRange,
} from './limits';
import { describeRule } from './validationRules';

/** An ISO 8601 instant in UTC. */
export type Instant = string;
/** A calendar date in hotel time, `YYYY-MM-DD`. */
export type LocalDate = string;
/** A wall-clock time in hotel time, `HH:MM`. */
export type LocalTime = string;

export const idSchema = z.guid().toLowerCase();

export const idListSchema = z
  .array(idSchema)
  .max(MAX_ID_LIST_LENGTH)
  .overwrite((ids) => [...new Set(ids)]);

/** Single-line text. PostgreSQL cannot store U+0000 or an unpaired surrogate. */
export const lineSchema = z
  .string()
  .trim()
  .normalize('NFC')
  .refine(
    (text) => !/[\p{Cc}\p{Cs}]/u.test(text),
    describeRule('control_characters', 'must not contain control characters'),
  );

export const multilineSchema = z
  .string()
  .trim()
  .refine(
    (text) => !/(?![\t\n\r])[\p{Cc}\p{Cs}]/u.test(text),
    describeRule('control_characters', 'must not contain control characters except tab, CR and LF'),
  );

export const nameSchema = lineSchema.min(1).max(MAX_NAME_LENGTH);

/** Removes the invisible format characters (Unicode category Cf) that pasted text often contains. */
export const removeFormatCharacters = (text: string) => text.replace(/\p{Cf}/gu, '');

export const emailSchema = z
  .string()
  .normalize('NFKC')
  .overwrite(removeFormatCharacters)
  .trim()
  .toLowerCase()
  .min(1)
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email());

/** A code as typed or pasted: full-width forms, spaces, hyphens and letter case are normalized. */
export const typedCodeSchema = z
  .string()
  .normalize('NFKC')
  .overwrite((text) => text.replace(/[\s\p{Pd}\p{Cf}]/gu, ''))
  .toUpperCase();

/** -0 is stored as 0, and would then differ from the same value in a repeated request. */
const normalizeZero = (value: number) => (value === 0 ? 0 : value);

export function createRangeSchema({ min, max, step }: ValueRange) {
  // Exact comparison: zod's multipleOf accepts values within a floating-point tolerance.
  return z
    .number()
    .min(min)
    .max(max)
    .overwrite(normalizeZero)
    .refine(
      (value) => Number.isInteger(value / step),
      describeRule('step', `must be a multiple of ${step}`),
    );
}

export const floorSchema = createRangeSchema(FLOOR_RANGE);

/** Returns the distinct values of `floors` in ascending order. */
export function normalizeFloors(floors: readonly number[]): number[] {
  return [...new Set(floors)].sort((left, right) => left - right);
}

export const floorListSchema = z.array(floorSchema).transform(normalizeFloors);

function hasSupportedYear(text: string): boolean {
  const year = Number(text.slice(0, 4));
  return year >= YEAR_RANGE.min && year <= YEAR_RANGE.max;
}

const yearRule = describeRule(
  'year_range',
  `year must be from ${YEAR_RANGE.min} to ${YEAR_RANGE.max}`,
);

export const dateSchema = z.iso.date({ abort: true }).refine(hasSupportedYear, yearRule);

export const instantSchema = z
  .union([z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 })], {
    error: 'must be an ISO 8601 instant with a UTC offset, such as 2027-06-11T15:00:00Z',
  })
  .refine(hasSupportedYear, yearRule)
  .transform((text) => new Date(text));

export function isTimeOfDay(text: string): boolean {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
}

export const timeSchema = z
  .string()
  .refine(isTimeOfDay, describeRule('time', 'must be HH:MM from 00:00 to 23:59'));
