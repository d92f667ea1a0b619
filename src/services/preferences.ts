import type { Schemas } from '../api/types';
import type { KeyValueStore } from '../device/storage';
import type { ThemePreference } from '../theme/ThemeProvider';
import { loadStoredValue } from './storedValue';

type LanguagePreference = Schemas['Language'] | 'system';

/** Settings of the phone, which outlast a sign-out. */
export async function loadPreferences(storage: KeyValueStore) {
  return {
    theme: await loadStoredValue<ThemePreference>(storage, 'theme', 'system'),
    language: await loadStoredValue<LanguagePreference>(storage, 'language', 'system'),
    receptionFairId: await loadStoredValue<string | null>(storage, 'receptionFairId', null),
    hasOfferedPasskey: await loadStoredValue(storage, 'hasOfferedPasskey', false),
    hasOfferedNotifications: await loadStoredValue(storage, 'hasOfferedNotifications', false),
  };
}
