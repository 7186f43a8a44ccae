import { useIsFocused } from '@react-navigation/native';

/** Returns query options that refetch whenever the screen regains focus, as after a dub. */
export function useRefetchOnFocusOptions(): { enabled: boolean; staleTime: number } {
  return { enabled: useIsFocused(), staleTime: 0 };
}
