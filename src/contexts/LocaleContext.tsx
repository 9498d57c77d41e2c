import { useLocales } from 'expo-localization';
import { createContext, type PropsWithChildren, type ReactNode, useMemo } from 'react';

import { createTranslator, isLanguage, type Language, type Translate } from '@/translations/createTranslator';

import { useStoreValue } from './StoreContext';
import { useRequiredContext } from './useRequiredContext';

type Locale = {
  t: Translate;
  language: Language;
  /** BCP 47 tag for `Intl`, with the device's region if the device lists the language: "en-GB". */
  languageTag: string;
};

const LocaleContext = createContext<Locale | null>(null);

export function LocaleProvider({ children }: PropsWithChildren): ReactNode {
  const preferredLanguage = useStoreValue((data) => data.settings.language);
  const deviceLocales = useLocales();
  const deviceLanguage = deviceLocales.map(({ languageCode }) => languageCode).find(isLanguage) ?? 'en';
  const language = preferredLanguage === 'system' ? deviceLanguage : preferredLanguage;
  const languageTag = deviceLocales.find(({ languageCode }) => languageCode === language)?.languageTag ?? language;
  const locale = useMemo(() => ({ t: createTranslator(language), language, languageTag }), [language, languageTag]);

  return <LocaleContext value={locale}>{children}</LocaleContext>;
}

export function useLocale(): Locale {
  return useRequiredContext(LocaleContext, 'LocaleContext');
}
