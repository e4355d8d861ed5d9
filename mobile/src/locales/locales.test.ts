import { LOCALES } from '@stayfob/contracts';
import { createTranslator, TRANSLATIONS } from '.';

/** Replaces each text by its placeholders, without `count`, which a singular form may omit. */
function extractPlaceholders(node: any): unknown {
  if (typeof node === 'string') return new Set(node.match(/%\{(?!count\})\w+\}/g));
  return Object.fromEntries(
    Object.entries(node).map(([key, child]) => [key, extractPlaceholders(child)]),
  );
}

it.each(LOCALES.filter((locale) => locale !== 'en'))(
  'has the placeholders of English in %s',
  (locale) => {
    expect(extractPlaceholders(TRANSLATIONS[locale])).toEqual(extractPlaceholders(TRANSLATIONS.en));
  },
);

it('selects the plural form of count=0 by language', () => {
  expect(createTranslator('en').t('common.minutes', { count: 0 })).toBe('0 minutes');
  expect(createTranslator('fr').t('common.minutes', { count: 0 })).toBe('0 minute');
});
