import { DEFAULT_LOCALE, findLocale, type Locale } from '@stayfob/contracts';
import { useLocales } from 'expo-localization';
import { createContext, useMemo, type PropsWithChildren } from 'react';
import { createTranslator, type Translator } from '../locales';
import { useRequiredContext } from './useRequiredContext';

const LanguageContext = createContext<Translator | null>(null);

interface LanguageProviderProps extends PropsWithChildren {
  /** The signed-in user's locale, which takes precedence over the device's languages. */
  userLocale?: Locale;
}

export function LanguageProvider({ userLocale, children }: LanguageProviderProps) {
  const deviceLocale = useLocales()
    .map(({ languageTag }) => findLocale(languageTag))
    .find(Boolean);
  const locale = userLocale ?? deviceLocale ?? DEFAULT_LOCALE;
  const translator = useMemo(() => createTranslator(locale), [locale]);
  return <LanguageContext value={translator}>{children}</LanguageContext>;
}

export function useTranslation(): Translator {
  return useRequiredContext(LanguageContext, 'LanguageProvider');
}
