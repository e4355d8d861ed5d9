import { toNestErrors } from '@hookform/resolvers';
import { useState } from 'react';
import { useForm, type DefaultValues, type FieldError, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { useTranslation } from '../context/LanguageContext';
import { translateIssue } from '../utils/translateIssue';

/**
 * `useForm` with translated messages. `zodResolver` cannot supply them: its error map ranks below
 * the English messages that the schemas declare for the API.
 */
export function useZodForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: DefaultValues<NoInfer<Values>>,
) {
  const { t } = useTranslation();
  const [initialOutput] = useState(() => schema.safeParse(defaultValues).data);
  const form = useForm<Values, unknown, Output>({
    defaultValues,
    resolver: (values, _context, options) => {
      const result = schema.safeParse(values, { reportInput: true });
      if (result.success) return { values: result.data, errors: {} };
      const errorsByPath: Record<string, FieldError> = {};
      for (const issue of result.error.issues) {
        errorsByPath[issue.path.join('.') || 'form'] ??= {
          type: issue.code,
          message: translateIssue(issue, t),
        };
      }
      return { values: {}, errors: toNestErrors(errorsByPath, options) };
    },
  });

  return {
    ...form,
    /** The parsed `defaultValues` of the first render, or undefined if they are invalid. */
    initialOutput,
  };
}
