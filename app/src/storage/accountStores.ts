import { createStore, type StoreApi } from 'zustand';

import { persistStore } from './persistStore';
import { readStoredTexts, type StoredFormat } from './storedValues';

/** A persisted zustand store of which each account has its own instance. */
export interface AccountStoreDefinition<State> extends StoredFormat<State> {
  name: string;
  initialState: State;
}

export interface AccountStores {
  getStore<State>(definition: AccountStoreDefinition<State>): StoreApi<State>;
  stopWrites(): void;
}

/** Returns the prefix of an account's storage keys and file paths. */
export function getAccountPrefix(accountId: string): string {
  return `accounts/${accountId}`;
}

export async function loadAccountStores(accountId: string): Promise<AccountStores> {
  const keyPrefix = `${getAccountPrefix(accountId)}/stores/`;
  const storedTexts = await readStoredTexts(keyPrefix);
  const storesByName = new Map<string, unknown>();
  const stopFunctions: (() => void)[] = [];

  return {
    getStore<State>(definition: AccountStoreDefinition<State>) {
      if (!storesByName.has(definition.name)) {
        const key = keyPrefix + definition.name;
        const store = createStore<State>(() => definition.initialState);
        stopFunctions.push(persistStore(store, key, definition, storedTexts.get(key)));
        storesByName.set(definition.name, store);
      }
      return storesByName.get(definition.name) as StoreApi<State>;
    },
    stopWrites: () => stopFunctions.forEach((stopWrites) => stopWrites()),
  };
}
