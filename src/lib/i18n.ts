import { createInstance } from 'i18next';

import fr from '@/translations/fr.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof fr };
  }
}

const i18n = createInstance();

void i18n.init({
  lng: 'fr',
  resources: { fr: { translation: fr } },
  initAsync: false,
  // Text is drawn by React Native and never parsed as HTML.
  interpolation: { escapeValue: false },
});

/** Hermes has no plural rules: pick the key for a number yourself, and never pass `count`. */
export const t = i18n.t;
