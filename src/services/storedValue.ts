import type { KeyValueStore } from '../device/storage';
import { createStore, type Store } from './store';

/** Loads a store whose value is saved as JSON under `key` on every change. */
export async function loadStoredValue<Value>(
  storage: KeyValueStore,
  key: string,
  defaultValue: Value,
): Promise<Store<Value>> {
  const json = await storage.getItem(key);
  const store = createStore<Value>(json === null ? defaultValue : JSON.parse(json));
  store.subscribe(() => void storage.setItem(key, JSON.stringify(store.getValue())));
  return store;
}
