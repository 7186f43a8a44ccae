import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** False inside a SplitView pane that is mounted but not shown. */
export const PaneVisibilityContext = createContext(true);

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** True while the screen has focus and its pane is shown. */
export function useIsScreenVisible(): boolean {
  const isPaneVisible = use(PaneVisibilityContext);
  return useIsFocused() && isPaneVisible;
}

/** True while the screen is visible and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  return useIsScreenVisible() && appState === 'active';
}
