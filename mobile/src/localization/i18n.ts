import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

// Hermes has no Intl.PluralRules. i18next then uses `_one` for 1 and `_other` for the rest, which
// is the English rule. A language with another rule needs a polyfill.
void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en },
  defaultNS: 'common',
  initAsync: false,
  // React Native's Text renders no markup, so escaping would show "&amp;" for "&".
  interpolation: { escapeValue: false },
});
