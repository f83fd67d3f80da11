import { createInstance, type i18n } from 'i18next';
import { DEFAULT_LANGUAGE_TAG } from './languages';
import en from './locales/en.json';
import es from './locales/es.json';
import ptBR from './locales/pt-BR.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/**
 * Hermes has no `Intl.PluralRules`, so on the phone i18next selects `_one` for 1
 * and `_other` for every other count. Where that API exists, Portuguese 0 is
 * `_one`, so pt-BR also has a `_zero` form, which takes precedence in both cases.
 */
const RESOURCES = {
  en: { translation: en },
  es: { translation: es },
  'pt-BR': { translation: ptBR },
};

export function createI18n(languageTag: string): i18n {
  const instance = createInstance();
  void instance.init({
    lng: languageTag,
    fallbackLng: DEFAULT_LANGUAGE_TAG,
    resources: RESOURCES,
    initAsync: false,
    // Text is rendered by React, never as markup.
    interpolation: { escapeValue: false },
  });
  // `{{date, lowercase}}`: Spanish and Portuguese capitalize a date only at the start of a line.
  instance.services.formatter?.add('lowercase', (value: string) =>
    value.toLowerCase(),
  );
  return instance;
}
