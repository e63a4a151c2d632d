import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';

import { applyLanguage, findSupportedLanguage, type Language } from '@/localization';
import type { Services } from '@/services/services';

const PREFERENCE_KEY = 'language';

export type LanguagePreference = Language | 'device';

export interface LanguageState {
  isRestored: boolean;
  preference: LanguagePreference;
  /** The language in use. */
  language: Language;
  deviceLanguage: Language;
  restorePreference(): Promise<void>;
  /** Store `preference`, then apply it. It belongs to the phone, and outlasts a sign-out. */
  setPreference(preference: LanguagePreference): Promise<void>;
  /** Android keeps the app running when the system's language changes. */
  refreshDeviceLanguage(): void;
}

export type LanguageStore = StoreApi<LanguageState>;

export function createLanguageStore({
  storage,
  getLanguageCodes,
}: Pick<Services, 'storage' | 'getLanguageCodes'>): LanguageStore {
  return createStore<LanguageState>((set, get) => {
    function applyPreference(preference: LanguagePreference): void {
      const deviceLanguage = findSupportedLanguage(getLanguageCodes());
      const language = preference === 'device' ? deviceLanguage : preference;
      // Before `set`, because the screens that it remounts format their text as they render.
      applyLanguage(language);
      set({ preference, language, deviceLanguage });
    }

    const deviceLanguage = findSupportedLanguage(getLanguageCodes());
    return {
      isRestored: false,
      preference: 'device',
      language: deviceLanguage,
      deviceLanguage,

      async restorePreference() {
        // An unreadable preference must not keep the splash screen up.
        const storedCode = await storage.getItem(PREFERENCE_KEY).catch(() => null);
        applyPreference(storedCode === null ? 'device' : findSupportedLanguage([storedCode]));
        set({ isRestored: true });
      },

      async setPreference(preference) {
        await (preference === 'device'
          ? storage.removeItem(PREFERENCE_KEY)
          : storage.setItem(PREFERENCE_KEY, preference));
        applyPreference(preference);
      },

      refreshDeviceLanguage() {
        const hasChanged = findSupportedLanguage(getLanguageCodes()) !== get().deviceLanguage;
        if (hasChanged) applyPreference(get().preference);
      },
    };
  });
}
