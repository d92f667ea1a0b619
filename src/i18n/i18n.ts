import { getLocales, type Locale } from 'expo-localization';
import { createInstance, type i18n as I18n } from 'i18next';
import type { Schemas } from '../api/types';
import { getStrings } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: ReturnType<typeof getStrings<'en'>> };
  }
}

export type Language = Schemas['Language'];

export function resolveLanguage(preference: Language | 'system', systemLocale: Locale): Language {
  if (preference !== 'system') return preference;
  return systemLocale.languageCode === 'ja' ? 'ja' : 'en';
}

export async function createI18n(preference: Language | 'system'): Promise<I18n> {
  const i18n = createInstance();
  await i18n.init({
    lng: resolveLanguage(preference, getLocales()[0]),
    resources: { en: { translation: getStrings('en') }, ja: { translation: getStrings('ja') } },
    // Users' text is interpolated into React Native text, never into HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
