import AsyncStorage from '@react-native-async-storage/async-storage';
import type { StoreApi } from 'zustand';

import {
  parseStoredValue,
  reportStorageError,
  writeStoredValue,
  type StoredFormat,
} from './storedValues';

/**
 * Loads storedText into store and writes each later change to key. A text that cannot be parsed
 * is kept under another key. Returns a function that stops the writes.
 */
export function persistStore<State>(
  store: StoreApi<State>,
  key: string,
  format: StoredFormat<State>,
  storedText: string | undefined,
): () => void {
  if (storedText !== undefined) {
    const storedState = parseStoredValue(format, storedText);
    if (storedState === undefined)
      AsyncStorage.setItem(`${key}.unreadable`, storedText).catch(reportStorageError);
    else store.setState(storedState, true);
  }
  return store.subscribe((state) => writeStoredValue(key, format, state).catch(reportStorageError));
}
