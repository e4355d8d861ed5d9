import { nameSchema } from './fields';
import { describeRule } from './validationRules';

/** Returns the comparison key of a surname: without case, spaces, punctuation or Latin accents. */
export function normalizeSurname(surname: string): string {
  return (
    surname
      .normalize('NFKD')
      // Lower case first, so that U+1E9E becomes ß and then SS.
      .toLowerCase()
      .toUpperCase()
      .replace(/[\u0300-\u036f]|\p{Variation_Selector}/gu, '')
      // U+02B9 to U+02BF are apostrophes that Unicode classifies as letters.
      .replace(/[^\p{L}\p{M}\p{N}]|[\u02b9-\u02bf]/gu, '')
      .replace(/Ø/g, 'O')
      .replace(/Ł/g, 'L')
      .replace(/Đ/g, 'D')
  );
}

export const surnameSchema = nameSchema.refine(
  (surname) => normalizeSurname(surname) !== '',
  describeRule('surname', 'must contain a letter or a digit'),
);
