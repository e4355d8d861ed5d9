import type { ValidationIssue } from '@stayfob/contracts';
import type { z } from 'zod';
import { createValidationError } from './ApiError';

const MAX_ISSUE_COUNT = 20;

/** A key that is not a field name can be an e-mail address, a token or a gateway key. */
const redactKey = (key: PropertyKey) =>
  /^[\w-]{1,40}$/.test(String(key)) ? String(key) : '(redacted)';

function convertIssue(issue: z.core.$ZodIssue): ValidationIssue {
  return {
    path: issue.path.map(redactKey).join('.'),
    message:
      issue.code === 'unrecognized_keys'
        ? `unknown fields: ${issue.keys.slice(0, MAX_ISSUE_COUNT).map(redactKey).join(', ')}`
        : issue.message,
  };
}

/** Returns the parsed `input`, or throws `invalid_request`. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw createValidationError(...result.error.issues.slice(0, MAX_ISSUE_COUNT).map(convertIssue));
}
