import { LOCALES, type Locale } from '@stayfob/contracts';
import { I18n } from 'i18n-js';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { tr } from './tr';
import type { Translate, Translations } from './types';

export type { Translate, TranslationKey } from './types';

export interface Translator {
  t: Translate;
  locale: Locale;
}

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Locale, string> = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
  tr: 'Türkçe',
};

export const LANGUAGE_OPTIONS = LOCALES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export const TRANSLATIONS: Record<Locale, Translations> = { en, de, fr, es, tr };

const i18n = new I18n(TRANSLATIONS);
// French uses the singular for count=0 too.
i18n.pluralization.register('fr', (_i18n, count) => [count < 2 ? 'one' : 'other']);

export function createTranslator(locale: Locale): Translator {
  return { locale, t: (key, params) => i18n.t(key, { ...params, locale }) };
}
