import base_en from './fragments/base/en.json';
import base_fr from './fragments/base/fr.json';
import base_de from './fragments/base/de.json';
import base_es from './fragments/base/es.json';
import offline_en from './fragments/offline/en.json';
import offline_fr from './fragments/offline/fr.json';
import offline_de from './fragments/offline/de.json';
import offline_es from './fragments/offline/es.json';
import alerts_en from './fragments/alerts/en.json';
import alerts_fr from './fragments/alerts/fr.json';
import alerts_de from './fragments/alerts/de.json';
import alerts_es from './fragments/alerts/es.json';
import planning_en from './fragments/planning/en.json';
import planning_fr from './fragments/planning/fr.json';
import planning_de from './fragments/planning/de.json';
import planning_es from './fragments/planning/es.json';
import console_en from './fragments/console/en.json';
import console_fr from './fragments/console/fr.json';
import console_de from './fragments/console/de.json';
import console_es from './fragments/console/es.json';
import social_en from './fragments/social/en.json';
import social_fr from './fragments/social/fr.json';
import social_de from './fragments/social/de.json';
import social_es from './fragments/social/es.json';
import venue_en from './fragments/venue/en.json';
import venue_fr from './fragments/venue/fr.json';
import venue_de from './fragments/venue/de.json';
import venue_es from './fragments/venue/es.json';

export type Translations = typeof base_en &
  typeof offline_en &
  typeof alerts_en &
  typeof planning_en &
  typeof console_en &
  typeof social_en &
  typeof venue_en;
export const fragments = {
  en: [
    base_en,
    offline_en,
    alerts_en,
    planning_en,
    console_en,
    social_en,
    venue_en,
  ],
  fr: [
    base_fr,
    offline_fr,
    alerts_fr,
    planning_fr,
    console_fr,
    social_fr,
    venue_fr,
  ],
  de: [
    base_de,
    offline_de,
    alerts_de,
    planning_de,
    console_de,
    social_de,
    venue_de,
  ],
  es: [
    base_es,
    offline_es,
    alerts_es,
    planning_es,
    console_es,
    social_es,
    venue_es,
  ],
};
