// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { setDefaultOptions } from 'date-fns/setDefaultOptions';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { DATE_LOCALES } from './date-locales';
import { FALLBACK_LANGUAGE, type Language } from './languages';
import { en } from './locales/en';
import { hi } from './locales/hi';
import { bindUnits } from './no-break-units';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: FALLBACK_LANGUAGE,
  fallbackLng: FALLBACK_LANGUAGE,
  resources: { en: bindUnits(en), hi: bindUnits(hi) },
  defaultNS: 'common',
  initAsync: false,
  // React Native's Text renders no markup, so escaping would show "&amp;" for "&".
  interpolation: { escapeValue: false },
});

/** Switch i18next and date-fns. This is synchronous, because every catalogue is bundled. */
export function applyLanguage(language: Language): void {
  setDefaultOptions({ locale: DATE_LOCALES[language] });
  void i18n.changeLanguage(language);
}
