import { createInstance } from 'i18next';
import { type Language } from '@congress/core/people';
import de from './json/de.json';
import en from './json/en.json';
import es from './json/es.json';
import fr from './json/fr.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

// Nothing is escaped, because every string is shown as text.
i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  resources: {
    en: { translation: en },
    fr: { translation: fr },
    de: { translation: de },
    es: { translation: es },
  },
  initAsync: false,
  interpolation: { escapeValue: false },
});

export const translatorFor = (language: Language) => i18n.getFixedT(language);

/** Each in its own language, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
  de: 'Deutsch',
  es: 'Español',
};
