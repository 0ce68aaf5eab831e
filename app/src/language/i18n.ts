import { createInstance } from 'i18next';
import { LANGUAGES, type Language } from '@congress/core/people';
import { fragments, type Translations } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translations };
  }
}

export const i18n = createInstance();

// Nothing is escaped, because every string is shown as text.
i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  resources: {},
  initAsync: false,
  interpolation: { escapeValue: false },
});
LANGUAGES.forEach(language =>
  fragments[language].forEach(fragment =>
    i18n.addResourceBundle(language, 'translation', fragment, true),
  ),
);

export const translatorFor = (language: Language) => i18n.getFixedT(language);

/** Each in its own language, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
  de: 'Deutsch',
  es: 'Español',
};
