import {
  BOOKING_CODE_CHARACTERS,
  BOOKING_CODE_LENGTH,
  SIGN_IN_CODE_LENGTH,
} from '@stayfob/contracts';

/** Matches a code of `length` characters, whole or in two halves. */
function createCodePattern(characters: string, length: number): string {
  const half = `[${characters}]{${length / 2}}`;
  return `\\b${half}[ -]?${half}\\b`;
}

const BOOKING_CODE_PATTERN = createCodePattern(BOOKING_CODE_CHARACTERS, BOOKING_CODE_LENGTH);

const SENSITIVE_PATTERNS = [
  // A URL's query.
  /\?[^\s=]+=\S*/g,
  // An e-mail address, also percent-encoded.
  /[^\s"=<(]{1,64}(@|%40)[^\s",>)]+/g,
  // A JWT.
  /eyJ[\w.-]+/g,
  /(bearer |(token|booking_code|"code")"?\s*[:=]\s*)("[^"]*"|\S+)/gi,
  new RegExp(BOOKING_CODE_PATTERN, 'g'),
  // In lower case, only a digit distinguishes a booking code from a word such as "expected".
  new RegExp(`(?=[a-z-]{0,${BOOKING_CODE_LENGTH}}\\d)${BOOKING_CODE_PATTERN}`, 'gi'),
  new RegExp(createCodePattern('0-9', SIGN_IN_CODE_LENGTH), 'g'),
];

/** Replaces the e-mail addresses, tokens, booking codes and sign-in codes in an error message. */
export function redactText(text: string): string {
  return SENSITIVE_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, '[redacted]'),
    text,
  );
}
