import { getLocales } from 'expo-localization';

export function getDeviceLanguageCodes(): (string | null)[] {
  return getLocales().map((locale) => locale.languageCode);
}
