import { createInstance, type i18n } from 'i18next';
import { DEFAULT_LANGUAGE_TAG } from './languages';
import en from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(languageTag: string): i18n {
  const instance = createInstance();
  void instance.init({
    lng: languageTag,
    fallbackLng: DEFAULT_LANGUAGE_TAG,
    resources: { en: { translation: en } },
    initAsync: false,
    // Text is rendered by React, never as markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}
