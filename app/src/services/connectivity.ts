import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

/** Tells TanStack Query, and through it the outbox, about network and foreground changes. */
export function observeDeviceState(): () => void {
  const subscriptions = [
    addNetworkStateListener(({ isConnected }) => onlineManager.setOnline(isConnected ?? true)),
    AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active')),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Calls listener when the network returns or the app enters the foreground. */
export function subscribeToReconnect(listener: () => void): () => void {
  const handleChange = (isAvailable: boolean): void => {
    if (isAvailable) listener();
  };
  const unsubscribeFunctions = [
    onlineManager.subscribe(handleChange),
    focusManager.subscribe(handleChange),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
