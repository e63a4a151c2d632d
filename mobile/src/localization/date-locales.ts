import type { Locale } from 'date-fns';
// Metro does not tree-shake, so `date-fns/locale` would bundle every locale.
import { enUS } from 'date-fns/locale/en-US';
import { hi } from 'date-fns/locale/hi';

import type { Language } from './languages';

export const DATE_LOCALES: Record<Language, Locale> = {
  en: enUS,
  hi: {
    ...hi,
    localize: {
      ...hi.localize,
      // The abbreviations (जन, अग) are hard to recognise, and the full names are short.
      month: (month) => hi.localize.month(month, { width: 'wide' }),
      // Phones in Hindi show "am" and "pm". The date-fns words for them are formal.
      dayPeriod: enUS.localize.dayPeriod,
    },
  },
};
