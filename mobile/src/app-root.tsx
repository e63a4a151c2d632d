import { focusManager, onlineManager } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { subscribeToResume } from '@/lib/app-resume';
import { routeContext } from '@/navigation/route-context';
import type { Services } from '@/services/services';
import { ServicesContext } from '@/services/services-context';
import { LanguageStoreContext } from '@/stores/language-context';
import { createLanguageStore } from '@/stores/language-store';
import { PushProvider } from '@/stores/push-context';
import { SessionStoreContext } from '@/stores/session-context';
import { createSessionStore } from '@/stores/session/session-store';
import { fontAssets } from '@/theme';

void SplashScreen.preventAutoHideAsync();

interface AppRootProps {
  services: Services;
  /** The first route. The default is the link that opened the app. */
  initialUrl?: string;
}

export function AppRoot({ services, initialUrl }: AppRootProps): ReactElement | null {
  const [sessionStore] = useState(() => createSessionStore(services));
  const isSessionRestored = useStore(sessionStore, (state) => state.isRestored);
  const [languageStore] = useState(() => createLanguageStore(services));
  const isLanguageRestored = useStore(languageStore, (state) => state.isRestored);
  // After a font error the system font is better than a splash screen that never ends.
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = isSessionRestored && isLanguageRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void sessionStore.getState().restoreSession();
  }, [sessionStore]);

  useEffect(() => {
    const { restorePreference, refreshDeviceLanguage } = languageStore.getState();
    void restorePreference();
    return subscribeToResume(refreshDeviceLanguage);
  }, [languageStore]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  useEffect(() => {
    onlineManager.setEventListener(services.network.subscribe);
    const subscription = AppState.addEventListener('change', (appState) =>
      focusManager.setFocused(appState === 'active'),
    );
    return () => subscription.remove();
  }, [services]);

  // The route guards need the session at their first render, or they drop a deep link.
  if (!isReady) return null;

  return (
    <ServicesContext value={services}>
      <SessionStoreContext value={sessionStore}>
        <LanguageStoreContext value={languageStore}>
          <GestureHandlerRootView>
            <KeyboardProvider>
              <StatusBar style="dark" />
              <PushProvider>
                <ExpoRoot context={routeContext} location={initialUrl} />
              </PushProvider>
            </KeyboardProvider>
          </GestureHandlerRootView>
        </LanguageStoreContext>
      </SessionStoreContext>
    </ServicesContext>
  );
}
