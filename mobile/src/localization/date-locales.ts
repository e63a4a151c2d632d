import type { Locale } from 'date-fns';
// `date-fns/locale` would bundle every locale.
import { enUS } from 'date-fns/locale/en-US';
import { hi } from 'date-fns/locale/hi';

import type { Language } from './languages';

export const DATE_LOCALES: Record<Language, Locale> = {
  en: enUS,
  // Phones in Hindi show "am" and "pm". The date-fns words for them are formal and much longer.
  hi: { ...hi, localize: { ...hi.localize, dayPeriod: enUS.localize.dayPeriod } },
};
