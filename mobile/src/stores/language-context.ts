import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/lib/use-required-context';

import type { LanguageState, LanguageStore } from './language-store';

export const LanguageStoreContext = createContext<LanguageStore | null>(null);
LanguageStoreContext.displayName = 'LanguageStoreContext';

export function useLanguage<Selected>(selector: (state: LanguageState) => Selected): Selected {
  return useStore(useRequiredContext(LanguageStoreContext), selector);
}
