import * as SecureStore from 'expo-secure-store';
import SqliteStorage from 'expo-sqlite/kv-store';

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export function createNativeStorage(): KeyValueStore {
  return SqliteStorage;
}

export function createNativeSecureStore(): KeyValueStore {
  // The value stays out of backups that are restored to another phone.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    // Android's keystore can fail to decrypt a value. A rejection would leave the app on its splash
    // screen at every launch, whereas a missing value leads to a new sign-in.
    getItem: (key) => SecureStore.getItemAsync(key, options).catch(() => null),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
    removeItem: (key) => SecureStore.deleteItemAsync(key, options),
  };
}
