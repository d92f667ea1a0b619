import * as SplashScreen from 'expo-splash-screen';
import { Appearance as SystemAppearance } from 'react-native';

export interface Appearance {
  /** Applies a theme to what the system draws: the keyboard, pickers and selection handles. */
  setColorScheme(scheme: 'light' | 'dark' | 'system'): void;
  hideSplashScreen(): void;
}

export function createNativeAppearance(): Appearance {
  void SplashScreen.preventAutoHideAsync();
  return {
    hideSplashScreen: SplashScreen.hide,
    setColorScheme: (scheme) =>
      SystemAppearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
  };
}
