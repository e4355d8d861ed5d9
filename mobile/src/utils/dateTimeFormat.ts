import type { Locale } from '@stayfob/contracts';

export const LANGUAGE_TAGS: Record<Locale, string> = {
  en: 'en-GB',
  de: 'de-DE',
  fr: 'fr-FR',
  es: 'es-ES',
  tr: 'tr-TR',
};

const formatCache = new Map<string, Intl.DateTimeFormat>();

/** Memoized, because list rows format dates and the constructor is slow. */
export function getDateTimeFormat(
  locale: Locale,
  timeZone: string,
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  const cacheKey = JSON.stringify([locale, timeZone, options]);
  const format =
    formatCache.get(cacheKey) ??
    new Intl.DateTimeFormat(LANGUAGE_TAGS[locale], { ...options, timeZone });
  formatCache.set(cacheKey, format);
  return format;
}
