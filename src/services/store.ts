import { useSyncExternalStore } from 'react';

/** A value outside React that components can observe with `useStoreValue`. */
export interface Store<Value> {
  getValue(): Value;
  setValue(value: Value): void;
  subscribe(listener: () => void): () => void;
}

export function createStore<Value>(initialValue: Value): Store<Value> {
  let currentValue = initialValue;
  const listeners = new Set<() => void>();
  return {
    getValue: () => currentValue,
    setValue(value) {
      if (Object.is(value, currentValue)) return;
      currentValue = value;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function useStoreValue<Value>(store: Pick<Store<Value>, 'getValue' | 'subscribe'>): Value {
  return useSyncExternalStore(store.subscribe, store.getValue);
}
