export const LANGUAGES = ['en', 'fr', 'de', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

export const ROLES = ['attendee', 'speaker', 'exhibitor', 'organizer'] as const;
export type Role = (typeof ROLES)[number];

/** Our language for a locale such as `de-AT`; English when we don't have it. */
export const languageOf = (locale: string): Language =>
  LANGUAGES.find(language => language === locale.slice(0, 2).toLowerCase()) ??
  'en';
