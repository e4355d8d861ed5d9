import { z } from 'zod';
import { emailSchema, nameSchema, typedCodeSchema, type Instant } from './fields';
import { MAX_NAME_LENGTH, SIGN_IN_CODE_LENGTH } from './limits';
import { describeRule } from './validationRules';

export const ROLES = ['guest', 'staff'] as const;
export type Role = (typeof ROLES)[number];

export const LOCALES = ['en', 'de', 'fr', 'es', 'tr'] as const;
export type Locale = (typeof LOCALES)[number];
export const DEFAULT_LOCALE: Locale = 'en';

/** Returns the supported locale of a language tag such as `de-AT`. */
export function findLocale(languageTag: string): Locale | undefined {
  const [language] = languageTag.toLowerCase().split(/[-_]/);
  return LOCALES.find((locale) => locale === language);
}

export const localeSchema = z.enum(LOCALES);

export interface User {
  id: string;
  email: string;
  /** Empty until the user sets it. */
  display_name: string;
  role: Role;
  hotel_id: string | null;
  locale: Locale;
  created_at: Instant;
}

export const signInCodeRequestSchema = z.strictObject({
  email: emailSchema,
  /** Any language tag; an unsupported language is ignored. */
  locale: z.string().max(MAX_NAME_LENGTH).transform(findLocale).optional(),
});
export type SignInCodeRequest = z.output<typeof signInCodeRequestSchema>;

export const signInCodeSchema = typedCodeSchema.refine(
  (code) => code.length === SIGN_IN_CODE_LENGTH && /^\d+$/.test(code),
  describeRule('sign_in_code', `must have ${SIGN_IN_CODE_LENGTH} digits`),
);

export const sessionRequestSchema = z.strictObject({ email: emailSchema, code: signInCodeSchema });
export type SessionRequest = z.output<typeof sessionRequestSchema>;

export interface SessionResponse {
  token: string;
  user: User;
}

export const profileUpdateSchema = z
  .strictObject({ display_name: nameSchema, locale: localeSchema })
  .partial();
export type ProfileUpdate = z.output<typeof profileUpdateSchema>;
