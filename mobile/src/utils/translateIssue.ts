import {
  BOOKING_CODE_LENGTH,
  SIGN_IN_CODE_LENGTH,
  YEAR_RANGE,
  type ValidationRule,
} from '@stayfob/contracts';
import type { z } from 'zod';
import type { Translate } from '../locales';

const RULE_PARAMS = {
  signInCodeLength: SIGN_IN_CODE_LENGTH,
  bookingCodeLength: BOOKING_CODE_LENGTH,
  minYear: YEAR_RANGE.min,
  maxYear: YEAR_RANGE.max,
};

/** `issue` must come from a parse with `reportInput: true`. */
export function translateIssue(issue: z.core.$ZodIssue, t: Translate): string {
  if ((issue.input ?? '') === '') return t('validation.required');
  if (issue.input === false) return t('validation.unchecked');
  if (issue.code === 'custom' && issue.params?.rule) {
    return t(`validation.rules.${issue.params.rule as ValidationRule}`, RULE_PARAMS);
  }
  if (issue.code === 'too_small') {
    const min = Number(issue.minimum);
    if (issue.origin === 'string') return t('validation.minLength', { min });
    return t(issue.origin === 'array' ? 'validation.minItems' : 'validation.minValue', { min });
  }
  if (issue.code === 'too_big') {
    const max = Number(issue.maximum);
    if (issue.origin === 'string') return t('validation.maxLength', { max });
    return t(issue.origin === 'array' ? 'validation.maxItems' : 'validation.maxValue', { max });
  }
  if (issue.code === 'invalid_type' && issue.expected === 'number')
    return t('validation.rules.step');
  if (issue.code === 'invalid_format' && issue.format === 'email') return t('validation.email');
  if (issue.code === 'invalid_format' && issue.format === 'date') return t('validation.date');
  return t('validation.invalid');
}
