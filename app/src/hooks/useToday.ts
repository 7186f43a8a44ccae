import { getLocalDate, type LocalDate } from '@cuebird/domain/localDate';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const DATE_CHECK_INTERVAL_MS = 10_000;

function subscribeToDate(onChange: () => void): () => void {
  const interval = setInterval(onChange, DATE_CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

/** Returns the device's date, and renders again when midnight or travel changes it. */
export function useToday(): LocalDate {
  return useSyncExternalStore(subscribeToDate, () => getLocalDate(new Date()));
}
