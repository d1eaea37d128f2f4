import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { th } from './th';

export type Language = 'th' | 'en';

type Areas = typeof en;
type Translation = Areas & { errors: Record<string, string> };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}

/** Adds `errors`: the `errors` maps of all areas, merged into one lookup by error code. */
function createTranslation(areas: Areas): Translation {
  const errorEntries = Object.values(areas).flatMap(area => Object.entries<string>(area.errors));
  return { ...areas, errors: Object.fromEntries(errorEntries) };
}

export const i18n = createInstance();

// Thai defines both `_one` and `_other` keys, so a plural resolves with or without
// Intl.PluralRules, which Hermes lacks.
void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: {
    en: { translation: createTranslation(en) },
    th: { translation: createTranslation(th) },
  },
  initAsync: false,
  // React renders values as text, and a value that contains `{{…}}` or `$t(…)` stays literal.
  interpolation: { escapeValue: false, skipOnVariables: true },
});
