import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';

import { App } from '@/components/app/App';

import { TEST_PROFILE } from './testAccount';

const appStateListeners = new Set();

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets several rounds of requests and the renders that they cause complete. */
export async function flushUpdates() {
  for (let round = 0; round < 6; round++) await advanceTime(20);
}

export async function setAppState(appState) {
  AppState.currentState = appState;
  await act(async () => [...appStateListeners].forEach((listener) => listener(appState)));
}

/** Starts the whole app, signed in, from a deep link. Jest's timers must be fake. */
export async function renderApp(services, path) {
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`cuebird://${path}`);
  await services.tokenStore.writeToken('test-token');
  await AsyncStorage.setItem(
    'device/profile',
    JSON.stringify({ version: 1, value: { profile: TEST_PROFILE } }),
  );
  render(<App services={services} />);
  await flushUpdates();
}
