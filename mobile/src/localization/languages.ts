export const LANGUAGES = ['en', 'hi'] as const;

export type Language = (typeof LANGUAGES)[number];

export const FALLBACK_LANGUAGE: Language = 'en';

/** Each name is in its own language, so that a reader finds it whichever language is active. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', hi: 'हिन्दी' };

function isLanguage(languageCode: string | null): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}

/** Return the first of `languageCodes` that the app has. */
export function findSupportedLanguage(languageCodes: (string | null)[]): Language {
  return languageCodes.find(isLanguage) ?? FALLBACK_LANGUAGE;
}
