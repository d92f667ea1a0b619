import './theme/global.css';
import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { MAX_CACHE_AGE_MS, shouldPersistQuery } from './api/queryClient';
import { ToastHost } from './components/Toast';
import { resolveLanguage } from './i18n/i18n';
import { CrashBoundary } from './pages/crash/CrashBoundary';
import { Navigation } from './routes/Navigation';
import { startConnectionMonitor } from './services/connectionMonitor';
import { ServicesContext, useServices, type Services } from './services/services';
import { useStoreValue } from './services/store';
import { ThemeProvider, useTheme } from './theme/ThemeProvider';

function useLanguagePreference({ preferences, i18n }: Services): void {
  const [systemLocale] = useLocales();
  const language = resolveLanguage(useStoreValue(preferences.language), systemLocale);
  useEffect(() => void i18n.changeLanguage(language), [i18n, language]);
}

function AppContent() {
  const { appearance } = useServices().device;
  const { scheme } = useTheme();
  const isRestoringCache = useIsRestoring();

  useEffect(() => {
    if (!isRestoringCache) appearance.hideSplashScreen();
  }, [appearance, isRestoringCache]);

  if (isRestoringCache) return null;
  return (
    <>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <CrashBoundary>
        <Navigation />
      </CrashBoundary>
      <ToastHost />
    </>
  );
}

export function App({ services }: { services: Services }) {
  const { device, http, i18n, persister, preferences, queryClient } = services;
  const themePreference = useStoreValue(preferences.theme);
  useLanguagePreference(services);
  useEffect(() => device.appearance.setColorScheme(themePreference), [device, themePreference]);
  useEffect(() => startConnectionMonitor(device.network, http), [device, http]);

  return (
    <ServicesContext value={services}>
      <PersistQueryClientProvider
        client={queryClient}
        persistOptions={{
          persister,
          maxAge: MAX_CACHE_AGE_MS,
          // Another release may expect responses of another shape.
          buster: Constants.expoConfig?.version,
          dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
        }}
      >
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView style={{ flex: 1 }}>
            <SafeAreaProvider>
              <KeyboardProvider>
                <ThemeProvider preference={themePreference}>
                  <AppContent />
                </ThemeProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </PersistQueryClientProvider>
    </ServicesContext>
  );
}
