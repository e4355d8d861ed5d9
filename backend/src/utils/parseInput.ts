import type { z } from 'zod';
import { createValidationError } from './ApiError';

const MAX_ISSUE_COUNT = 20;

/** Returns the parsed `input`, or throws `invalid_request`. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw createValidationError(
    ...result.error.issues
      .slice(0, MAX_ISSUE_COUNT)
      .map(({ path, message }) => ({ path: path.join('.'), message })),
  );
}
